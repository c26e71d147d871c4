import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../constants/theme';
import { type CalendarDate, formatDateRange, getSchoolWeek } from '../../../domain/calendar';
import { formatWeekTitle, type PlanWeek } from '../../../domain/plans/planWeeks';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSchool } from '../../../store/selectors/session';

export function WeekHeading({
  week,
  today,
}: {
  week: PlanWeek;
  today: CalendarDate;
}): ReactElement {
  const { weekDays } = useAppSelector(selectSchool);
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={formatWeekTitle(week.weekStart, today)}
        detail={formatDateRange(getSchoolWeek(week.weekStart, weekDays))}
      />
      {week.views.length === 0 && <AppText color="textMuted">Nothing planned yet.</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm },
});
