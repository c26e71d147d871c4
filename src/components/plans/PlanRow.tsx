import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, spacing } from '../../constants/theme';
import { formatCalendarDate } from '../../domain/calendar';
import { PLAN_STATE_LABELS, type PlanView } from '../../domain/plans/planView';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentMember } from '../../store/selectors/session';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { PlanStateBadge } from './PlanStateBadge';

interface PlanRowProps {
  view: PlanView;
  /** Above the day of the month: the weekday under a week's heading, the month elsewhere. */
  dateCaption: 'weekDay' | 'month';
  onLongPress?(): void;
}

export function PlanRow({ view, dateCaption, onLongPress }: PlanRowProps): ReactElement {
  const { plan } = view;
  const navigation = useNavigation();
  const isOwn = useAppSelector(selectCurrentMember).id === plan.ownerId;
  const tint = getTint(useTheme(), view.subjectColor);
  const details = joinDetails([
    view.subjectName,
    view.className,
    isOwn ? `${plan.durationMin} min` : view.ownerName,
    plan.aiGenerated && 'AI',
  ]);
  const dateText = formatCalendarDate(plan.date, 'EEEE d MMMM');

  return (
    <PressableCard
      label={[plan.title, dateText, details, PLAN_STATE_LABELS[plan.state]].join(', ')}
      onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <View style={[styles.dateTile, { backgroundColor: tint.background }]}>
        <AppText variant="caption" style={{ color: tint.text }}>
          {formatCalendarDate(plan.date, dateCaption === 'month' ? 'MMM' : 'EEE')}
        </AppText>
        <AppText variant="section" style={{ color: tint.text }}>
          {formatCalendarDate(plan.date, 'd')}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {plan.title}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <View>
        <PlanStateBadge state={plan.state} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dateTile: {
    minWidth: sizes.field,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  texts: { flex: 1 },
});
