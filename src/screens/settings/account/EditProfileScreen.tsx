import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/forms/TextField';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { profileSchema } from '../../../domain/accountSchemas';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { selectCurrentMember } from '../../../store/selectors/session';
import type { ScreenProps } from '../../../types/navigation';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const member = useAppSelector(selectCurrentMember);
  const { updateRecord } = useRecordActions();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: member.displayName },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const saveProfile = form.handleSubmit(values => {
    updateRecord('members', member, values);
    toast.showSuccess('Name saved');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Change name"
      footer={
        <Footer>
          <Button label="Save name" onPress={saveProfile} />
        </Footer>
      }
    >
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="displayName"
          label="Your name"
          icon="person-outline"
          hint="Colleagues see it on classes, plans and the timetable."
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => saveProfile()}
        />
      </ScrollContent>
    </Screen>
  );
}
