import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../../../components/common/Chip';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { TextButton } from '../../../../components/common/TextButton';
import { SwitchRow } from '../../../../components/forms/SwitchRow';
import { PickerSheet } from '../../../../components/overlays/PickerSheet';
import { assignColumnField } from '../../../../domain/columnMapping';
import { formatCount } from '../../../../domain/text';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import type { ColumnField } from '../../../../types/catalogue';
import type { ImportOptionProps } from './SourceFields';

// Exports of other apps have dozens of columns, of which the ignored ones start collapsed.
const MAX_EXPANDED_COLUMN_COUNT = 10;
const EXCERPT_OPTIONS = { length: 48, omission: '…' };

const FIELDS: readonly ColumnField[] = [
  'title',
  'author',
  'isbn',
  'class',
  'subject',
  'grade',
  'copies',
  'notes',
  'author_first_name',
  'ignored',
];
const FIELD_LABELS: Record<ColumnField, string> = {
  title: 'Title',
  author: 'Author',
  author_first_name: 'First name',
  isbn: 'ISBN',
  class: 'Class',
  subject: 'Subject',
  grade: 'Grade',
  copies: 'Copies',
  notes: 'Notes',
  ignored: 'Left out',
};
const FIELD_OPTIONS = FIELDS.map(value => ({
  value,
  label: FIELD_LABELS[value],
  description: value === 'author_first_name' ? 'Goes in front of the Author column' : undefined,
}));

export function ColumnSection({
  report,
  options,
  onChangeOptions,
}: ImportOptionProps): ReactElement {
  const sheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isExpanded, setIsExpanded] = useState(report.blockingCode !== null);
  const columns = report.columns.map(({ header, sample, field }, index) => ({
    index,
    name: truncate(header, EXCERPT_OPTIONS) || `Column ${index + 1}`,
    sample: truncate(sample, EXCERPT_OPTIONS),
    field: options.mapping?.[index] ?? field,
  }));
  const mapping = columns.map(column => column.field);
  const visibleColumns =
    isExpanded || columns.length <= MAX_EXPANDED_COLUMN_COUNT
      ? columns
      : columns.filter(column => column.field !== 'ignored');
  const hiddenCount = columns.length - visibleColumns.length;

  return (
    <>
      <SectionHeader title="Columns" detail="Read as" />
      <RowGroup>
        {visibleColumns.map(({ index, name, sample, field }) => (
          <ListRow
            key={index}
            title={name}
            subtitle={sample}
            trailing={
              <Chip
                role="button"
                label={FIELD_LABELS[field]}
                accessibilityLabel={`${name} is read as: ${FIELD_LABELS[field]}`}
                isSelected={field !== 'ignored'}
                onPress={() => {
                  setEditedIndex(index);
                  sheet.open();
                }}
              />
            }
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            isSmall
            label={`Show ${formatCount(hiddenCount, 'column')} left out`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <SwitchRow
          label="The list has headings"
          description="Turn off if its first row is a book."
          value={options.hasHeader ?? report.hasHeader}
          onChange={hasHeader => onChangeOptions({ ...options, mapping, hasHeader })}
        />
      </RowGroup>
      <PickerSheet
        title={`Read “${columns[editedIndex]?.name}” as`}
        options={FIELD_OPTIONS}
        selectedValues={mapping.slice(editedIndex, editedIndex + 1)}
        onSelect={field =>
          onChangeOptions({ ...options, mapping: assignColumnField(mapping, editedIndex, field) })
        }
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
