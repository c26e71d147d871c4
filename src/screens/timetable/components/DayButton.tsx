import type { ReactElement } from 'react';
import { PressableScale } from '../../../components/animations/PressableScale';
import { AppText } from '../../../components/common/AppText';
import { radii, sizes, spacing } from '../../../constants/theme';
import { formatCalendarDate, type CalendarDate } from '../../../domain/calendar';
import { createThemedStyles } from '../../../hooks/useTheme';

interface DayButtonProps {
  date: CalendarDate;
  isToday: boolean;
  /** Filled with the primary colour. */
  isActive: boolean;
  onPress(): void;
}

export function DayButton({ date, isToday, isActive, onPress }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const inactiveColor = isToday ? 'primary' : 'text';
  const color = isActive ? 'onPrimary' : inactiveColor;
  return (
    <PressableScale
      label={`${formatCalendarDate(date, 'EEEE d MMMM')}${isToday ? ', today' : ''}`}
      onPress={() => onPress()}
      style={[styles.button, isToday && styles.today, isActive && styles.active]}
    >
      <AppText variant="caption" color={color} numberOfLines={1}>
        {formatCalendarDate(date, 'EEE')}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {formatCalendarDate(date, 'd')}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  today: { backgroundColor: colors.primaryTint },
  active: { backgroundColor: colors.primary },
}));
