import { type ReactElement, useState } from 'react';
import { FloatingButton } from '../../components/common/FloatingButton';
import { ContentList } from '../../components/layout/ContentList';
import { Screen } from '../../components/layout/Screen';
import { PlanRow } from '../../components/plans/PlanRow';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResultsState } from '../../components/states/NoResultsState';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/navigation';
import { PlanActionSheet } from './components/PlanActionSheet';
import { PlanListHeader } from './components/PlanListHeader';
import { WeekHeading } from './components/WeekHeading';
import { type PlanListItem, usePlanList } from './hooks/usePlanList';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactElement {
  const list = usePlanList();
  const actionSheet = useDisclosure();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const selectedPlan = useRecord('plans', selectedPlanId);
  const startPlan = (): void => navigation.navigate('PlanEditor');

  const renderItem = ({ item }: { item: PlanListItem }): ReactElement =>
    item.type === 'week' ? (
      <WeekHeading week={item.week} today={list.today} />
    ) : (
      <PlanRow
        view={item.view}
        dateCaption="weekDay"
        onLongPress={() => {
          setSelectedPlanId(item.view.plan.id);
          actionSheet.open();
        }}
      />
    );

  const emptyState = list.hasPlans ? (
    <NoResultsState noun="plans" query={list.filter.query} onClear={list.clearFilters} />
  ) : (
    <EmptyState
      icon="document-text"
      title="No lesson plans yet"
      message="Write one, or let AI draft it. At the end of the week, hand them in as one PDF."
      action={{ label: 'Write a plan', icon: 'add', onPress: startPlan }}
    />
  );

  return (
    <Screen
      title="Lesson Plans"
      isTopLevel
      action={{
        icon: 'share-outline',
        label: 'Export plans',
        onPress: () => navigation.navigate('ExportPlans'),
      }}
    >
      <ContentList
        hasFloatingButton
        data={list.items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={<PlanListHeader list={list} />}
        ListEmptyComponent={emptyState}
      />
      {list.hasPlans && <FloatingButton label="New plan" onPress={startPlan} />}
      {selectedPlan && <PlanActionSheet plan={selectedPlan} disclosure={actionSheet} />}
    </Screen>
  );
}
