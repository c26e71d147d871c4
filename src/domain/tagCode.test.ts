import { getCodeValue, getTagCode } from './tagCode';

const TAG_ID = '1a2b3c4d-0000-4000-8000-000000000000';
const ISBN = '9780064400558';

describe('getCodeValue', () => {
  it('is the ISBN for a book that has one', () => {
    expect(getCodeValue(TAG_ID, ISBN)).toBe(ISBN);
  });

  it('is T- and the first 8 characters of the tag id otherwise', () => {
    expect(getCodeValue(TAG_ID, null)).toBe('T-1a2b3c4d');
  });
});

describe('getTagCode', () => {
  it.each([
    ['qr', ISBN, { symbology: 'qr', payload: '9780064400558#T-1a2b3c4d' }],
    ['qr', 'T-1a2b3c4d', { symbology: 'qr', payload: 'T-1a2b3c4d' }],
    ['barcode', ISBN, { symbology: 'ean13', payload: ISBN }],
    ['barcode', 'T-1a2b3c4d', { symbology: 'code128', payload: 'T-1a2b3c4d' }],
    ['barcode', '5012345678900', { symbology: 'code128', payload: 'T-1a2b3c4d' }],
    ['barcode', '9780000000001', { symbology: 'code128', payload: 'T-1a2b3c4d' }],
    ['none', ISBN, null],
  ] as const)('encodes code type %s with value %s', (codeType, codeValue, expected) => {
    expect(getTagCode({ id: TAG_ID, codeType, codeValue })).toEqual(expected);
  });
});
