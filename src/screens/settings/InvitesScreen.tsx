import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ContentList } from '../../components/layout/ContentList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { spacing } from '../../constants/theme';
import { getInviteState } from '../../domain/invites';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectInvites } from '../../store/selectors/invites';
import { AdminOnly } from './components/AdminOnly';
import { InviteCard } from './InviteCard';
import { NewInviteCard } from './NewInviteCard';
import { useInviteActions } from './useInviteActions';

const TITLE = 'Invite codes';

function InviteList(): ReactElement {
  const invites = useAppSelector(selectInvites);
  const now = useNow();
  const { shareInvites } = useInviteActions();
  const openInvites = invites.filter(invite => getInviteState(invite, now) === 'open');
  const shareAction = { label: 'Share open codes', onPress: () => shareInvites(openInvites) };
  return (
    <ContentList
      data={invites}
      keyExtractor={invite => invite.id}
      renderItem={({ item }) => <InviteCard invite={item} now={now} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <NewInviteCard />
          {invites.length > 0 && (
            <SectionHeader
              title="Codes"
              action={openInvites.length > 1 ? shareAction : undefined}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="person-add"
          title="No invite codes yet"
          message="Create one for each colleague, then send it by message or email."
        />
      }
    />
  );
}

export function InvitesScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <Screen title={TITLE}>
        <InviteList />
      </Screen>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
