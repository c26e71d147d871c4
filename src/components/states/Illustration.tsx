import type { ReactElement } from 'react';
import { View } from 'react-native';
import { accents, getTint, radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common/Icon';

interface IllustrationProps {
  icon: IconName;
  accent?: string;
}

/** A small stack of cards with an icon on the top one. */
export function Illustration({ icon, accent = accents.brand }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const tint = getTint(useTheme(), accent);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tint.background }]}>
      <View style={[styles.card, styles.backCard, { backgroundColor: accent }]} />
      <View style={[styles.card, styles.frontCard]}>
        <Icon name={icon} size={34} color={tint.text} />
        <View style={[styles.line, { backgroundColor: tint.background }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  card: { position: 'absolute', width: 66, height: 82, borderRadius: radii.field },
  backCard: { transform: [{ translateX: -12 }, { rotate: '-12deg' }] },
  frontCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ translateX: 8 }, { rotate: '6deg' }],
  },
  line: { width: 36, height: 6, borderRadius: radii.pill },
}));
