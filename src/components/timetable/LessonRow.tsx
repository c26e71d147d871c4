import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { joinDetails } from '../../domain/text';
import { formatTimeRange } from '../../domain/timetable/slots';
import type { Lesson } from '../../domain/timetable/types';
import { createThemedStyles } from '../../hooks/useTheme';
import type { LessonPlan } from '../../types/records';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { PressableCard } from '../common/Card';
import { PLAN_STATUSES } from './planStatuses';
import { SlotTimes } from './SlotTimes';

interface LessonRowProps {
  lesson: Lesson;
  /** The class or the teacher, whichever the view does not imply. */
  counterpartName: string;
  isCurrent: boolean;
  plan?: LessonPlan;
  /** Whether pressing the row starts a plan if it has none. */
  canAddPlan: boolean;
  onPress(): void;
}

export function LessonRow({
  lesson,
  counterpartName,
  isCurrent,
  plan,
  canAddPlan,
  onPress,
}: LessonRowProps): ReactElement {
  const styles = useStyles();
  const details = joinDetails([counterpartName, lesson.entry.room]);
  const status = plan && PLAN_STATUSES[plan.state];
  const label = joinDetails([
    isCurrent && 'Now',
    formatTimeRange(lesson.slot),
    lesson.subjectName,
    details,
    status?.label ?? (canAddPlan && 'Add plan'),
  ]);

  return (
    <PressableCard
      label={label}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <SlotTimes slot={lesson.slot} isCurrent={isCurrent} />
      <View style={[styles.marker, { backgroundColor: lesson.subjectColor }]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {lesson.subjectName}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      {status && <Badge {...status} />}
      {!status && canAddPlan && (
        <AppText variant="smallStrong" color="primary">
          Add plan
        </AppText>
      )}
    </PressableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  current: { borderColor: colors.primary },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
  texts: { flex: 1 },
}));
