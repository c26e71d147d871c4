import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { formatInviteCode } from '../../../domain/invites';
import { useAppSelector } from '../../../hooks/useAppStore';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useApi, usePlatform } from '../../../hooks/useServices';
import { requestResetCode } from '../../../services/memberRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { ApiSchemas } from '../../../types/records';
import { ActionCard } from '../components/ActionCard';

type IssuedResetCode = ApiSchemas['IssuedResetCode'];

function IssuedCodeCard({ issued }: { issued: IssuedResetCode }): ReactElement {
  const { shareSheet } = usePlatform();
  const code = formatInviteCode(issued.code);
  const validity = `It works once, until ${format(issued.expiresAt, "HH:mm 'on' d MMMM")}.`;
  const sharing = usePendingAction(() =>
    shareSheet.shareText(
      `Your Classmark reset code is ${code}. Tap "Forgot your password?" on the sign-in screen and enter it. ${validity}`,
    ),
  );

  return (
    <ActionCard title="Reset code" message={`${validity} It won't be shown again.`}>
      <AppText variant="display" color="primary" isCentered selectable>
        {code}
      </AppText>
      <Button icon="share-outline" label="Share code" onPress={sharing.run} />
    </ActionCard>
  );
}

export function ResetCodeCard({ memberId }: { memberId: string }): ReactElement {
  const api = useApi();
  const isOnline = useAppSelector(selectIsOnline);
  const [issued, setIssued] = useState<IssuedResetCode | null>(null);
  const issuing = usePendingAction(async () => setIssued(await requestResetCode(api, memberId)));
  if (issued) {
    return <IssuedCodeCard issued={issued} />;
  }

  return (
    <ActionCard
      title="Forgotten password"
      message="A reset code lets them choose a new password. Give it to nobody else."
    >
      <Button
        variant="tinted"
        icon="key-outline"
        label="Create reset code"
        isDisabled={!isOnline}
        isLoading={issuing.isPending}
        onPress={issuing.run}
      />
    </ActionCard>
  );
}
