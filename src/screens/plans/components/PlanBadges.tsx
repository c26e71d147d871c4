import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { PlanStateBadge } from '../../../components/plans/PlanStateBadge';
import { accents, spacing } from '../../../constants/theme';
import type { LessonPlan } from '../../../types/records';

export function PlanBadges({ plan }: { plan: LessonPlan }): ReactElement {
  return (
    <View style={styles.badges}>
      <PlanStateBadge state={plan.state} />
      {plan.aiGenerated && (
        <Badge label="Drafted with AI" icon="sparkles" accent={accents.violet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
