import { screen } from '@testing-library/react-native';
import { buildBook } from '../../../test/recordBuilders';
import { buildMathsPlan, renderPlansApp } from '../../../test/renderPlansApp';

describe('Used in plans', () => {
  it('lists only the plans that link the book', async () => {
    const book = buildBook();
    const plans = [buildMathsPlan({ bookIds: [book.id] }), buildMathsPlan({ title: 'Shapes' })];

    await renderPlansApp({
      route: ['BookDetail', { bookId: book.id }],
      records: { books: [book], plans },
    });

    expect(screen.getByText('Fractions')).toBeOnTheScreen();
    expect(screen.queryByText('Shapes')).not.toBeOnTheScreen();
  });
});
