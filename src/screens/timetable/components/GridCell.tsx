import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { fonts, getTint, radii } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { CELL_PADDING } from './useGridMetrics';

interface GridCellProps {
  /** What a screen reader says. */
  label: string;
  /** Tints the cell. Without it the cell is drawn as free. */
  accent?: string;
  /** Up to four lines, counting the icon. */
  lines?: readonly string[];
  /** How many of the first `lines` are bold. */
  titleLineCount?: number;
  icon?: IconName;
  isHighlighted?: boolean;
  onPress?(): void;
}

export function GridCell({
  label,
  accent,
  lines = [],
  titleLineCount = 1,
  icon,
  isHighlighted = false,
  onPress,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const tint = accent ? getTint(theme, accent) : undefined;
  const color = tint?.text ?? theme.colors.textMuted;
  const style = [
    styles.cell,
    tint
      ? { backgroundColor: tint.background, boxShadow: `inset 0px 3px 0px ${accent}` }
      : styles.free,
    isHighlighted && styles.highlighted,
  ];
  const content = (
    <>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="caption"
          numberOfLines={1}
          style={[styles.line, index < titleLineCount && styles.title, { color }]}
        >
          {line}
        </AppText>
      ))}
      {icon && <Icon name={icon} size={tint ? 13 : 16} color={color} />}
    </>
  );

  return onPress ? (
    <PressableScale label={label} onPress={() => onPress()} style={style}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radii.badge + 2,
  },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: `${colors.fieldBorder}80` },
  highlighted: { boxShadow: `inset 0px 0px 0px 2px ${colors.primary}` },
  line: { maxWidth: '100%', paddingHorizontal: CELL_PADDING, lineHeight: 14, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold },
}));
