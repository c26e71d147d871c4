import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Notice } from '../../components/common/Notice';
import { signInSchema } from '../../domain/accountSchemas';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { signIn } from '../../store/session/sessionActions';
import type { ScreenProps } from '../../types/navigation';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { BookshelfIllustration } from './BookshelfIllustration';
import { EmailField, PasswordField } from './CredentialFields';
import { useRequestSubmit } from './useRequestSubmit';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const expiredAccount = useAppSelector(state => state.session.expiredAccount);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
  });
  const submission = useRequestSubmit(form, ['email', 'password'], values =>
    dispatch(signIn(values)),
  );

  return (
    <AuthLayout
      title="Welcome back"
      subtitle="Your books, plans and timetable in one place."
      illustration={<BookshelfIllustration />}
      link={{
        prompt: 'New here?',
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      {expiredAccount && (
        <Notice message="Your session has expired. Sign in again to carry on where you left off." />
      )}
      <AuthForm submitLabel="Sign in" {...submission}>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={submission.onSubmit}
        />
      </AuthForm>
    </AuthLayout>
  );
}
