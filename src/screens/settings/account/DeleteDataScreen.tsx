import type { ReactElement } from 'react';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsLastAdmin } from '../../../store/selectors/members';
import { selectSchool } from '../../../store/selectors/session';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { ConsequenceList, type Consequence } from '../components/ConsequenceList';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DELETED_PERSONAL_DATA, describeDeletedSchool } from './deletedData';
import { ExportCard } from './ExportCard';
import { SuccessorCard } from './SuccessorCard';

const KEPT_BOOKS: Consequence = {
  icon: 'library',
  title: 'Books and classes you added',
  subtitle: 'They stay with the school, without your name',
  isKept: true,
};

export function DeleteDataScreen(): ReactElement {
  const school = useAppSelector(selectSchool);
  const isLastAdmin = useAppSelector(selectIsLastAdmin);

  return (
    <Screen
      title="Delete my data"
      footer={
        <Footer>
          <DeleteAccountButton />
        </Footer>
      }
    >
      <ScrollContent>
        <ConnectionNotice purpose="download or delete your data" />
        <SuccessorCard message="Make a colleague an administrator, or the school is deleted with your account." />
        <SectionHeader title="What goes" />
        <ConsequenceList
          items={[...DELETED_PERSONAL_DATA, isLastAdmin && describeDeletedSchool(school.name)]}
        />
        {!isLastAdmin && (
          <>
            <SectionHeader title="What stays" />
            <ConsequenceList items={[KEPT_BOOKS]} />
          </>
        )}
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
