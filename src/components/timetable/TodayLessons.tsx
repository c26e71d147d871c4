import type { ReactElement } from 'react';

export function TodayLessons(): ReactElement | null {
  return null;
}
