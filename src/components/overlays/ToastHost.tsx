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

// Keeps the header's buttons tappable while a toast shows.
const HEADER_CLEARANCE = sizes.header + spacing.sm;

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

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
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
