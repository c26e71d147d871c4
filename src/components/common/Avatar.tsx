import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, radii } from '../../constants/theme';
import { getInitials } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const LARGE_SIZE = 48;

interface AvatarProps {
  name: string;
  size?: number;
  /** White with violet initials, for use on a gradient. */
  isInverted?: boolean;
}

export function Avatar({ name, size = 36, isInverted = false }: AvatarProps): ReactElement {
  const { onAccent } = useTheme().colors;
  const [backgroundColor, color] = isInverted
    ? [onAccent, accents.violet]
    : [accents.violet, onAccent];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size >= LARGE_SIZE ? 'section' : 'smallStrong'}
        allowFontScaling={false}
        style={{ color }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
