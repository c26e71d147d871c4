import { render, screen } from '@testing-library/react-native';

import { buildLabel, CODES, LONG_NAME } from '../../../test/labelBuilders';
import { LabelPreview } from './LabelPreview';

describe('LabelPreview', () => {
  it.each([
    [CODES.isbnQr, 'QR code'],
    [CODES.ean13, 'barcode'],
  ])('describes its content to a screen reader', (code, codeName) => {
    render(<LabelPreview {...buildLabel('book-label', { code })} width={300} />);

    const name = `Book label preview: Amara Okafor, Charlotte's Web, 4B, Riverside Primary, ${codeName}`;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('ends a long name in an ellipsis, as the PDF does', () => {
    render(<LabelPreview {...buildLabel('mini-label', { studentName: LONG_NAME })} width={300} />);

    expect(screen.getByText(/Wolfe.*…$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('narrows a tall label to respect maxHeight', () => {
    render(
      <LabelPreview
        {...buildLabel()}
        size={{ width: 100, height: 50 }}
        width={300}
        maxHeight={100}
      />,
    );

    expect(screen.getByRole('img')).toHaveStyle({ width: 200, height: 100 });
  });

  it('still shows the text when the barcode cannot fit', () => {
    render(<LabelPreview {...buildLabel('page-sticker', { code: CODES.code128 })} width={300} />);

    expect(screen.getByText("Charlotte's Web", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
