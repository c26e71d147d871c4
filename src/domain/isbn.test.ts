import { parseIsbn } from './isbn';

describe('parseIsbn', () => {
  it.each([
    ['1-234-56789-X', '9781234567897'],
    ['123456789x', '9781234567897'],
    ['1234567830', '9781234567835'],
    ['9798123456781', '9798123456781'],
    ['9788123456782', '9788123456782'],
    ['٩٧٨١٢٣٤٥٦٧٨٩٧', '9781234567897'],
  ])('reads %s as %s', (text, isbn) => {
    expect(parseIsbn(text)).toEqual({ isbn });
  });

  it.each(['9781234567897 50599', '978123456789750599'])('drops the price add-on of %s', text => {
    expect(parseIsbn(text)).toEqual({ isbn: '9781234567897' });
  });

  it.each([
    ['9780000000001', 'wrong_check_digit'],
    ['1234567890', 'wrong_check_digit'],
    ['12345X7890', 'wrong_length'],
    ['978123456789', 'wrong_length'],
    ['5012345678900', 'not_a_book_code'],
    ['9790123456785', 'not_a_book_code'],
    ['078073004508', 'shop_code'],
    ['0078073004508', 'shop_code'],
  ])('rejects %s as %s', (text, problem) => {
    expect(parseIsbn(text)).toEqual({ problem });
  });
});
