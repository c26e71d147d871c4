import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { newSchoolSchema } from '../../domain/accountSchemas';
import { DateField } from './DateTimeFields';
import { FormTextField } from './TextField';
import { WeekDaysField } from './WeekDaysField';

interface SchoolDetailFieldsProps {
  control: Control<z.infer<typeof newSchoolSchema>>;
}

export function SchoolDetailFields({ control }: SchoolDetailFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="School name"
        icon="school-outline"
        hint="It is printed on your tags."
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="termStart"
        render={({ field, fieldState }) => (
          <DateField
            label="Term start"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="weekDays"
        render={({ field, fieldState }) => (
          <WeekDaysField
            label="School days"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
