import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { spacing } from '../../constants/theme';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import type { Mutation } from '../../store/outbox/mutation';
import { describeOperation } from './describeChange';
import { getRecordName, RESOURCE_LABELS } from './recordNames';

export function ChangeHeading({ mutation }: { mutation: Mutation }): ReactElement {
  const name = useAppSelector(state => getRecordName(state, mutation.record));
  return (
    <View accessible style={styles.heading}>
      <IconTile icon={RESOURCE_LABELS[mutation.resource].icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted">
          {joinDetails([describeOperation(mutation), format(mutation.editedAt, 'd MMM, HH:mm')])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
