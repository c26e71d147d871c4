import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TodayLessons } from '../../components/timetable/TodayLessons';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../types/navigation';
import { CountCards } from './CountCards';
import { HomeBanner } from './HomeBanner';
import { NextSteps } from './NextSteps';
import { QuickActions } from './QuickActions';
import { useSetupChecklist } from './useSetupChecklist';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const checklist = useSetupChecklist();
  const refreshControl = useRefreshControl();
  const openSearch = (): void => navigation.navigate('Library', { isSearchFocused: true });

  return (
    <Screen
      title="Home"
      isTopLevel
      action={{ icon: 'search-outline', label: 'Search the library', onPress: openSearch }}
    >
      <ScrollContent refreshControl={refreshControl}>
        <HomeBanner checklist={checklist} />
        <CountCards />
        <QuickActions />
        {!checklist?.isNewSchool && <TodayLessons />}
        {checklist && <NextSteps checklist={checklist} />}
      </ScrollContent>
    </Screen>
  );
}
