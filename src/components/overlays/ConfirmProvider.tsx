import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AppModal } from './AppModal';

interface Question {
  resolve(isConfirmed: boolean): void;
  isConfirmed: boolean;
}

/** Shows the dialog of `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const question = useRef<Question | null>(null);

  const confirm = useCallback<Confirm>(
    newOptions =>
      new Promise(resolve => {
        // A double tap asks twice; only the first question is shown.
        if (question.current) {
          resolve(false);
          return;
        }
        question.current = { resolve, isConfirmed: false };
        setOptions(newOptions);
        setIsOpen(true);
      }),
    [],
  );
  const closeDialog = (isConfirmed: boolean): void => {
    if (question.current) {
      question.current.isConfirmed = isConfirmed;
    }
    setIsOpen(false);
  };
  const resolveQuestion = (): void => {
    question.current?.resolve(question.current.isConfirmed);
    question.current = null;
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      <AppModal
        placement="center"
        isOpen={isOpen}
        onClose={() => closeDialog(false)}
        onClosed={resolveQuestion}
      >
        {options && (
          <View style={styles.dialog}>
            <ScrollView style={styles.scrollView} contentContainerStyle={styles.group}>
              <AppText variant="title" role="heading">
                {options.title}
              </AppText>
              <AppText color="textMuted">{options.message}</AppText>
            </ScrollView>
            <View style={styles.group}>
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={options.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => closeDialog(false)}
              />
            </View>
          </View>
        )}
      </AppModal>
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  group: { gap: spacing.sm },
}));
