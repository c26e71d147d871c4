import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({ label, error, hint, style, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
