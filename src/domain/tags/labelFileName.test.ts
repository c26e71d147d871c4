import { buildLabel } from '../../../test/labelBuilders';
import { buildLabelFileName } from './labelFileName';

it.each([
  [['Matilda', 'Matilda'], 'Matilda - 2 labels.pdf'],
  [['Matilda', 'Holes'], '2 labels.pdf'],
  [['../AC/DC: "Live"'], 'AC DC Live - 1 label.pdf'],
  [['???'], '1 label.pdf'],
])('names the PDF of the titles %j as %s', (titles, expected) => {
  const labels = titles.map(targetLabel => buildLabel('book-label', { targetLabel }));

  const fileName = buildLabelFileName({
    pages: [{ firstLabelIndex: 0, labels }],
    labelCount: labels.length,
  });

  expect(fileName).toBe(expected);
});
