import { buildTag } from '../../../test/recordBuilders';
import { describeBookDeletion } from './deletion';

it('names three students and counts the other tags', () => {
  const printedTags = ['Amara', null, 'Leo', 'Zoë', 'Sam'].map(studentName =>
    buildTag({ studentName, state: 'printed' }),
  );

  expect(describeBookDeletion({ draftTags: [], printedTags, plans: [] })).toContain(
    '5 printed tags (Amara, Leo, Zoë and 2 more) will be archived.',
  );
});
