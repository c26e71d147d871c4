import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentList } from '../../../components/layout/ContentList';
import { EmptyState } from '../../../components/states/EmptyState';
import { spacing } from '../../../constants/theme';
import { formatWeekDay, getWeekDay } from '../../../domain/calendar';
import { listDaySlots } from '../../../domain/timetable/slots';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectClasses } from '../../../store/selectors/school';
import { usePeriodProps } from '../usePeriodProps';
import type { TimetableView } from '../useTimetableView';
import { BreakBand } from './BreakBand';
import { ColumnHeading } from './ColumnHeading';
import { DayButton } from './DayButton';
import { PeriodCell } from './PeriodCell';
import { PeriodRow } from './PeriodRow';
import { ScheduleGrid, type GridColumn } from './ScheduleGrid';

/** A list for one teacher or class, and a column per class for the whole school. */
function DayContent({ view }: { view: TimetableView }): ReactElement {
  const { scope, date } = view;
  const classes = useAppSelector(selectClasses);
  const getPeriodProps = usePeriodProps(view);
  const slots = listDaySlots(view.slots, getWeekDay(date));

  if (slots.length === 0) {
    const dayName = formatWeekDay(getWeekDay(date), 'long');
    const message = 'An administrator adds them when setting up the school day.';
    return <EmptyState icon="time" title={`${dayName} has no periods`} message={message} />;
  }
  if (scope.kind !== 'school') {
    return (
      <ContentList
        data={slots.map(slot => getPeriodProps(scope, date, slot))}
        keyExtractor={({ slot }) => slot.id}
        getItemType={({ slot }) => slot.kind}
        renderItem={({ item }) =>
          item.slot.kind === 'break' ? (
            <BreakBand slot={item.slot} />
          ) : (
            <PeriodRow {...item} canAddPlan={!view.isAdmin} />
          )
        }
      />
    );
  }
  if (classes.length === 0) {
    const message = 'Add your classes in Classes & Subjects, and each gets a column here.';
    return <EmptyState icon="people" title="No classes yet" message={message} />;
  }
  const columns = classes.map(({ id, name }): GridColumn => ({
    key: id,
    heading: <ColumnHeading title={name} />,
    slots,
    renderPeriod: (slot, lineWidthEm) => (
      <PeriodCell
        {...getPeriodProps({ kind: 'class', classId: id }, date, slot)}
        lineWidthEm={lineWidthEm}
        columnName={name}
      />
    ),
  }));
  return (
    <ScheduleGrid
      columns={columns}
      minVisibleColumnCount={3}
      currentSlot={date === view.today ? view.currentSlot : undefined}
    />
  );
}

export function DayView({ view }: { view: TimetableView }): ReactElement {
  return (
    <>
      <View style={styles.days}>
        {view.dates.map(date => (
          <View key={date} style={styles.day}>
            <DayButton
              date={date}
              isToday={date === view.today}
              isActive={date === view.date}
              onPress={() => view.showDay(date)}
            />
          </View>
        ))}
      </View>
      <DayContent view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the width inside the gutter of a small phone.
  days: { flexDirection: 'row', paddingHorizontal: spacing.xs + 2, paddingBottom: spacing.sm },
  day: { flex: 1 },
});
