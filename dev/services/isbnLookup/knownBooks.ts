export interface KnownBook {
  isbn: string;
  title: string;
  author: string | null;
}

/** None of these is in the seed, so scanning one shows a lookup rather than a duplicate. */
export const KNOWN_BOOKS: KnownBook[] = [
  { isbn: '9780142501122', title: 'Room on the Broom', author: 'Julia Donaldson' },
  { isbn: '9780060245863', title: 'If You Give a Mouse a Cookie', author: 'Laura Numeroff' },
  { isbn: '9780064430227', title: 'Harold and the Purple Crayon', author: 'Crockett Johnson' },
  { isbn: '9780140564341', title: 'Make Way for Ducklings', author: 'Robert McCloskey' },
  { isbn: '9780152802172', title: 'Stellaluna', author: 'Janell Cannon' },
  { isbn: '9780395389492', title: 'The Polar Express', author: 'Chris Van Allsburg' },
  { isbn: '9780803736801', title: 'Dragons Love Tacos', author: 'Adam Rubin' },
  { isbn: '9780142410110', title: 'The Witches', author: 'Roald Dahl' },
  { isbn: '9780064401883', title: 'The Secret Garden', author: 'Frances Hodgson Burnett' },
  { isbn: '9781416971719', title: 'Out of My Mind', author: 'Sharon M. Draper' },
  { isbn: '9781338157796', title: 'Front Desk', author: 'Kelly Yang' },
  { isbn: '9780545132060', title: 'Smile', author: 'Raina Telgemeier' },
  { isbn: '9780544107717', title: 'The Crossover', author: 'Kwame Alexander' },
  { isbn: '9780156012195', title: 'The Little Prince', author: 'Antoine de Saint-Exupéry' },
  { isbn: '9780590225175', title: 'The Real Mother Goose', author: null },
];

export function findKnownBook(isbn: string): KnownBook | undefined {
  return KNOWN_BOOKS.find(book => book.isbn === isbn);
}
