import { excludeExistingNames, parseStudentNames } from './students';

describe('parseStudentNames', () => {
  it.each([
    ['lines with blanks', 'Amara Okafor\r\n\r\n Leo Marchetti \n'],
    ['a numbered list', '1. Amara Okafor\n2) Leo Marchetti'],
    ['spreadsheet columns', '1\tAmara\tOkafor\n2\tLeo\tMarchetti'],
    ['semicolons', 'Amara Okafor; Leo Marchetti'],
  ])('reads %s', (_description, text) => {
    expect(parseStudentNames(text)).toEqual(['Amara Okafor', 'Leo Marchetti']);
  });

  it('splits one line with several commas', () => {
    expect(parseStudentNames('Amara, Leo, Mei')).toEqual(['Amara', 'Leo', 'Mei']);
  });

  it('keeps a surname-first name whole', () => {
    expect(parseStudentNames('Okafor, Amara')).toEqual(['Okafor, Amara']);
  });
});

describe('excludeExistingNames', () => {
  it('leaves out a name that the class has, ignoring case', () => {
    expect(excludeExistingNames(['amara', 'Leo'], ['Amara'])).toEqual(['Leo']);
  });

  it('keeps a second child of the same name', () => {
    expect(excludeExistingNames(['Leo', 'Leo'], ['Leo'])).toEqual(['Leo']);
  });
});
