import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { formatCount } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectIsLastAdmin,
  selectLessonCount,
  selectOtherMembers,
} from '../../../store/selectors/members';
import { selectCurrentMember, selectSchool } from '../../../store/selectors/session';
import { selectIsOnline } from '../../../store/selectors/sync';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { ConsequenceList, type Consequence } from '../components/ConsequenceList';
import { ReassignmentField } from '../components/ReassignmentField';
import { describeDeletedSchool } from './deletedData';
import { ExportCard } from './ExportCard';
import { SuccessorCard } from './SuccessorCard';
import { useLeaveSchool } from './useLeaveSchool';

const KEPT_ACCOUNT: Consequence = {
  icon: 'person',
  title: 'Your account',
  subtitle: 'You can join another school or start your own',
  isKept: true,
};

const KEPT_WORK: Consequence = {
  icon: 'document-text',
  title: 'Your plans, books and tags',
  subtitle: 'They stay with the school, where administrators can read your plans',
  isKept: true,
};

export function LeaveSchoolScreen(): ReactElement {
  const school = useAppSelector(selectSchool);
  const member = useAppSelector(selectCurrentMember);
  const isSoleMember = useAppSelector(selectOtherMembers).length === 0;
  const needsSuccessor = useAppSelector(selectIsLastAdmin) && !isSoleMember;
  const lessonCount = useAppSelector(state => selectLessonCount(state, member.id));
  const isOnline = useAppSelector(selectIsOnline);
  const [reassignTo, setReassignTo] = useState<string | null>(null);
  const leaving = useLeaveSchool();

  const losses: (Consequence | false)[] = [
    {
      icon: 'phone-portrait',
      title: `Your access to ${school.name}`,
      subtitle: 'Its data is cleared from your phones',
    },
    lessonCount > 0 &&
      !reassignTo && {
        icon: 'calendar',
        title: `Your ${formatCount(lessonCount, 'lesson')}`,
        subtitle: 'Cleared from the timetable',
      },
  ];

  return (
    <Screen
      title="Leave school"
      footer={
        <Footer>
          <Button
            variant="danger"
            label="Leave school"
            isDisabled={!isOnline || needsSuccessor}
            isLoading={leaving.isPending}
            onPress={() => leaving.run(reassignTo)}
          />
        </Footer>
      }
    >
      <ScrollContent>
        <ConnectionNotice purpose="leave the school" />
        <SuccessorCard message="Make a colleague an administrator before you leave." />
        {member.role === 'admin' && !isSoleMember && (
          <ReassignmentField memberId={member.id} value={reassignTo} onChange={setReassignTo} />
        )}
        <SectionHeader title="What goes" />
        <ConsequenceList items={isSoleMember ? [describeDeletedSchool(school.name)] : losses} />
        <SectionHeader title="What stays" />
        <ConsequenceList items={[KEPT_ACCOUNT, !isSoleMember && KEPT_WORK]} />
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
