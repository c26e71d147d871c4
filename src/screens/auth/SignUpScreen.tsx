import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField, NewPasswordField } from '../../components/forms/CredentialFields';
import { FormTextField } from '../../components/forms/TextField';
import { signUpSchema } from '../../domain/accountSchemas';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequestSubmit } from '../../hooks/useRequestSubmit';
import { signUp } from '../../store/session/sessionActions';
import type { ScreenProps } from '../../types/navigation';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submission = useRequestSubmit(form, ['displayName', 'email', 'password'], values =>
    dispatch(signUp(values)),
  );

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Next you'll set up your school, or join it with an invite code."
      link={{ prompt: 'Already have an account?', label: 'Sign in', onPress: navigation.goBack }}
    >
      <AuthForm submitLabel="Create account" {...submission}>
        <FormTextField
          control={form.control}
          name="displayName"
          label="Your name"
          icon="person-outline"
          hint="Your colleagues see this on the timetable."
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          onSubmitEditing={submission.onSubmit}
        />
      </AuthForm>
    </AuthLayout>
  );
}
