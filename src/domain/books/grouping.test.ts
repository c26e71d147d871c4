import { buildBookGroups } from './grouping';

it('orders grades by number, with the books without a grade last', () => {
  const entriesByGrade = new Map([null, '10', 'Reception', '2'].map(grade => [grade, []]));

  const groups = buildBookGroups(entriesByGrade, 'gradeLevel', new Map());

  expect(groups.map(group => group.title)).toEqual([
    'Grade 2',
    'Grade 10',
    'Reception',
    'No grade',
  ]);
});
