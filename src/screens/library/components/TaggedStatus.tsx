import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { accents } from '../../../constants/theme';

export function describeTaggedStatus(isTagged: boolean): string {
  return isTagged ? 'Tagged' : 'Not tagged';
}

export function TaggedStatus({ isTagged }: { isTagged: boolean }): ReactElement {
  const label = describeTaggedStatus(isTagged);
  return isTagged ? (
    <Badge label={label} icon="checkmark-circle" accent={accents.success} />
  ) : (
    <AppText variant="caption" color="textMuted">
      {label}
    </AppText>
  );
}
