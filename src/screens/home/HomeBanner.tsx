import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner, BannerPanel } from '../../components/common/Banner';
import { ProgressBar } from '../../components/common/ProgressBar';
import { CurrentLesson } from '../../components/timetable/CurrentLesson';
import { spacing } from '../../constants/theme';
import { getGreeting, getGreetingName } from '../../domain/greeting';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectCurrentMember, selectIsAdmin, selectSchool } from '../../store/selectors/session';
import type { SetupChecklist } from './useSetupChecklist';

function SetupPanel({ steps }: Pick<SetupChecklist, 'steps'>): ReactElement {
  const title = useAppSelector(selectIsAdmin) ? 'Set up your school' : 'Get started';
  // Creating or joining the school counts as the first step.
  const doneCount = 1 + steps.filter(step => step.isDone).length;
  const stepCount = 1 + steps.length;
  return (
    <BannerPanel>
      <AppText variant="bodyStrong" color="onAccent">
        {joinDetails([title, `${doneCount} of ${stepCount} done`])}
      </AppText>
      <ProgressBar isOnBanner label={title} progress={doneCount / stepCount} />
    </BannerPanel>
  );
}

export function HomeBanner({ checklist }: { checklist: SetupChecklist | null }): ReactElement {
  const now = useNow();
  const school = useAppSelector(selectSchool);
  const { displayName } = useAppSelector(selectCurrentMember);
  const greeting = checklist?.isNewSchool ? 'Welcome' : getGreeting(now);

  return (
    <Banner style={styles.banner}>
      <View style={styles.heading}>
        <AppText variant="small" color="onAccent" numberOfLines={2}>
          {joinDetails([format(now, 'EEEE d MMMM'), school.name])}
        </AppText>
        <AppText variant="title" color="onAccent" numberOfLines={2}>
          {`${greeting}, ${getGreetingName(displayName)}`}
        </AppText>
      </View>
      {checklist?.isNewSchool ? <SetupPanel steps={checklist.steps} /> : <CurrentLesson />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg },
  heading: { gap: spacing.xs },
});
