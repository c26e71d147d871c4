import type { ReactElement } from 'react';

export function BookTagsSection(_props: { bookId: string }): ReactElement | null {
  return null;
}
