import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Icon } from '../../../components/common/Icon';
import { spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import type { PlanQuota } from '../../../services/planRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import { formatRemainingRequests, formatResetTime } from '../aiAvailability';
import { usePlanQuota } from '../hooks/usePlanQuota';

const TITLE = 'Draft a plan with AI';

function describeQuota(quota: PlanQuota | null): string {
  if (!quota) {
    return 'From a topic, in one tap';
  }
  if (!quota.isModelConfigured) {
    return 'Not set up for your school';
  }
  return quota.remaining > 0
    ? formatRemainingRequests(quota)
    : `None left until ${formatResetTime(quota)}`;
}

export function AiBanner(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const quota = usePlanQuota();
  const subtitle = useAppSelector(selectIsOnline) ? describeQuota(quota) : 'Needs a connection';
  return (
    <PressableScale label={`${TITLE}, ${subtitle}`} onPress={() => navigation.navigate('AiPlan')}>
      <Banner style={styles.banner}>
        <Icon name="sparkles" size={28} color={colors.onAccent} />
        <View style={styles.texts}>
          <AppText variant="section" color="onAccent">
            {TITLE}
          </AppText>
          <AppText variant="small" color="onAccent">
            {subtitle}
          </AppText>
        </View>
        <Icon name="arrow-forward" color={colors.onAccent} />
      </Banner>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
