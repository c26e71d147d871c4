import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { TextButton } from '../../../components/common/TextButton';
import { spacing } from '../../../constants/theme';
import { formatDateRange, getSchoolWeek } from '../../../domain/calendar';
import type { TimetableView } from '../useTimetableView';

export function WeekSwitcher({ view }: { view: TimetableView }): ReactElement {
  // Only plans differ between weeks, and the whole school's view shows none.
  if (view.scope.kind === 'school' && view.isInitialWeek) {
    return <View style={styles.spacer} />;
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        size={20}
        label="Previous week"
        onPress={() => view.moveWeek(-1)}
      />
      <View style={styles.title}>
        <AppText variant="bodyStrong" aria-live="polite" numberOfLines={1} style={styles.range}>
          {formatDateRange(
            getSchoolWeek(view.date, view.weekDays),
            view.isInitialWeek ? 'MMMM' : 'MMM',
          )}
        </AppText>
        {!view.isInitialWeek && <TextButton isSmall label="Today" onPress={view.resetDate} />}
      </View>
      <IconButton
        icon="chevron-forward"
        size={20}
        label="Next week"
        onPress={() => view.moveWeek(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  spacer: { height: spacing.xs },
  range: { flexShrink: 1 },
});
