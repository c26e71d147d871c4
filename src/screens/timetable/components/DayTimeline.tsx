import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { accents, getTint, radii, spacing } from '../../../constants/theme';
import type { GeneratedSlot } from '../../../domain/timetable/slotGeneration';
import { getDurationMin } from '../../../domain/timetable/slots';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';

function getSlotAccent({ kind, isShortened }: GeneratedSlot): string {
  if (kind === 'break') {
    return accents.neutral;
  }
  return isShortened ? accents.warning : accents.brand;
}

/** The day to scale, in view while its settings change. The preview list says the same in words. */
export function DayTimeline({ slots }: { slots: readonly GeneratedSlot[] }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const periods = slots.filter(slot => slot.kind === 'period');

  return (
    <View aria-hidden style={styles.timeline}>
      <AppText variant="caption">{slots.at(0)?.start}</AppText>
      <View style={[styles.track, slots.length === 0 && styles.emptyTrack]}>
        {slots.map(slot => {
          const tint = getTint(theme, getSlotAccent(slot));
          return (
            <View
              key={slot.start}
              style={[
                styles.segment,
                { flex: getDurationMin(slot), backgroundColor: tint.background },
              ]}
            >
              {slot.kind === 'period' && (
                <AppText variant="caption" maxFontSizeMultiplier={1} style={{ color: tint.text }}>
                  {periods.indexOf(slot) + 1}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <AppText variant="caption">{slots.at(-1)?.end}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  track: { flex: 1, height: 28, flexDirection: 'row', gap: 2 },
  emptyTrack: { borderRadius: radii.badge, backgroundColor: colors.background },
  segment: { alignItems: 'center', justifyContent: 'center', borderRadius: spacing.xs },
}));
