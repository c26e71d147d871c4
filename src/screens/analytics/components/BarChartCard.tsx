import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TextButton } from '../../../components/common/TextButton';
import { getChartColor, radii, spacing } from '../../../constants/theme';
import type { BarChart, BarRow } from '../../../domain/analytics/charts';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { ChartCard } from './ChartCard';

const COLLAPSED_ROW_COUNT = 7;

function Bar({ row }: { row: BarRow }): ReactElement {
  const styles = useStyles();
  const backgroundColor = getChartColor(useTheme(), row.accent);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${row.ratio * 100}%`, backgroundColor }]} />
    </View>
  );
}

/** The name, the bar and the value on one line. */
function CountRow({ row }: { row: BarRow }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${row.name}: ${row.value}`} style={styles.line}>
      <AppText variant="smallStrong" numberOfLines={2} style={styles.nameColumn}>
        {row.name}
      </AppText>
      <Bar row={row} />
      <AppText variant="smallStrong" style={styles.value}>
        {row.value}
      </AppText>
    </View>
  );
}

/** The name and the detail above the bar, which leaves room for a long name. */
function DetailRow({ row }: { row: BarRow }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${row.name}: ${row.value}, ${row.detail}`}>
      <View style={styles.heading}>
        <AppText variant="smallStrong" style={styles.name}>
          {row.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {row.detail}
        </AppText>
      </View>
      <View style={styles.line}>
        <Bar row={row} />
        <AppText variant="smallStrong" style={styles.value}>
          {row.value}
        </AppText>
      </View>
    </View>
  );
}

export function BarChartCard({ chart }: { chart: BarChart }): ReactElement {
  const { title, summary, rows, emptyMessage } = chart;
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${rows.length}`;

  if (rows.length === 0) {
    return (
      <ChartCard title={title}>
        <AppText variant="small" color="textMuted">
          {emptyMessage}
        </AppText>
      </ChartCard>
    );
  }
  return (
    <ChartCard title={title} summary={summary}>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(row =>
        row.detail ? <DetailRow key={row.id} row={row} /> : <CountRow key={row.id} row={row} />,
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          isSmall
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  nameColumn: { width: '30%' },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  fill: { height: 10, borderRadius: radii.pill },
  value: { minWidth: 38, textAlign: 'right' },
}));
