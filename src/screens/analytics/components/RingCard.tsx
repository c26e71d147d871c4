import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { getChartColor, spacing } from '../../../constants/theme';
import { formatPercent, type Ring } from '../../../domain/analytics/charts';
import { useTheme } from '../../../hooks/useTheme';

const SIZE = 92;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
// The percentage has to fit inside the ring.
const MAX_PERCENT_FONT_SCALE = 1.1;

export function RingCard({ ring }: { ring: Ring }): ReactElement {
  const theme = useTheme();
  const { title, ratio, detail, accent } = ring;
  const description = ratio === null ? detail : `${formatPercent(ratio)}, ${detail}`;

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`${title}: ${description}`} style={styles.content}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        <View style={styles.ring}>
          <Svg width={SIZE} height={SIZE} style={styles.drawing}>
            <Circle {...CIRCLE} stroke={theme.colors.primaryTint} />
            {ratio !== null && ratio > 0 && (
              <Circle
                {...CIRCLE}
                stroke={getChartColor(theme, accent)}
                strokeLinecap="round"
                strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            )}
          </Svg>
          <AppText
            variant="title"
            color={ratio === null ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={MAX_PERCENT_FONT_SCALE}
          >
            {formatPercent(ratio)}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted" isCentered style={styles.detail}>
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: spacing.xs },
  content: { alignItems: 'center', gap: spacing.sm },
  detail: { paddingHorizontal: spacing.xs },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
