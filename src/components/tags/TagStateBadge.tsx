import type { ReactElement } from 'react';
import { accents } from '../../constants/theme';
import { TAG_STATE_NAMES } from '../../domain/tags/tagNames';
import type { Tag } from '../../types/records';
import { Badge } from '../common/Badge';

const STATE_ACCENTS: Record<Tag['state'], string> = {
  draft: accents.warning,
  printed: accents.success,
  archived: accents.neutral,
};

export function TagStateBadge({ state }: Pick<Tag, 'state'>): ReactElement {
  return <Badge label={TAG_STATE_NAMES[state]} accent={STATE_ACCENTS[state]} />;
}
