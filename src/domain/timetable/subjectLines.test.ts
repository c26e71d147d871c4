import { buildSubjectLines } from './subjectLines';

describe('buildSubjectLines', () => {
  it.each([
    ['Science', 4.6, ['Science']],
    ['Geography', 4.6, ['Geog.']],
    ['Geography', 8, ['Geography']],
    ['English Language', 4.6, ['English', 'Lang.']],
    ['Design and Technology', 4.6, ['Design', 'Tech.']],
    ['Drama', 3, ['Drama']],
  ])('fits %s into %d em as %j', (name, maxWidthEm, expectedLines) => {
    expect(buildSubjectLines(name, maxWidthEm)).toEqual(expectedLines);
  });
});
