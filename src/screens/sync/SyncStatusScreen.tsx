import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ContentList } from '../../components/layout/ContentList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { accents, spacing } from '../../constants/theme';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import type { FailedMutation, Mutation } from '../../store/outbox/mutation';
import { selectFailures, selectWaitingMutations } from '../../store/selectors/sync';
import { ChangeHeading } from './ChangeHeading';
import { FailureCard } from './FailureCard';
import { FailuresHeader } from './FailuresHeader';
import { SyncStatusCard } from './SyncStatusCard';

type Row =
  | { type: 'failure'; mutation: FailedMutation }
  | { type: 'waitingHeader'; count: number }
  | { type: 'waiting'; mutation: Mutation };

function buildRows(failures: readonly FailedMutation[], waiting: readonly Mutation[]): Row[] {
  const waitingHeader: Row = { type: 'waitingHeader', count: waiting.length };
  return [
    ...failures.map((mutation): Row => ({ type: 'failure', mutation })),
    ...(waiting.length > 0 ? [waitingHeader] : []),
    ...waiting.map((mutation): Row => ({ type: 'waiting', mutation })),
  ];
}

function getRowKey(row: Row): string {
  return row.type === 'waitingHeader' ? row.type : `${row.type}/${row.mutation.id}`;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  switch (row.type) {
    case 'failure':
      return <FailureCard failure={row.mutation} />;
    case 'waitingHeader':
      return (
        <View style={styles.waitingHeader}>
          <SectionHeader title="Waiting to sync" detail={formatCount(row.count, 'change')} />
        </View>
      );
    case 'waiting':
      return (
        <Card>
          <ChangeHeading mutation={row.mutation} />
        </Card>
      );
  }
}

export function SyncStatusScreen(): ReactElement {
  const failures = useAppSelector(selectFailures);
  const waiting = useAppSelector(selectWaitingMutations);
  const rows = useMemo(() => buildRows(failures, waiting), [failures, waiting]);

  return (
    <Screen title="Sync">
      <ContentList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncStatusCard />
            {failures.length > 0 && <FailuresHeader failures={failures} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            accent={accents.success}
            title="Nothing is waiting"
            message="Changes that you make offline wait here until you're connected again."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  waitingHeader: { paddingTop: spacing.sm },
});
