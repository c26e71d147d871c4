import type { ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { ROLE_LABELS } from '../../../domain/roles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsLastAdmin } from '../../../store/selectors/members';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { Member, Role } from '../../../types/records';
import { ROLE_DESCRIPTIONS, useRoleChange } from '../useRoleChange';

const ROLES: Role[] = ['teacher', 'librarian', 'admin'];

export function RoleField({ member }: { member: Member }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isLastAdmin = useAppSelector(selectIsLastAdmin) && member.role === 'admin';
  const roleChange = useRoleChange();
  const canChange = isOnline && !isLastAdmin && !roleChange.isPending;

  return (
    <>
      <Card>
        {ROLES.map(role => (
          <OptionRow
            key={role}
            label={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
            isMultiple={false}
            isSelected={role === member.role}
            isDisabled={!canChange && role !== member.role}
            onPress={() => role === member.role || roleChange.run(member, role)}
          />
        ))}
      </Card>
      {isLastAdmin && (
        <Notice message="Make a colleague an administrator before you change your own role." />
      )}
    </>
  );
}
