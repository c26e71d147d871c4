import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { accents, getTint, radii, spacing } from '../../../constants/theme';
import { formatTimeRange } from '../../../domain/timetable/slots';
import type { TimeRange } from '../../../domain/timetable/types';
import { useTheme } from '../../../hooks/useTheme';

interface BreakBandProps {
  slot: TimeRange;
  /** Shows only the icon, for a break in one column of the grid. */
  isNarrow?: boolean;
}

export function BreakBand({ slot, isNarrow = false }: BreakBandProps): ReactElement {
  const tint = getTint(useTheme(), accents.neutral);
  const label = `Break · ${formatTimeRange(slot)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.band, { backgroundColor: tint.background }]}
    >
      <Icon name="cafe-outline" size={15} color={tint.text} />
      {!isNarrow && (
        <AppText variant="caption" numberOfLines={1} style={{ color: tint.text }}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radii.badge,
  },
});
