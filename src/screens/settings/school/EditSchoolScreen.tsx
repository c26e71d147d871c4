import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { SchoolDetailFields } from '../../../components/forms/SchoolDetailFields';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { newSchoolSchema } from '../../../domain/accountSchemas';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { selectSchool } from '../../../store/selectors/session';
import type { ScreenProps } from '../../../types/navigation';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { AdminOnly } from '../components/AdminOnly';

const TITLE = 'School details';

export function EditSchoolScreen({ navigation }: ScreenProps<'EditSchool'>): ReactElement {
  const school = useAppSelector(selectSchool);
  const { updateRecord } = useRecordActions();
  const toast = useToast();
  const { name, termStart, weekDays } = school;
  const [initialValues] = useState({ name, termStart, weekDays });
  const form = useForm({ resolver: zodResolver(newSchoolSchema), defaultValues: initialValues });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const saveSchool = form.handleSubmit(values => {
    updateRecord('schools', school, pickChangedValues(initialValues, values));
    toast.showSuccess('School saved');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <AdminOnly title={TITLE}>
      <Screen
        title={TITLE}
        footer={
          <Footer>
            <Button label="Save school" onPress={saveSchool} />
          </Footer>
        }
      >
        <ScrollContent>
          <SchoolDetailFields control={form.control} />
          <Notice message="Tags that already exist keep the name they were made with. Removing a day deletes none of its lessons." />
        </ScrollContent>
      </Screen>
    </AdminOnly>
  );
}
