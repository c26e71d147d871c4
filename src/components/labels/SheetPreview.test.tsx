import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildLabel, getSheet } from '../../../test/labelBuilders';
import { SheetPreview } from './SheetPreview';

const props = {
  sheet: getSheet('5160'),
  page: { firstLabelIndex: 4, labels: [buildLabel()] },
  width: 280,
};

describe('SheetPreview', () => {
  it('reports the index of the tapped label', () => {
    const onSelectFirstLabel = jest.fn();
    render(<SheetPreview {...props} onSelectFirstLabel={onSelectFirstLabel} />);

    fireEvent.press(screen.getByRole('radio', { name: 'Start at label 8' }));

    expect(onSelectFirstLabel).toHaveBeenCalledWith(7);
  });

  it('marks the labels before the first one as used', () => {
    render(<SheetPreview {...props} onSelectFirstLabel={jest.fn()} />);

    expect(screen.getAllByRole('radio', { name: /marked as used/ })).toHaveLength(4);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Start at label 5');
  });

  it('is a plain picture without a handler', () => {
    render(<SheetPreview {...props} />);

    expect(
      screen.getByRole('img', { name: 'Avery 5160, 1 of 30 labels filled' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
