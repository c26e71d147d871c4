import type { ReactElement } from 'react';

export function BookPlansSection(_props: { bookId: string }): ReactElement | null {
  return null;
}
