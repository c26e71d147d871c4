import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { PressableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SearchField } from '../../../components/forms/SearchField';
import { ContentList } from '../../../components/layout/ContentList';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { NoResultsState } from '../../../components/states/NoResultsState';
import { accents, spacing } from '../../../constants/theme';
import { ROLE_LABELS } from '../../../domain/roles';
import {
  formatCount,
  joinDetails,
  matchesSearchTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectLessonCount } from '../../../store/selectors/members';
import { selectMembers } from '../../../store/selectors/school';
import { selectCurrentMember } from '../../../store/selectors/session';
import type { ScreenProps } from '../../../types/navigation';
import type { Member } from '../../../types/records';
import { AdminOnly } from '../components/AdminOnly';

const TITLE = 'Members';

function MemberCard({ member, onPress }: { member: Member; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const isCurrentMember = useAppSelector(selectCurrentMember).id === member.id;
  const lessonCount = useAppSelector(state => selectLessonCount(state, member.id));
  const details = joinDetails([
    ROLE_LABELS[member.role],
    lessonCount > 0 && formatCount(lessonCount, 'lesson'),
  ]);

  return (
    <PressableCard
      label={`${member.displayName}, ${details}`}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={member.displayName} size={44} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {member.displayName}
        </AppText>
        <AppText variant="small" color="textMuted">
          {details}
        </AppText>
      </View>
      {isCurrentMember && (
        <View>
          <Badge label="You" accent={accents.brand} />
        </View>
      )}
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </PressableCard>
  );
}

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const members = useAppSelector(selectMembers);
  const [query, setQuery] = useState('');
  const terms = splitSearchTerms(query);
  const matches = members.filter(({ displayName, role }) =>
    matchesSearchTerms(normalizeSearchText(`${displayName} ${ROLE_LABELS[role]}`), terms),
  );

  return (
    <AdminOnly title={TITLE}>
      <Screen
        title={TITLE}
        footer={
          <Footer>
            <Button
              icon="person-add-outline"
              label="Invite colleagues"
              onPress={() => navigation.navigate('Invites')}
            />
          </Footer>
        }
      >
        <ContentList
          data={matches}
          keyExtractor={member => member.id}
          renderItem={({ item }) => (
            <MemberCard
              member={item}
              onPress={() => navigation.navigate('MemberDetail', { memberId: item.id })}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <SearchField
                label={`Search ${formatCount(members.length, 'member')}`}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          }
          ListEmptyComponent={
            <NoResultsState noun="members" query={query} onClear={() => setQuery('')} />
          }
        />
      </Screen>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
