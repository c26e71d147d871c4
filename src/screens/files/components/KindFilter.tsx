import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FILE_KINDS, type FileKind } from '../fileKinds';

interface KindFilterProps {
  kinds: readonly FileKind[];
  /** Null shows every kind. */
  value: FileKind | null;
  onChange(kind: FileKind | null): void;
}

export function KindFilter({ kinds, value, onChange }: KindFilterProps): ReactElement {
  return (
    <ChipRow>
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {kinds.map(kind => (
        <Chip
          key={kind}
          label={FILE_KINDS[kind].label}
          isSelected={value === kind}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
