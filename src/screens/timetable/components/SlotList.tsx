import type { ReactElement } from 'react';
import { Badge } from '../../../components/common/Badge';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { accents } from '../../../constants/theme';
import { formatTimeRange, getDurationMin } from '../../../domain/timetable/slots';
import type { TimeRange } from '../../../domain/timetable/types';
import type { TimeSlot } from '../../../types/records';

type ListedSlot = TimeRange & Pick<TimeSlot, 'kind'> & { isShortened?: boolean };

interface SlotListProps<Slot> {
  /** One day's slots in time order. */
  slots: readonly Slot[];
  onPress?(slot: Slot): void;
}

export function SlotList<Slot extends ListedSlot>({
  slots,
  onPress,
}: SlotListProps<Slot>): ReactElement {
  const periods = slots.filter(slot => slot.kind === 'period');
  return (
    <RowGroup>
      {slots.map(slot => {
        const isBreak = slot.kind === 'break';
        const name = isBreak ? 'Break' : `Period ${periods.indexOf(slot) + 1}`;
        return (
          <ListRow
            key={slot.start}
            title={formatTimeRange(slot)}
            subtitle={`${name} · ${getDurationMin(slot)} min`}
            leading={
              <IconTile
                icon={isBreak ? 'cafe' : 'time'}
                accent={isBreak ? accents.neutral : accents.brand}
              />
            }
            trailing={
              slot.isShortened ? <Badge label="Shortened" accent={accents.warning} /> : undefined
            }
            onPress={onPress && (() => onPress(slot))}
          />
        );
      })}
    </RowGroup>
  );
}
