import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { spacing } from '../../../constants/theme';
import { describeWeek, describeWeeks } from '../../../domain/analytics/charts';
import { getScaleMaximum, type WeekCount } from '../../../domain/analytics/usageFigures';
import { formatCalendarDate } from '../../../domain/calendar';
import { formatNumber } from '../../../domain/text';
import { createThemedStyles } from '../../../hooks/useTheme';
import { Column, MAX_COLUMN_HEIGHT } from './Column';

interface DenseColumnsProps {
  title: string;
  weeks: readonly WeekCount[];
}

/** Columns too narrow for their own labels. A tap or the arrows select one week to read. */
export function DenseColumns({ title, weeks }: DenseColumnsProps): ReactElement {
  const styles = useStyles();
  const lastIndex = weeks.length - 1;
  const [chosenIndex, setChosenIndex] = useState(lastIndex);
  const selectedIndex = Math.min(chosenIndex, lastIndex);
  const selectedWeek = weeks[selectedIndex];
  const maximum = getScaleMaximum(weeks);
  const axisWeeks = weeks.filter((_week, index) => index === 0 || index === lastIndex);

  return (
    <View>
      <View accessible role="img" aria-label={describeWeeks(title, weeks)} style={styles.chart}>
        <AppText variant="caption" color="textMuted">
          Busiest week: {formatNumber(maximum)}
        </AppText>
        <View style={styles.plot}>
          {weeks.map(({ weekStart, count }, index) => (
            <Pressable
              key={weekStart}
              accessible={false}
              tabIndex={-1}
              onPress={() => setChosenIndex(index)}
              style={[styles.week, index === selectedIndex && styles.selectedWeek]}
            >
              <Column ratio={count / maximum} isHighlighted={index === selectedIndex} />
            </Pressable>
          ))}
        </View>
        <View style={styles.row}>
          {axisWeeks.map(({ weekStart }) => (
            <AppText key={weekStart} variant="caption" color="textMuted">
              {formatCalendarDate(weekStart, 'd MMM')}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[styles.row, styles.stepper]}>
        <IconButton
          icon="chevron-back"
          size={20}
          label={`Previous week: ${title}`}
          isDisabled={selectedIndex === 0}
          onPress={() => setChosenIndex(selectedIndex - 1)}
        />
        <AppText variant="smallStrong" isCentered aria-live="polite" style={styles.readout}>
          {selectedWeek && describeWeek(selectedWeek)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={`Next week: ${title}`}
          isDisabled={selectedIndex === lastIndex}
          onPress={() => setChosenIndex(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  plot: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  week: { flex: 1, height: MAX_COLUMN_HEIGHT, justifyContent: 'flex-end' },
  selectedWeek: { backgroundColor: colors.primaryTint },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  readout: { flex: 1 },
}));
