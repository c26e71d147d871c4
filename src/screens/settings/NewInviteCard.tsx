import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StepperField } from '../../components/forms/StepperField';
import { spacing } from '../../constants/theme';
import { ROLE_LABELS } from '../../domain/roles';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/sync';
import type { Invite } from '../../types/records';
import { ConnectionNotice } from './components/ConnectionNotice';
import { useInviteActions } from './useInviteActions';

const MAX_INVITE_COUNT = 50;

const ROLE_OPTIONS: { value: Invite['role']; label: string }[] = [
  { value: 'teacher', label: ROLE_LABELS.teacher },
  { value: 'librarian', label: ROLE_LABELS.librarian },
];

export function NewInviteCard(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { createInvites } = useInviteActions();
  const [role, setRole] = useState<Invite['role']>('teacher');
  const [count, setCount] = useState(1);
  const isCountValid = count >= 1 && count <= MAX_INVITE_COUNT;
  const [isCreating, setIsCreating] = useState(false);

  const submitInvite = async (): Promise<void> => {
    setIsCreating(true);
    await createInvites(role, count);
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
      <StepperField
        label="Number of codes"
        value={count}
        onChange={setCount}
        min={1}
        max={MAX_INVITE_COUNT}
        error={isCountValid ? undefined : `Choose 1 to ${MAX_INVITE_COUNT} codes.`}
      />
      <ConnectionNotice purpose="create or revoke a code" />
      <Button
        icon="add"
        label={count > 1 ? `Create ${count} invite codes` : 'Create invite code'}
        isDisabled={!isOnline || !isCountValid}
        isLoading={isCreating}
        onPress={submitInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
