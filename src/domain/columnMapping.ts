import type { ColumnField } from '../types/catalogue';

const REPEATABLE_FIELDS: readonly ColumnField[] = ['isbn', 'notes', 'ignored'];

/** Maps column `index` to `field`. The column that held a field of one column is then ignored. */
export function assignColumnField(
  mapping: readonly ColumnField[],
  index: number,
  field: ColumnField,
): ColumnField[] {
  const isExclusive = !REPEATABLE_FIELDS.includes(field);
  return mapping.map((currentField, currentIndex) => {
    if (currentIndex === index) {
      return field;
    }
    return isExclusive && currentField === field ? 'ignored' : currentField;
  });
}
