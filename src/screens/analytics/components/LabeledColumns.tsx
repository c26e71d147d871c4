import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { spacing } from '../../../constants/theme';
import { describeWeeks } from '../../../domain/analytics/charts';
import { getScaleMaximum, type WeekCount } from '../../../domain/analytics/usageFigures';
import { formatCalendarDate } from '../../../domain/calendar';
import { formatNumber } from '../../../domain/text';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { Column } from './Column';

interface LabeledColumnsProps {
  title: string;
  weeks: readonly WeekCount[];
}

export function LabeledColumns({ title, weeks }: LabeledColumnsProps): ReactElement {
  const dateSeparator = useIsNarrowWindow() ? '\n' : ' ';
  const maximum = getScaleMaximum(weeks);
  return (
    <View accessible role="img" aria-label={describeWeeks(title, weeks)} style={styles.chart}>
      {weeks.map(({ weekStart, count }, index) => (
        <View key={weekStart} style={styles.week}>
          <AppText variant="caption" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(count)}
          </AppText>
          <Column ratio={count / maximum} isHighlighted={index === weeks.length - 1} />
          <AppText variant="caption" color="textMuted" isCentered>
            {formatCalendarDate(weekStart, 'd MMM').replace(' ', dateSeparator)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  week: { flex: 1, gap: spacing.xs },
});
