import uniq from 'lodash/uniq';
import type { PrintJob } from '../labels/pagination';
import type { Label } from '../labels/types';
import { formatCount } from '../text';

const MAX_TITLE_LENGTH = 40;
/** Keeps what every file system and share target accepts. */
const UNSAFE_CHARACTER_PATTERN = /[^\p{L}\p{M}\p{N} '’-]+/gu;

/** Names a job's PDF after its title if all its labels share one, as "Matilda - 28 labels.pdf". */
export function buildLabelFileName({ pages, labelCount }: PrintJob<Label>): string {
  const [title = '', ...otherTitles] = uniq(
    pages.flatMap(({ labels }) => labels.map(({ content }) => content.targetLabel)),
  );
  const safeTitle = [...title.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/ +/g, ' ')]
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .trim();
  const prefix = safeTitle && otherTitles.length === 0 ? `${safeTitle} - ` : '';
  return `${prefix}${formatCount(labelCount, 'label')}.pdf`;
}
