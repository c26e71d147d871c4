import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import { EmailField, PasswordField } from '../../components/forms/CredentialFields';
import { spacing } from '../../constants/theme';
import { signInSchema } from '../../domain/accountSchemas';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequestSubmit } from '../../hooks/useRequestSubmit';
import { signIn } from '../../store/session/sessionActions';
import type { ScreenProps } from '../../types/navigation';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { BookshelfIllustration } from './BookshelfIllustration';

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
        <View style={styles.resetLink}>
          <TextButton
            label="Forgot your password?"
            isSmall
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        </View>
      </AuthForm>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
