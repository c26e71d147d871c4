import { parseScannedCode } from './parseScannedCode';

it.each([
  ['9780064400558', { kind: 'isbn', isbn: '9780064400558' }],
  ['T-1a2b3c4d', { kind: 'tag', tagIdPrefix: '1a2b3c4d', isbn: null }],
  [' t-1A2B3C4D ', { kind: 'tag', tagIdPrefix: '1a2b3c4d', isbn: null }],
  ['9780064400558#T-1a2b3c4d', { kind: 'tag', tagIdPrefix: '1a2b3c4d', isbn: '9780064400558' }],
  ['078073004508', { kind: 'problem', problem: 'shop_code' }],
  ['https://school.example', { kind: 'problem', problem: 'wrong_length' }],
])('parses %s', (value, expected) => {
  expect(parseScannedCode(value)).toEqual(expected);
});
