import type { ReactElement } from 'react';
import { ChipRow } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/forms/FilterChip';
import { OWN_CLASSES, type BookFilters } from '../../../domain/books/filters';
import { formatGrade } from '../../../domain/books/grouping';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useClassOptions, useSubjectOptions } from '../../../hooks/useSchoolOptions';
import { selectBookGradeLevels, selectOwnClassIds } from '../../../store/selectors/library';
import { describeTaggedStatus } from './TaggedStatus';

const OWN_CLASSES_OPTION = { value: OWN_CLASSES, label: 'My classes' };
const TAGGED_OPTIONS = [true, false].map(value => ({ value, label: describeTaggedStatus(value) }));

interface LibraryFiltersProps {
  filters: BookFilters;
  onChange(changes: Partial<BookFilters>): void;
}

export function LibraryFilters({ filters, onChange }: LibraryFiltersProps): ReactElement {
  const classOptions = useClassOptions();
  const subjectOptions = useSubjectOptions();
  const gradeLevels = useAppSelector(selectBookGradeLevels);
  const hasOwnClasses = useAppSelector(selectOwnClassIds).size > 0;

  return (
    <ChipRow>
      <FilterChip
        label="Class"
        allLabel="Whole school"
        options={hasOwnClasses ? [OWN_CLASSES_OPTION, ...classOptions] : classOptions}
        value={filters.classId}
        onChange={classId => onChange({ classId })}
      />
      <FilterChip
        label="Subject"
        allLabel="All subjects"
        options={subjectOptions}
        value={filters.subjectId}
        onChange={subjectId => onChange({ subjectId })}
      />
      <FilterChip
        label="Grade"
        allLabel="All grades"
        options={gradeLevels.map(value => ({ value, label: formatGrade(value) }))}
        value={filters.gradeLevel}
        onChange={gradeLevel => onChange({ gradeLevel })}
      />
      <FilterChip
        label="Tags"
        allLabel="Tagged or not"
        options={TAGGED_OPTIONS}
        value={filters.isTagged}
        onChange={isTagged => onChange({ isTagged })}
      />
    </ChipRow>
  );
}
