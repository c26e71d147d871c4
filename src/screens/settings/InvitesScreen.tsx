import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ContentList } from '../../components/layout/ContentList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectInvites } from '../../store/selectors/invites';
import { selectIsAdmin } from '../../store/selectors/session';
import { InviteCard } from './InviteCard';
import { NewInviteCard } from './NewInviteCard';

function InviteList(): ReactElement {
  const invites = useAppSelector(selectInvites);
  const now = useNow();
  return (
    <ContentList
      data={invites}
      keyExtractor={invite => invite.id}
      renderItem={({ item }) => <InviteCard invite={item} now={now} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <NewInviteCard />
          {invites.length > 0 && <SectionHeader title="Codes" />}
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
  const isAdmin = useAppSelector(selectIsAdmin);
  return (
    <Screen title="Invite codes">
      {isAdmin ? (
        <InviteList />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="For administrators"
          message="Ask an administrator to invite your colleague."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
