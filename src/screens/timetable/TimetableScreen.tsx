import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { spacing } from '../../constants/theme';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectOwnLessons } from '../../store/selectors/timetable';
import type { ScreenProps } from '../../types/navigation';
import { AdminFooter } from './components/AdminFooter';
import { DayView } from './components/DayView';
import { RejectionNotice } from './components/RejectionNotice';
import { ScopeChips } from './components/ScopeChips';
import { WeekSwitcher } from './components/WeekSwitcher';
import { WeekView } from './components/WeekView';
import { useTimetablePdf } from './useTimetablePdf';
import { useTimetableView, type ViewMode } from './useTimetableView';

const MODE_OPTIONS: { value: ViewMode; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];

export function TimetableScreen({ navigation }: ScreenProps<'Timetable'>): ReactElement {
  const view = useTimetableView();
  const { isGenerating, sharePdf, cancelSharing } = useTimetablePdf(view);
  const refreshControl = useRefreshControl();
  const ownLessons = useFocusedSelector(selectOwnLessons);
  const { isAdmin } = view;

  if (isAdmin ? view.slots.length === 0 : ownLessons.length === 0) {
    return (
      <Screen title="Timetable" isTopLevel>
        <ScrollContent refreshControl={refreshControl}>
          {isAdmin ? (
            <EmptyState
              icon="calendar"
              title="Start with the school day"
              message="Say when it starts, ends and breaks, and the periods are made for you."
              action={{
                label: 'Set up the school day',
                onPress: () => navigation.navigate('SlotGenerator'),
              }}
            />
          ) : (
            <EmptyState
              icon="calendar"
              title="No lessons yet"
              message="Your week shows here as soon as an administrator gives you lessons."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title="Timetable"
      isTopLevel
      isFullWidth
      action={{ icon: 'share-outline', label: 'Share as PDF', onPress: sharePdf }}
      footer={isAdmin && <AdminFooter view={view} />}
    >
      <View style={styles.controls}>
        <RejectionNotice />
        {isGenerating && (
          <Notice
            icon="document-text"
            message="Making the PDF…"
            action={{ label: 'Cancel', onPress: cancelSharing }}
          />
        )}
        <SegmentedControl
          label="View"
          options={MODE_OPTIONS}
          value={view.mode}
          onChange={view.setMode}
        />
        {isAdmin && <ScopeChips scope={view.scope} onChange={view.setScope} />}
      </View>
      <WeekSwitcher view={view} />
      {view.mode === 'week' ? <WeekView view={view} /> : <DayView view={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
