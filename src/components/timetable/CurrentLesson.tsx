import type { ReactElement } from 'react';
import { View } from 'react-native';
import { accents, radii, sizes, spacing } from '../../constants/theme';
import { findLessonProgress, type LessonProgress } from '../../domain/timetable/lessonProgress';
import { formatLessonTitle } from '../../domain/timetable/wording';
import { usePeriodPlans } from '../../hooks/usePeriodPlans';
import { createThemedStyles } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { BannerPanel } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';
import { useOwnSchedule } from './useOwnSchedule';

const MAX_COUNTDOWN_MIN = 60;

function describeProgress(progress: LessonProgress): string {
  if (progress.status === 'current') {
    return `Now · ${progress.remainingMin} min left`;
  }
  return progress.startsInMin < MAX_COUNTDOWN_MIN
    ? `Next · in ${progress.startsInMin} min`
    : `Next · at ${progress.lesson.slot.start}`;
}

/** The panel in Home's banner: the lesson in progress, or else today's next one. */
export function CurrentLesson(): ReactElement | null {
  const styles = useStyles();
  const { date, time, todayLessons } = useOwnSchedule();
  const { findPlan, openPlan } = usePeriodPlans();
  const progress = findLessonProgress(todayLessons, time);
  if (!progress) {
    return null;
  }
  const period = { ...progress.lesson, date };
  const actionLabel = findPlan(period) ? 'Open plan' : 'Add plan';

  return (
    <BannerPanel>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="caption" color="onAccent">
            {describeProgress(progress)}
          </AppText>
          <AppText variant="section" color="onAccent" numberOfLines={2}>
            {formatLessonTitle(progress.lesson)}
          </AppText>
        </View>
        <PressableScale label={actionLabel} onPress={() => openPlan(period)} style={styles.action}>
          <AppText variant="smallStrong" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </PressableScale>
      </View>
      {progress.status === 'current' && (
        <ProgressBar isOnBanner label="Lesson progress" progress={progress.elapsedFraction} />
      )}
    </BannerPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
  actionLabel: { color: accents.brand },
}));
