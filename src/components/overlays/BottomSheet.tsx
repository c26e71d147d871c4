import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { AppModal, type ModalControls } from './AppModal';

interface BottomSheetProps extends ModalControls {
  title: string;
  /** Takes nearly the whole screen, which a virtualised list needs. */
  isTall?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Content that can overflow brings its own ScrollView. */
  children: ReactNode;
}

export function BottomSheet({
  title,
  isTall = false,
  footer,
  children,
  ...controls
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const spacingStyle = {
    marginTop: insets.top + spacing.xxl * 2,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <AppModal placement="bottom" {...controls}>
      <View
        collapsable={false}
        onAccessibilityEscape={controls.onClose}
        style={[styles.sheet, isTall && styles.tall, spacingStyle]}
      >
        <View style={styles.header}>
          <AppText variant="section" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color={colors.textMuted}
            onPress={controls.onClose}
          />
        </View>
        <View style={[styles.body, isTall && styles.tall]}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  body: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.xl },
}));
