import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../components/forms/TextField';
import { joinSchoolSchema } from '../../domain/accountSchemas';
import { useAppDispatch } from '../../hooks/useAppStore';
import { joinSchool } from '../../store/session/sessionActions';
import { AuthForm } from './AuthForm';
import { useRequestSubmit } from './useRequestSubmit';

export function JoinSchoolForm(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(joinSchoolSchema), defaultValues: { code: '' } });
  const submission = useRequestSubmit(form, ['code'], ({ code }) => dispatch(joinSchool(code)));

  return (
    <AuthForm submitLabel="Join school" {...submission}>
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        icon="key-outline"
        placeholder="XXXX-XXXX"
        hint="Your school's administrator makes one for you in Settings."
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.onSubmit}
      />
    </AuthForm>
  );
}
