import type { ReactElement } from 'react';

export function CurrentLesson(): ReactElement | null {
  return null;
}
