import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DateField } from '../../../components/forms/DateTimeFields';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ClassField, SubjectField } from '../../../components/forms/SchoolFields';
import { StepperField } from '../../../components/forms/StepperField';
import { getWeekDay } from '../../../domain/calendar';
import {
  type LessonValues,
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
} from '../../../domain/plans/planForm';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSchool } from '../../../store/selectors/session';
import type { FieldErrors } from '../hooks/useLessonValidation';

const DURATION_STEP_MIN = 5;
/** Below this width, the date would be cut off beside the duration. */
const MIN_TWO_COLUMN_WIDTH = 390;

interface LessonFieldsProps {
  values: LessonValues;
  errors: FieldErrors;
  onChange(changes: Partial<LessonValues>): void;
}

export function LessonFields({ values, errors, onChange }: LessonFieldsProps): ReactElement {
  const { weekDays } = useAppSelector(selectSchool);
  const { width, fontScale } = useWindowDimensions();
  const timeFields = [
    <DateField
      key="date"
      label="Date"
      value={values.date}
      hint={weekDays.includes(getWeekDay(values.date)) ? undefined : "This isn't a school day."}
      onChange={date => onChange({ date })}
    />,
    <StepperField
      key="duration"
      label="Minutes"
      value={values.durationMin}
      min={MIN_DURATION_MIN}
      max={MAX_DURATION_MIN}
      step={DURATION_STEP_MIN}
      error={errors.durationMin}
      onChange={durationMin => onChange({ durationMin })}
    />,
  ];
  return (
    <>
      <FieldRow>
        <ClassField
          isRequired
          value={values.classId}
          error={errors.classId}
          onChange={classId => onChange({ classId })}
        />
        <SubjectField
          isRequired
          value={values.subjectId}
          error={errors.subjectId}
          onChange={subjectId => onChange({ subjectId })}
        />
      </FieldRow>
      {width / fontScale >= MIN_TWO_COLUMN_WIDTH ? (
        <FieldRow weights={[3, 2]}>{timeFields}</FieldRow>
      ) : (
        timeFields
      )}
    </>
  );
}
