import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { AppText } from '../../../components/common/AppText';
import { LessonRow } from '../../../components/timetable/LessonRow';
import { SlotTimes } from '../../../components/timetable/SlotTimes';
import { radii, spacing } from '../../../constants/theme';
import { getCounterpartName } from '../../../domain/timetable/scope';
import { formatTimeRange } from '../../../domain/timetable/slots';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { PeriodProps } from '../usePeriodProps';

/** One period in the day view of a teacher or a class. */
export function PeriodRow({
  slot,
  lesson,
  scope,
  onPress,
  ...props
}: PeriodProps & { canAddPlan: boolean }): ReactElement {
  const styles = useStyles();
  if (lesson && onPress) {
    const counterpartName = getCounterpartName(lesson, scope);
    return (
      <LessonRow {...props} lesson={lesson} counterpartName={counterpartName} onPress={onPress} />
    );
  }
  const style = [styles.free, props.isCurrent && styles.current];
  const content = (
    <>
      <SlotTimes slot={slot} isCurrent={props.isCurrent} />
      <AppText color="textMuted" style={styles.title}>
        Free
      </AppText>
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <PressableScale
      label={`${formatTimeRange(slot)} · Free · Add lesson`}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <AppText variant="smallStrong" color="primary">
        Add lesson
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  free: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.fieldBorder}80`,
  },
  current: { borderStyle: 'solid', borderColor: colors.primary },
  // Lines up with the subject of a lesson's row.
  title: { flex: 1, marginLeft: spacing.md * 2 + spacing.xs },
}));
