import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, spacing } from '../../constants/theme';
import { getWeekDay } from '../../domain/calendar';
import { containsTime } from '../../domain/timetable/slots';
import type { Lesson } from '../../domain/timetable/types';
import { formatLessonTitle, formatSlotStart } from '../../domain/timetable/wording';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePeriodPlans } from '../../hooks/usePeriodPlans';
import { selectIsAdmin } from '../../store/selectors/session';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { LessonRow } from './LessonRow';
import { useOwnSchedule } from './useOwnSchedule';

function describeFreeDay(nextLesson: Lesson | undefined, isAdmin: boolean): string {
  if (nextLesson) {
    return `Next: ${formatLessonTitle(nextLesson)} on ${formatSlotStart(nextLesson.slot)}`;
  }
  return isAdmin
    ? "See and edit the whole school's timetable"
    : 'Lessons show here once they are on your timetable';
}

/** Home's section of the user's own lessons today. */
export function TodayLessons(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const { date, time, weekLessons, todayLessons } = useOwnSchedule();
  const { findPlan, openPlan } = usePeriodPlans();
  const openTimetable = (): void => navigation.navigate('Timetable');
  const nextLesson = weekLessons.find(({ slot }) => slot.day > getWeekDay(date)) ?? weekLessons[0];

  return (
    <View style={styles.section}>
      <SectionHeader title="Today" action={{ label: 'Timetable', onPress: openTimetable }} />
      {todayLessons.map(lesson => (
        <LessonRow
          key={lesson.entry.id}
          lesson={lesson}
          counterpartName={lesson.className}
          isCurrent={containsTime(lesson.slot, time)}
          plan={findPlan({ ...lesson, date })}
          canAddPlan
          onPress={() => openPlan({ ...lesson, date })}
        />
      ))}
      {todayLessons.length === 0 && (
        <RowGroup>
          <ListRow
            title="You have no lessons today"
            subtitle={describeFreeDay(nextLesson, isAdmin)}
            leading={<IconTile icon="calendar" accent={accents.success} />}
            onPress={openTimetable}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
