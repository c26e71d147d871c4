import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { spacing } from '../../../constants/theme';
import { formatWeekDay, getWeekDay } from '../../../domain/calendar';
import { formatCount } from '../../../domain/text';
import { buildDayCopy, type DayCopy } from '../../../domain/timetable/dayCopy';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { selectLessons } from '../../../store/selectors/timetable';
import type { TimetableView } from '../useTimetableView';
import { SingleDayField } from './SingleDayField';

function describeSkippedLessons({ entries, clashCount, unmatchedCount }: DayCopy): string {
  const sentences = [
    clashCount > 0 &&
      `${formatCount(clashCount, 'lesson')} will be left out: the class or teacher is busy then.`,
    unmatchedCount > 0 &&
      `${formatCount(unmatchedCount, 'lesson')} will be left out: that day has fewer periods.`,
    entries.length + clashCount + unmatchedCount === 0 && 'That day has no lessons to copy.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function DayCopySheet({
  view,
  ...controls
}: ModalControls & { view: TimetableView }): ReactElement {
  const { slots, scope, weekDays } = view;
  const lessons = useFocusedSelector(selectLessons);
  const { createRecords, deleteRecords } = useRecordActions();
  const toast = useToast();
  const [chosenSourceDay, setSourceDay] = useState<number>();
  const [chosenTargetDay, setTargetDay] = useState<number>();
  const sourceDay = chosenSourceDay ?? getWeekDay(view.date);
  const targetDays = weekDays.filter(day => day !== sourceDay);
  const targetDay = targetDays.find(day => day === chosenTargetDay);
  const copy =
    targetDay === undefined ? null : buildDayCopy({ slots, lessons, scope, sourceDay, targetDay });
  const entries = copy?.entries ?? [];
  const warning = copy && describeSkippedLessons(copy);
  const countText = formatCount(entries.length, 'lesson');

  const copyEntries = (): void => {
    const created = createRecords('entries', entries);
    setTargetDay(undefined);
    controls.onClose();
    toast.showSuccess(`Copied ${countText} from ${formatWeekDay(sourceDay, 'long')}`, {
      label: 'Undo',
      onPress: () => deleteRecords('entries', created),
    });
  };

  return (
    <BottomSheet
      {...controls}
      title={`Copy a day · ${view.scopeName}`}
      footer={
        <Button
          label={entries.length > 0 ? `Copy ${countText}` : 'Copy lessons'}
          isDisabled={entries.length === 0}
          onPress={copyEntries}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="textMuted">
          Lessons are copied into free periods. Nothing is replaced.
        </AppText>
        <SingleDayField
          label="From"
          weekDays={weekDays}
          value={sourceDay}
          onChange={setSourceDay}
        />
        <SingleDayField
          label="To"
          weekDays={targetDays}
          value={targetDay}
          onChange={setTargetDay}
        />
        {warning ? <Notice tone="warning" message={warning} /> : null}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
