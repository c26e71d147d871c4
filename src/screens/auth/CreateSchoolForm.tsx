import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SchoolDetailFields } from '../../components/forms/SchoolDetailFields';
import { newSchoolSchema } from '../../domain/accountSchemas';
import { getWeekStart, toCalendarDate } from '../../domain/calendar';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequestSubmit } from '../../hooks/useRequestSubmit';
import { hasErrorCode } from '../../services/ApiError';
import { createSchool } from '../../store/session/sessionActions';
import { AuthForm } from './AuthForm';

const DEFAULT_WEEK_DAYS = [1, 2, 3, 4, 5];

export function CreateSchoolForm(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(newSchoolSchema),
    defaultValues: {
      name: '',
      termStart: getWeekStart(toCalendarDate(new Date())),
      weekDays: DEFAULT_WEEK_DAYS,
    },
  });
  const submission = useRequestSubmit(form, ['name', 'termStart', 'weekDays'], async values => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    try {
      await dispatch(createSchool({ ...values, timeZone }));
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed') || !error.response.fieldErrors?.timeZone) {
        throw error;
      }
      // Some devices report an offset such as "GMT+05:30", so the server's default has to do.
      await dispatch(createSchool(values));
    }
  });

  return (
    <AuthForm submitLabel="Create school" {...submission}>
      <SchoolDetailFields control={form.control} />
    </AuthForm>
  );
}
