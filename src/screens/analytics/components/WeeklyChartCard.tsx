import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { formatTotal } from '../../../domain/analytics/charts';
import type { WeeklySeries } from '../../../domain/analytics/usageFigures';
import { formatNumber } from '../../../domain/text';
import { ChartCard } from './ChartCard';
import { DenseColumns } from './DenseColumns';
import { LabeledColumns } from './LabeledColumns';

/** The most columns that have room for a count and a date at 320 dp. */
const MAX_LABELED_WEEK_COUNT = 6;

interface WeeklyChartCardProps {
  title: string;
  series: WeeklySeries;
}

export function WeeklyChartCard({ title, series }: WeeklyChartCardProps): ReactElement {
  const { weeks, totalCount, precedingCount } = series;
  if (weeks.length === 1) {
    const comparison = `${formatNumber(precedingCount)} the week before`;
    return (
      <ChartCard title={title}>
        <View
          accessible
          role="img"
          aria-label={`${title}: ${formatNumber(totalCount)}, ${comparison}`}
        >
          <AppText variant="display" color="primary">
            {formatNumber(totalCount)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {comparison}
          </AppText>
        </View>
      </ChartCard>
    );
  }
  if (totalCount === 0) {
    return (
      <ChartCard title={title}>
        <AppText variant="small" color="textMuted">
          None in these {weeks.length} weeks.
        </AppText>
      </ChartCard>
    );
  }
  const Columns = weeks.length > MAX_LABELED_WEEK_COUNT ? DenseColumns : LabeledColumns;
  return (
    <ChartCard title={title} summary={formatTotal(totalCount)}>
      <Columns title={title} weeks={weeks} />
    </ChartCard>
  );
}
