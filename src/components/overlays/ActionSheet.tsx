import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { accents } from '../../constants/theme';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  isOpen: boolean;
  onClose(): void;
}

/** Runs the chosen action after the sheet has closed, so the action may open another modal. */
export function ActionSheet({ title, actions, isOpen, onClose }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  const chooseAction = (action: SheetAction): void => {
    chosenAction.current = action;
    onClose();
  };
  const runChosenAction = (): void => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose} onClosed={runChosenAction}>
      <ScrollView>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            leading={
              <IconTile
                icon={action.icon}
                accent={action.isDestructive ? accents.danger : accents.brand}
              />
            }
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
