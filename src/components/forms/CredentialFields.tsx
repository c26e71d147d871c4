import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../domain/accountSchemas';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { FormTextField, type FormTextFieldProps } from './TextField';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values, Values>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          size={20}
          color={colors.textMuted}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...props}
    />
  );
}

/** An invite code or a reset code. */
export function CodeField<Values extends FieldValues>(
  props: FormTextFieldProps<Values, Values>,
): ReactElement {
  return (
    <FormTextField
      icon="key-outline"
      placeholder="XXXX-XXXX"
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
