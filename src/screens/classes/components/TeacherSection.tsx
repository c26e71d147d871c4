import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { ROLE_LABELS } from '../../../domain/roles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { selectMembers } from '../../../store/selectors/school';
import type { ClassGroup } from '../../../types/records';

export function TeacherSection({ classGroup }: { classGroup: ClassGroup }): ReactElement {
  const members = useAppSelector(selectMembers);
  const { updateRecord } = useRecordActions();
  const sheet = useDisclosure();
  const { teacherIds } = classGroup;
  const teachers = members.filter(({ id }) => teacherIds.includes(id));

  return (
    <>
      <SectionHeader title="Teachers" action={{ label: 'Choose teachers', onPress: sheet.open }} />
      <RowGroup>
        {teachers.length === 0 && (
          <ListRow title="No teacher yet" subtitle="A teacher's library opens on their classes." />
        )}
        {teachers.map(({ id, displayName }) => (
          <ListRow key={id} title={displayName} leading={<Avatar name={displayName} />} />
        ))}
      </RowGroup>
      <PickerSheet
        isMultiple
        title={`Who teaches ${classGroup.name}?`}
        options={members.map(({ id, displayName, role }) => ({
          value: id,
          label: displayName,
          description: ROLE_LABELS[role],
        }))}
        selectedValues={teacherIds}
        onSelect={id => updateRecord('classes', classGroup, { teacherIds: xor(teacherIds, [id]) })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
