import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Field } from '../../../components/forms/Field';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ClassField } from '../../../components/forms/SchoolFields';
import { SelectField } from '../../../components/forms/SelectField';
import { StepperField } from '../../../components/forms/StepperField';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { getTagTemplate } from '../../../constants/tagTemplates';
import { MAX_TAG_COPIES } from '../../../domain/labels/pagination';
import { BOOK_CLASS_ID, hasSeveralBooks } from '../../../domain/tags/tagForm';
import { TARGET_TYPE_OPTIONS } from '../../../domain/tags/tagNames';
import { useClassOptions } from '../../../hooks/useSchoolOptions';
import type { TagForm } from '../hooks/useTagForm';
import { StudentField } from './StudentField';
import { TargetField } from './TargetField';

const CODE_TYPE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'qr', label: 'QR' },
  { value: 'barcode', label: 'Barcode' },
] as const;

function TagClassField({ form: { values, changeField } }: { form: TagForm }): ReactElement {
  const classOptions = useClassOptions();
  const changeClass = (classId: string | null): void => changeField('classId', classId);

  if (!hasSeveralBooks(values) && values.classId !== BOOK_CLASS_ID) {
    return <ClassField value={values.classId} onChange={changeClass} />;
  }
  return (
    <SelectField<string | null>
      label="Class"
      options={[
        { value: BOOK_CLASS_ID, label: "Each book's" },
        { value: null, label: 'No class' },
        ...classOptions,
      ]}
      value={values.classId}
      onChange={changeClass}
    />
  );
}

export function TagFields({ form, isNew }: { form: TagForm; isNew: boolean }): ReactElement {
  const { methods, values, changeField } = form;
  const hasClassName = values.classId !== null && values.classId !== BOOK_CLASS_ID;

  return (
    <>
      <SegmentedControl
        label="What the tag is for"
        options={TARGET_TYPE_OPTIONS}
        value={values.targetType}
        onChange={targetType => changeField('targetType', targetType)}
      />
      <TargetField form={form} />
      <FieldRow weights={hasClassName ? [2, 1] : [5, 4]}>
        <StudentField form={form} canChooseWholeClass={isNew} />
        <TagClassField form={form} />
      </FieldRow>
      {getTagTemplate(values.templateId).fields.includes('schoolName') && (
        <FormTextField
          control={methods.control}
          name="schoolName"
          label="School"
          icon="school-outline"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <FieldRow weights={[4, 3]}>
        <Field label="Code">
          <SegmentedControl
            label="Code"
            options={CODE_TYPE_OPTIONS}
            value={values.codeType}
            onChange={codeType => changeField('codeType', codeType)}
          />
        </Field>
        <StepperField
          label="Copies"
          min={1}
          max={MAX_TAG_COPIES}
          value={values.copies}
          error={methods.formState.errors.copies?.message}
          onChange={copies => changeField('copies', copies)}
        />
      </FieldRow>
    </>
  );
}
