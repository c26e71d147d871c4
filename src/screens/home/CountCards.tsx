import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PressableCard } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { accents, spacing } from '../../constants/theme';
import { toCalendarDate } from '../../domain/calendar';
import { formatNumber } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import { selectBookCount, selectTaggedBookCount } from '../../store/selectors/books';
import { selectPlanCountThisWeek } from '../../store/selectors/plans';

const MIN_FIVE_DIGIT_COUNT = 10_000;

interface CountCardProps {
  label: string;
  count: number;
  icon: IconName;
  accent: string;
  isCompact: boolean;
  onPress(): void;
}

function CountCard({
  label,
  count,
  icon,
  accent,
  isCompact,
  onPress,
}: CountCardProps): ReactElement {
  return (
    <PressableCard label={`${label}: ${formatNumber(count)}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} accent={accent} size={38} />
      <View>
        <AppText variant={isCompact ? 'section' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(count)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    </PressableCard>
  );
}

export function CountCards(): ReactElement {
  const navigation = useNavigation();
  const today = toCalendarDate(useNow());
  const bookCount = useAppSelector(selectBookCount);
  const taggedCount = useAppSelector(selectTaggedBookCount);
  const planCount = useAppSelector(state => selectPlanCountThisWeek(state, today));
  const isCompact = useIsNarrowWindow() && bookCount >= MIN_FIVE_DIGIT_COUNT;

  return (
    <View style={styles.row}>
      <CountCard
        label="Books"
        count={bookCount}
        icon="library"
        accent={accents.brand}
        isCompact={isCompact}
        onPress={() => navigation.navigate('Library')}
      />
      <CountCard
        label="Tagged"
        count={taggedCount}
        icon="pricetag"
        accent={accents.success}
        isCompact={isCompact}
        onPress={() => navigation.navigate('Library', { isTagged: true })}
      />
      <CountCard
        label="Plans this week"
        count={planCount}
        icon="document-text"
        accent={accents.warning}
        isCompact={isCompact}
        onPress={() => navigation.navigate('Plans')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
});
