import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '../../components/forms/CredentialFields';
import { joinSchoolSchema } from '../../domain/accountSchemas';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequestSubmit } from '../../hooks/useRequestSubmit';
import { joinSchool } from '../../store/session/sessionActions';
import { AuthForm } from './AuthForm';

export function JoinSchoolForm(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(joinSchoolSchema), defaultValues: { code: '' } });
  const submission = useRequestSubmit(form, ['code'], ({ code }) => dispatch(joinSchool(code)));

  return (
    <AuthForm submitLabel="Join school" {...submission}>
      <CodeField
        control={form.control}
        name="code"
        label="Invite code"
        hint="Your school's administrator makes one for you in Settings."
        onSubmitEditing={submission.onSubmit}
      />
    </AuthForm>
  );
}
