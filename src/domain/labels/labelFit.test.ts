import { buildLabel, CODES, getSheet, LONG_NAME, LONG_TITLE } from '../../../test/labelBuilders';
import { findFitProblem, isPrintBlocked } from './labelFit';

describe('findFitProblem', () => {
  it.each(['Amara Okafor', 'ليلى حسن', 'Maximiliana Wolfeschlegel Featherstone'])(
    'accepts the name %s above a truncated title',
    studentName => {
      const label = buildLabel('book-label', { studentName, targetLabel: LONG_TITLE });

      expect(findFitProblem([label], getSheet('5160'))).toBeNull();
    },
  );

  it('offers a QR code or a larger label for a short-code barcode on L7651', () => {
    const label = buildLabel('page-sticker', { code: CODES.code128 });

    const problem = findFitProblem([label], getSheet('L7651'));

    expect(problem).toMatchObject({
      type: 'codeDoesNotFit',
      canUseQrCode: true,
      fittingSheet: { id: 'L7159' },
    });
  });

  it('offers a QR code for an unscannable barcode even if the name would be truncated', () => {
    const label = buildLabel('mini-label', { code: CODES.code128, studentName: LONG_NAME });

    expect(findFitProblem([label], getSheet('L7651'))?.canUseQrCode).toBe(true);
  });

  it('accepts a name on a page sticker with a barcode on 5167', () => {
    const label = buildLabel('page-sticker', { code: CODES.ean13 });

    expect(findFitProblem([label], getSheet('5167'))).toBeNull();
  });

  it('names the student whose name is truncated, without blocking the print', () => {
    const labels = [buildLabel('mini-label'), buildLabel('mini-label', { studentName: LONG_NAME })];

    const problem = findFitProblem(labels, getSheet('5167'));

    expect(problem).toMatchObject({ type: 'nameDoesNotFit', studentName: LONG_NAME });
    expect(isPrintBlocked(problem)).toBe(false);
  });

  it('reports an unscannable code before a truncated name', () => {
    const labels = [
      buildLabel('mini-label', { studentName: LONG_NAME.repeat(2) }),
      buildLabel('mini-label', { code: CODES.code128 }),
    ];

    expect(findFitProblem(labels, getSheet('L7651'))?.type).toBe('codeDoesNotFit');
  });
});
