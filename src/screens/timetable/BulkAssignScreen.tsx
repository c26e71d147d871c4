import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../constants/theme';
import { formatWeekDay } from '../../domain/calendar';
import { formatCount } from '../../domain/text';
import { listDaySlots } from '../../domain/timetable/slots';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSchool } from '../../store/selectors/session';
import { selectSlots } from '../../store/selectors/timetable';
import type { ScreenProps } from '../../types/navigation';
import type { TimeSlot } from '../../types/records';
import { AdminOnly } from './components/AdminOnly';
import { AssignmentFields } from './components/AssignmentFields';
import { BulkAssignCell } from './components/BulkAssignCell';
import { ColumnHeading } from './components/ColumnHeading';
import { RejectionNotice } from './components/RejectionNotice';
import { ScheduleGrid, type GridColumn } from './components/ScheduleGrid';
import { useBulkAssign } from './useBulkAssign';

export function BulkAssignScreen({ navigation, route }: ScreenProps<'BulkAssign'>): ReactElement {
  const { weekDays } = useAppSelector(selectSchool);
  const slots = useAppSelector(selectSlots);
  const { control, draft, addedEntries, togglePeriod, undoLastEntry } = useBulkAssign(route.params);

  const renderPeriod = (slot: TimeSlot, lineWidthEm: number): ReactElement => (
    <BulkAssignCell
      slot={slot}
      lineWidthEm={lineWidthEm}
      draft={draft}
      addedIds={addedEntries.filter(({ slotId }) => slotId === slot.id).map(({ id }) => id)}
      onToggle={togglePeriod}
    />
  );
  const buildColumn = (day: number): GridColumn => ({
    key: String(day),
    heading: <ColumnHeading title={formatWeekDay(day, 'short')} />,
    slots: listDaySlots(slots, day),
    renderPeriod,
  });

  return (
    <AdminOnly>
      <Screen
        title="Quick fill"
        isFullWidth
        footer={
          <Footer>
            <Button
              isCompact
              variant="secondary"
              icon="arrow-undo-outline"
              label="Undo"
              isDisabled={addedEntries.length === 0}
              onPress={undoLastEntry}
            />
            <Button isCompact label="Done" onPress={() => navigation.goBack()} />
          </Footer>
        }
      >
        <View style={styles.controls}>
          <RejectionNotice />
          <AssignmentFields control={control} />
          <AppText variant="small" color="textMuted" aria-live="polite">
            {addedEntries.length > 0
              ? `${formatCount(addedEntries.length, 'lesson')} added and saved.`
              : 'Choose the lesson, then tap each free period for it.'}
          </AppText>
        </View>
        <ScheduleGrid columns={weekDays.map(buildColumn)} />
      </Screen>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
