import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/forms/FilterChip';
import { SearchField } from '../../../components/forms/SearchField';
import type { TagFilter } from '../../../domain/tags/tagFilter';
import { TAG_STATE_OPTIONS, TARGET_TYPE_OPTIONS } from '../../../domain/tags/tagNames';
import { useRecord } from '../../../hooks/useRecord';
import { useClassOptions } from '../../../hooks/useSchoolOptions';

interface TagFilterBarProps {
  filter: TagFilter;
  onChange(filter: TagFilter): void;
}

export function TagFilterBar({ filter, onChange }: TagFilterBarProps): ReactElement {
  const book = useRecord('books', filter.bookId);
  return (
    <>
      <SearchField
        label="Search student, title or code"
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
      />
      <ChipRow>
        {book && (
          <Chip
            isSelected
            role="checkbox"
            label={book.title}
            onPress={() => onChange({ ...filter, bookId: null })}
          />
        )}
        <FilterChip
          label="Status"
          allLabel="Any status"
          options={TAG_STATE_OPTIONS}
          value={filter.state}
          onChange={state => onChange({ ...filter, state })}
        />
        <FilterChip
          label="Class"
          allLabel="All classes"
          options={useClassOptions()}
          value={filter.classId}
          onChange={classId => onChange({ ...filter, classId })}
        />
        <FilterChip
          label="Type"
          allLabel="All types"
          options={TARGET_TYPE_OPTIONS}
          value={filter.targetType}
          onChange={targetType => onChange({ ...filter, targetType })}
        />
      </ChipRow>
    </>
  );
}
