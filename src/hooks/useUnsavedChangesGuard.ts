import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is left with unsaved changes. Call the returned function after saving,
 * before navigating away. `onLeave` runs when it is left with changes, to drop stored ones.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onLeave?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: "What you typed here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
      onLeave?.();
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
