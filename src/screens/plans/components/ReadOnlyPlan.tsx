import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { spacing } from '../../../constants/theme';
import { formatCalendarDate } from '../../../domain/calendar';
import type { PlanView } from '../../../domain/plans/planView';
import { joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { DuplicatePlanSheet } from './DuplicatePlanSheet';
import { PlanBadges } from './PlanBadges';
import { PlanBody } from './PlanBody';

/** Another teacher's plan, as an administrator sees it. */
export function ReadOnlyPlan({ view }: { view: PlanView }): ReactElement {
  const { plan } = view;
  const duplicateSheet = useDisclosure();
  return (
    <Screen
      title="Lesson plan"
      action={{ icon: 'copy-outline', label: 'Duplicate', onPress: duplicateSheet.open }}
    >
      <ScrollContent>
        <Card style={styles.summary}>
          <PlanBadges plan={plan} />
          <AppText variant="title" role="heading">
            {plan.title}
          </AppText>
          <AppText color="textMuted">
            {joinDetails([view.subjectName, view.className, `${plan.durationMin} min`])}
            {'\n'}
            {joinDetails([formatCalendarDate(plan.date, 'EEEE d MMMM yyyy'), view.startTime])}
          </AppText>
        </Card>
        <Notice
          icon="lock-closed"
          message={`Written by ${view.ownerName}. Only they can edit it.`}
        />
        <PlanBody values={plan} />
      </ScrollContent>
      <DuplicatePlanSheet
        plan={plan}
        isOpen={duplicateSheet.isOpen}
        onClose={duplicateSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
});
