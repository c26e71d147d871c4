import isEqual from 'lodash/isEqual';

/**
 * Returns the entries of `values` that differ from `initialValues`. A form saves only these, so
 * that it never overwrites a field that another device changed while the form was open.
 */
export function pickChangedValues<T extends object>(
  initialValues: T,
  values: Partial<T>,
): Partial<T> {
  const changes: Partial<T> = {};
  for (const field in values) {
    if (values[field] !== undefined && !isEqual(values[field], initialValues[field])) {
      changes[field] = values[field];
    }
  }
  return changes;
}
