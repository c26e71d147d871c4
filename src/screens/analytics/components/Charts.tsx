import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { spacing } from '../../../constants/theme';
import {
  buildProgressCharts,
  buildRings,
  buildSubjectChart,
  describeScope,
  describeUsageAge,
  WEEKLY_CHART_TITLES,
  type Analytics,
} from '../../../domain/analytics/charts';
import type { UsageRequestState } from '../useUsageSnapshot';
import { BarChartCard } from './BarChartCard';
import { PlanActivityCard } from './PlanActivityCard';
import { RingCard } from './RingCard';
import { UsageStatus } from './UsageStatus';
import { WeeklyChartCard } from './WeeklyChartCard';

interface ChartsProps {
  analytics: Analytics;
  usageRequest: UsageRequestState;
}

export function Charts({ analytics, usageRequest }: ChartsProps): ReactElement {
  const { usage, plans } = analytics;
  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {describeScope(analytics, 'Your work')}
      </AppText>
      <View style={styles.rings}>
        {buildRings(analytics).map(ring => (
          <RingCard key={ring.title} ring={ring} />
        ))}
      </View>
      <UsageStatus usage={usage} request={usageRequest} />
      {usage && (
        <WeeklyChartCard title={WEEKLY_CHART_TITLES.tag_print} series={usage.series.tag_print} />
      )}
      <BarChartCard chart={buildSubjectChart(plans)} />
      {usage && <WeeklyChartCard title={WEEKLY_CHART_TITLES.scan} series={usage.series.scan} />}
      {buildProgressCharts(analytics).map(chart => (
        <BarChartCard key={chart.title} chart={chart} />
      ))}
      {usage && <PlanActivityCard usage={usage} />}
      <AppText variant="small" color="textMuted" isCentered style={styles.footnote}>
        Plan completion compares plans that are ready or taught with periods on the timetable.{' '}
        {usage && describeUsageAge(usage)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', gap: spacing.md },
  footnote: { padding: spacing.sm },
});
