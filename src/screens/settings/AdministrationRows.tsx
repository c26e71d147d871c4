import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { accents } from '../../constants/theme';

export function AdministrationRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Your school" />
      <RowGroup>
        <ListRow
          title="School details"
          subtitle="Name, term start and school days"
          leading={<IconTile icon="school" />}
          onPress={() => navigation.navigate('EditSchool')}
        />
        <ListRow
          title="Members"
          subtitle="Roles and forgotten passwords"
          leading={<IconTile icon="people" accent={accents.success} />}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          title="Invite codes"
          subtitle="Add teachers and librarians"
          leading={<IconTile icon="person-add" accent={accents.warning} />}
          onPress={() => navigation.navigate('Invites')}
        />
      </RowGroup>
    </>
  );
}
