import { assignColumnField } from './columnMapping';

describe('assignColumnField', () => {
  it('moves a field away from the column that held it', () => {
    expect(assignColumnField(['title', 'author'], 1, 'title')).toEqual(['ignored', 'title']);
  });

  it.each(['isbn', 'notes'] as const)('lets several columns hold %s', field => {
    expect(assignColumnField([field, 'author'], 1, field)).toEqual([field, field]);
  });
});
