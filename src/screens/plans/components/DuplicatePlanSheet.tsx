import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/forms/DateTimeFields';
import { ClassField } from '../../../components/forms/SchoolFields';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { spacing } from '../../../constants/theme';
import { addCalendarDays, formatCalendarDate } from '../../../domain/calendar';
import { moveLesson, planValuesSchema } from '../../../domain/plans/planForm';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import type { LessonPlan } from '../../../types/records';

interface DuplicatePlanSheetProps extends ModalControls {
  plan: LessonPlan;
}

export function DuplicatePlanSheet({ plan, ...controls }: DuplicatePlanSheetProps): ReactElement {
  const toast = useToast();
  const { createRecord, recordUsageEvent } = useRecordActions();
  const [date, setDate] = useState(addCalendarDays(plan.date, 7));
  const [classId, setClassId] = useState(plan.classId);

  const duplicatePlan = (): void => {
    // The button still receives taps while the sheet slides away.
    if (!controls.isOpen) {
      return;
    }
    createRecord('plans', {
      ...planValuesSchema.parse(plan),
      date,
      classId,
      subjectId: plan.subjectId,
      slotId: moveLesson(plan, { date, classId }).slotId,
      aiNotice: plan.aiNotice,
      state: 'draft',
    });
    recordUsageEvent('plan_create');
    controls.onClose();
    toast.showSuccess(`Copied to ${formatCalendarDate(date, 'EEE d MMM')} as a draft`);
  };

  return (
    <BottomSheet
      {...controls}
      title={`Duplicate “${plan.title}”`}
      footer={<Button label="Create copy" icon="copy-outline" onPress={duplicatePlan} />}
    >
      <ScrollView contentContainerStyle={styles.fields}>
        <DateField label="Date" value={date} onChange={setDate} />
        <ClassField isRequired value={classId} onChange={id => setClassId(id ?? classId)} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.xs },
});
