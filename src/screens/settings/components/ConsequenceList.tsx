import type { ReactElement } from 'react';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { accents } from '../../../constants/theme';

export interface Consequence {
  icon: IconName;
  title: string;
  subtitle: string;
  isKept?: boolean;
}

/** What an irreversible action deletes and what it keeps. A false item is left out. */
export function ConsequenceList({ items }: { items: (Consequence | false)[] }): ReactElement {
  return (
    <RowGroup>
      {items.map(
        item =>
          item && (
            <ListRow
              key={item.title}
              title={item.title}
              subtitle={item.subtitle}
              leading={
                <IconTile
                  icon={item.icon}
                  accent={item.isKept ? accents.success : accents.danger}
                />
              }
            />
          ),
      )}
    </RowGroup>
  );
}
