import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, getTint, radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  accent?: string;
  size?: number;
}

export function IconTile({ icon, accent = accents.brand, size = 40 }: IconTileProps): ReactElement {
  const tint = getTint(useTheme(), accent);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint.background }]}>
      <Icon name={icon} size={size / 2} color={tint.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
