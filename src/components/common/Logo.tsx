import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { accents, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const BOOKMARK_PATH = 'M14.5 8h11a2.5 2.5 0 0 1 2.5 2.5V32l-8-5.5-8 5.5V10.5A2.5 2.5 0 0 1 14.5 8z';

export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.logo}>
      <Svg width={36} height={36} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={11} fill={accents.brand} />
        <Path d={BOOKMARK_PATH} fill={colors.onAccent} />
        <Circle cx={20} cy={15} r={2.4} fill={accents.brand} />
      </Svg>
      <AppText variant="title">Classmark</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
