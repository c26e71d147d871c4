import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { spacing } from '../../constants/theme';
import { getDefaultPreset, type RangePreset } from '../../domain/analytics/ranges';
import { toCalendarDate } from '../../domain/calendar';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectSchool } from '../../store/selectors/session';
import type { ScreenProps } from '../../types/navigation';
import { Charts } from './components/Charts';
import { useAnalytics } from './useAnalytics';
import { useProgressReport } from './useProgressReport';

const RANGE_OPTIONS: { value: RangePreset; label: string }[] = [
  { value: 'thisWeek', label: 'This week' },
  { value: 'sixWeeks', label: '6 weeks' },
  { value: 'thisTerm', label: 'This term' },
];

export function AnalyticsScreen({ navigation }: ScreenProps<'Analytics'>): ReactElement {
  const { termStart } = useAppSelector(selectSchool);
  const [preset, setPreset] = useState(() =>
    getDefaultPreset(toCalendarDate(new Date()), termStart),
  );
  const { analytics, isEmpty, usageRequest } = useAnalytics(preset);
  const { isGenerating, sharePdf, cancelSharing } = useProgressReport(analytics);
  const refreshControl = useRefreshControl(usageRequest.refresh);

  return (
    <Screen
      title="Analytics"
      isTopLevel
      action={
        isEmpty
          ? undefined
          : { icon: 'share-outline', label: 'Share progress report', onPress: sharePdf }
      }
    >
      {isGenerating && (
        <View style={styles.progress}>
          <Notice
            icon="document-text"
            message="Making the PDF…"
            action={{ label: 'Cancel', onPress: cancelSharing }}
          />
        </View>
      )}
      <ScrollContent refreshControl={refreshControl}>
        {isEmpty ? (
          <EmptyState
            icon="bar-chart"
            title="Nothing to chart yet"
            message="Your progress shows here as you add books, print tags and plan lessons."
            action={{
              label: 'Scan a book',
              icon: 'scan',
              onPress: () => navigation.navigate('Scanner'),
            }}
          />
        ) : (
          <>
            <SegmentedControl
              label="Range"
              options={RANGE_OPTIONS}
              value={preset}
              onChange={setPreset}
            />
            <Charts analytics={analytics} usageRequest={usageRequest} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
