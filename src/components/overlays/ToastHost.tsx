import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { accents, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ToastAction } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { TextButton } from '../common/TextButton';

type ToastCardProps = ToastConfigParams<{ action?: ToastAction } | undefined>;

function ToastCard({ type, text1, props, hide, isVisible }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  const action = props?.action;
  const isError = type === 'error';
  if (!text1) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <IconTile
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        accent={isError ? accents.danger : accents.success}
        size={32}
      />
      <AppText variant="smallStrong" style={styles.message}>
        {text1}
      </AppText>
      {action && isVisible && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: props => <ToastCard {...props} />,
  error: props => <ToastCard {...props} />,
};

/** Clipped below the header, because a toast that slid across it would take its buttons' taps. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.host, { top: useSafeAreaInsets().top + sizes.header }]}>
      <Toast config={TOAST_CONFIG} topOffset={spacing.sm} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
