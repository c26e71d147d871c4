import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField, EmailField, NewPasswordField } from '../../components/forms/CredentialFields';
import { resetPasswordSchema } from '../../domain/accountSchemas';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequestSubmit } from '../../hooks/useRequestSubmit';
import { resetPassword } from '../../store/session/sessionActions';
import type { ScreenProps } from '../../types/navigation';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: route.params.email, code: '', newPassword: '' },
  });
  const submission = useRequestSubmit(form, ['email', 'code', 'newPassword'], values =>
    dispatch(resetPassword(values)),
  );

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="Ask your school's administrator for a reset code."
      link={{
        prompt: 'Remembered it?',
        label: 'Back to sign in',
        onPress: () => navigation.goBack(),
      }}
    >
      <AuthForm submitLabel="Save and sign in" {...submission}>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <CodeField
          control={form.control}
          name="code"
          label="Reset code"
          hint="If you're the only administrator, ask whoever runs your Classmark server."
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
      </AuthForm>
    </AuthLayout>
  );
}
