import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { accents, spacing } from '../../constants/theme';
import {
  formatInviteCode,
  formatInviteExpiry,
  getInviteState,
  type InviteState,
} from '../../domain/invites';
import { ROLE_LABELS } from '../../domain/roles';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOnline } from '../../store/selectors/sync';
import type { Invite } from '../../types/records';
import { useInviteActions } from './useInviteActions';

const STATE_BADGES: Record<InviteState, { label: string; accent: string }> = {
  open: { label: 'Open', accent: accents.success },
  used: { label: 'Used', accent: accents.neutral },
  expired: { label: 'Expired', accent: accents.warning },
};

export function InviteCard({ invite, now }: { invite: Invite; now: Date }): ReactElement {
  const { colors } = useTheme();
  const { shareInvites, revokeInvite } = useInviteActions();
  const isOnline = useAppSelector(selectIsOnline);
  const member = useRecord('members', invite.usedBy);
  const state = getInviteState(invite, now);
  const code = formatInviteCode(invite.code);
  const detail = {
    open: `Until ${formatInviteExpiry(invite)}`,
    used: member?.displayName ?? 'A former member',
    expired: `Ended ${formatInviteExpiry(invite)}`,
  }[state];

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="section" color={state === 'open' ? 'text' : 'textMuted'} selectable>
            {code}
          </AppText>
          <Badge {...STATE_BADGES[state]} />
        </View>
        <AppText variant="small" color="textMuted">
          {joinDetails([ROLE_LABELS[invite.role], detail])}
        </AppText>
      </View>
      {state === 'open' && (
        <IconButton
          icon="share-outline"
          label={`Share ${code}`}
          size={22}
          color={colors.primary}
          onPress={() => shareInvites([invite])}
        />
      )}
      {state !== 'used' && (
        <IconButton
          icon="trash-outline"
          label={`Revoke ${code}`}
          size={22}
          color={colors.textMuted}
          isDisabled={!isOnline}
          onPress={() => revokeInvite(invite)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
