import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export const FOOTER_HEIGHT = sizes.button + spacing.md * 2;

/** Holds a screen's buttons above the keyboard. The last one is the main action and is wider. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const buttons = Children.toArray(children).filter(isValidElement);

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        <View style={styles.buttons}>
          {buttons.map((button, index) => (
            <View
              key={button.key}
              style={index === buttons.length - 1 ? styles.mainButton : styles.otherButton}
            >
              {button}
            </View>
          ))}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  otherButton: { flex: 2 },
  mainButton: { flex: 3 },
}));
