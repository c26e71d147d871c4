import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { spacing } from '../../../constants/theme';
import { PLAN_ACTIVITIES } from '../../../domain/analytics/charts';
import type { UsageFigures } from '../../../domain/analytics/usageFigures';
import { formatNumber } from '../../../domain/text';
import { ChartCard } from './ChartCard';

export function PlanActivityCard({ usage }: { usage: UsageFigures }): ReactElement | null {
  if (PLAN_ACTIVITIES.every(({ type }) => usage.series[type].totalCount === 0)) {
    return null;
  }
  return (
    <ChartCard title="Planning activity">
      <View style={styles.row}>
        {PLAN_ACTIVITIES.map(({ type, label }) => (
          <View key={type} accessible style={styles.figure}>
            <AppText variant="title">{formatNumber(usage.series[type].totalCount)}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
