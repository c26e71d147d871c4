import { buildBook, buildTag } from '../../../test/recordBuilders';
import { buildTagLabel, hasOutdatedBarcode } from './tagLabel';

const TAG_ID = '1a2b3c4d-0000-4000-8000-000000000000';
const OLD_ISBN = '9780064400558';
const NEW_ISBN = '9781234567897';

describe('buildTagLabel', () => {
  const tag = buildTag({ id: TAG_ID, codeType: 'barcode', codeValue: OLD_ISBN });

  it('prints the current title and ISBN of the book', () => {
    const { content } = buildTagLabel(tag, buildBook({ title: 'Matilda', isbn: NEW_ISBN }), '4B');

    expect(content).toMatchObject({ targetLabel: 'Matilda', code: { payload: NEW_ISBN } });
  });

  it('prints the stored title and the short code once the book is deleted', () => {
    const { content } = buildTagLabel(tag, undefined, '4B');

    expect(content).toMatchObject({
      targetLabel: "Charlotte's Web",
      code: { payload: 'T-1a2b3c4d' },
    });
  });
});

describe('hasOutdatedBarcode', () => {
  it.each([
    ['barcode', NEW_ISBN, true],
    ['barcode', OLD_ISBN, false],
    ['qr', NEW_ISBN, false],
  ] as const)('for a printed %s of a book with ISBN %s is %s', (codeType, isbn, expected) => {
    const tag = buildTag({ state: 'printed', codeType, codeValue: OLD_ISBN });

    expect(hasOutdatedBarcode(tag, buildBook({ isbn }))).toBe(expected);
  });
});
