import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { DateField } from '../../../components/forms/DateTimeFields';
import { Field } from '../../../components/forms/Field';
import { FieldRow } from '../../../components/forms/FieldRow';
import { SelectField } from '../../../components/forms/SelectField';
import { PAPER_SIZES } from '../../../constants/labelSheets';
import { useClassOptions, useSubjectOptions } from '../../../hooks/useSchoolOptions';
import type { PlanExportSelection } from '../hooks/usePlanExportSelection';
import { MultiSelectField } from './MultiSelectField';

const PRESET_OPTIONS = [
  { value: 'thisWeek', label: 'This week' },
  { value: 'nextWeek', label: 'Next week' },
  { value: 'custom', label: 'Other dates' },
] as const;

const PAPER_OPTIONS = (['A4', 'Letter'] as const).map(value => ({
  value,
  label: PAPER_SIZES[value].name,
}));

export function ExportFields({ selection }: { selection: PlanExportSelection }): ReactElement {
  const { options, ownerFilter, changeOptions } = selection;
  const { start, end } = options.customRange;
  // Moving one end past the other takes the other along, so the range is always valid.
  const changeStart = (date: string): void =>
    changeOptions({ customRange: { start: date, end: date > end ? date : end } });
  const changeEnd = (date: string): void =>
    changeOptions({ customRange: { start: date < start ? date : start, end: date } });

  return (
    <>
      <SegmentedControl
        label="Dates"
        options={PRESET_OPTIONS}
        value={options.preset}
        onChange={preset => changeOptions({ preset })}
      />
      {options.preset === 'custom' && (
        <>
          <DateField label="From" value={start} onChange={changeStart} />
          <DateField label="To" value={end} onChange={changeEnd} />
        </>
      )}
      {ownerFilter.options.length > 0 && (
        <SelectField<string | null>
          label="Teacher"
          options={[{ value: null, label: 'All teachers' }, ...ownerFilter.options]}
          value={ownerFilter.ownerId}
          onChange={ownerFilter.setOwnerId}
        />
      )}
      <FieldRow>
        <MultiSelectField
          label="Classes"
          allLabel="All classes"
          options={useClassOptions()}
          values={options.classIds}
          onChange={classIds => changeOptions({ classIds })}
        />
        <MultiSelectField
          label="Subjects"
          allLabel="All subjects"
          options={useSubjectOptions()}
          values={options.subjectIds}
          onChange={subjectIds => changeOptions({ subjectIds })}
        />
      </FieldRow>
      <Field label="Paper">
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={selection.paperSize}
          onChange={selection.setPaperSize}
        />
      </Field>
    </>
  );
}
