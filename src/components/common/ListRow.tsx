import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const chevron = onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'errorText' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <PressableScale label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
