import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useGridMetrics } from './useGridMetrics';

describe('useGridMetrics', () => {
  it.each([
    { width: 320, fontScale: 1, expectedCount: 5 },
    { width: 390, fontScale: 1.15, expectedCount: 5 },
    { width: 390, fontScale: 1.6, expectedCount: 4 },
  ])(
    'shows $expectedCount of five days at $width dp and a font scale of $fontScale',
    ({ width, fontScale, expectedCount }) => {
      Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });

      const { result } = renderHook(() => useGridMetrics(5, 5));

      expect(result.current.visibleColumnCount).toBe(expectedCount);
    },
  );
});
