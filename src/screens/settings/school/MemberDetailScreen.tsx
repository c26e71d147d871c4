import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { accents } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { selectCurrentMember } from '../../../store/selectors/session';
import type { ScreenProps } from '../../../types/navigation';
import { AdminOnly } from '../components/AdminOnly';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { MemberHeading } from './MemberHeading';
import { ResetCodeCard } from './ResetCodeCard';
import { RoleField } from './RoleField';

const TITLE = 'Member';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { memberId } = route.params;
  const member = useRecord('members', memberId);
  const isCurrentMember = useAppSelector(selectCurrentMember).id === memberId;

  return (
    <AdminOnly title={TITLE}>
      <Screen title={TITLE}>
        {member ? (
          <ScrollContent>
            <MemberHeading member={member} />
            <ConnectionNotice purpose="manage this member" />
            <SectionHeader title="Role" />
            <RoleField member={member} />
            {!isCurrentMember && (
              <>
                <ResetCodeCard memberId={memberId} />
                <RowGroup>
                  <ListRow
                    title="Remove from school"
                    isDestructive
                    leading={<IconTile icon="person-remove" accent={accents.danger} />}
                    onPress={() => navigation.navigate('RemoveMember', { memberId })}
                  />
                </RowGroup>
              </>
            )}
          </ScrollContent>
        ) : (
          <NotFoundState noun="member" />
        )}
      </Screen>
    </AdminOnly>
  );
}
