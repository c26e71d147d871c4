import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { spacing } from '../../constants/theme';
import { ROLE_LABELS } from '../../domain/roles';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/sync';
import type { Invite } from '../../types/records';
import { useInviteActions } from './useInviteActions';

const ROLE_OPTIONS: { value: Invite['role']; label: string }[] = [
  { value: 'teacher', label: ROLE_LABELS.teacher },
  { value: 'librarian', label: ROLE_LABELS.librarian },
];

export function NewInviteCard(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { createInvite } = useInviteActions();
  const [role, setRole] = useState<Invite['role']>('teacher');
  const [isCreating, setIsCreating] = useState(false);

  const submitInvite = async (): Promise<void> => {
    setIsCreating(true);
    await createInvite(role);
    setIsCreating(false);
  };

  return (
    <Card style={styles.card}>
      <AppText color="textMuted">Each code lets one colleague join, and lasts 14 days.</AppText>
      <SegmentedControl<Invite['role']>
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      {!isOnline && (
        <Notice tone="warning" message="Connect to the internet to create or revoke a code." />
      )}
      <Button
        icon="add"
        label="Create invite code"
        isDisabled={!isOnline}
        isLoading={isCreating}
        onPress={submitInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
