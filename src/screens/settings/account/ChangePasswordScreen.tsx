import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { NewPasswordField, PasswordField } from '../../../components/forms/CredentialFields';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { changePasswordSchema } from '../../../domain/accountSchemas';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRequestSubmit } from '../../../hooks/useRequestSubmit';
import { useApi } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { requestPasswordChange } from '../../../services/accountRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { ScreenProps } from '../../../types/navigation';
import { ConnectionNotice } from '../components/ConnectionNotice';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const api = useApi();
  const toast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useRequestSubmit(form, ['currentPassword', 'newPassword'], async values => {
    await requestPasswordChange(api, values);
    toast.showSuccess('Password changed');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Change password"
      footer={
        <Footer>
          <Button
            label="Save password"
            isDisabled={!isOnline}
            isLoading={submission.isSubmitting}
            onPress={submission.onSubmit}
          />
        </Footer>
      }
    >
      <ScrollContent>
        <ConnectionNotice purpose="change your password" />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={submission.onSubmit}
        />
        {submission.error ? <Notice tone="danger" message={submission.error} /> : null}
        <Notice message="You stay signed in here. Your other devices will ask for the new password." />
      </ScrollContent>
    </Screen>
  );
}
