import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { formatCount } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useClassOptions, useSubjectOptions } from '../../../hooks/useSchoolOptions';
import { hasErrorCode } from '../../../services/ApiError';
import { describeError } from '../../../services/errorMessages';
import { selectIsAdmin } from '../../../store/selectors/session';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { UsageCounts } from '../../../store/selectors/usageCounts';
import type { GroupingDeletion } from '../useGroupingDeletion';

const ADMIN_REQUIRED_MESSAGE =
  "This would change the timetable or a colleague's plans, so it needs an administrator.";

function describeUsage({ bookCount, planCount, entryCount }: UsageCounts): string {
  return [
    bookCount > 0 && formatCount(bookCount, 'book'),
    planCount > 0 && formatCount(planCount, 'lesson plan'),
    entryCount > 0 && formatCount(entryCount, 'timetable lesson'),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeRefusal(error: unknown): string {
  if (hasErrorCode(error, 'forbidden')) {
    return ADMIN_REQUIRED_MESSAGE;
  }
  if (hasErrorCode(error, 'class_clash')) {
    return 'Both classes have a lesson in the same period. Move one in the timetable first.';
  }
  return describeError(error);
}

export function ReassignSheet({ deletion }: { deletion: GroupingDeletion }): ReactElement | null {
  const classOptions = useClassOptions();
  const subjectOptions = useSubjectOptions();
  const isOnline = useAppSelector(selectIsOnline);
  const isAdmin = useAppSelector(selectIsAdmin);
  const [targetId, setTargetId] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!deletion.reassignment) {
    return null;
  }

  const { record, usage } = deletion.reassignment;
  const title = `${record.name} is still in use`;
  const isClass = deletion.resource === 'classes';
  const noun = isClass ? 'class' : 'subject';
  const options = (isClass ? classOptions : subjectOptions).filter(
    item => item.value !== record.id,
  );

  if (usage.entryCount > 0 && !isAdmin) {
    return (
      <BottomSheet
        title={title}
        isOpen={deletion.isReassignmentOpen}
        onClose={deletion.closeReassignment}
        footer={<Notice tone="warning" message={ADMIN_REQUIRED_MESSAGE} />}
      >
        <AppText color="textMuted">It has {describeUsage(usage)}.</AppText>
      </BottomSheet>
    );
  }

  const reassignAndDelete = async (): Promise<void> => {
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await deletion.deleteOnServer(record, targetId ?? undefined);
    } catch (error) {
      setErrorMessage(describeRefusal(error));
    }
    setIsSaving(false);
  };

  return (
    <BottomSheet
      title={title}
      isOpen={deletion.isReassignmentOpen}
      onClose={deletion.closeReassignment}
      onClosed={() => {
        setTargetId(null);
        setErrorMessage(null);
      }}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {!isOnline && <Notice tone="warning" message="Moving them needs a connection." />}
          <Button
            label="Move and delete"
            variant="danger"
            isDisabled={!targetId || !isOnline}
            isLoading={isSaving}
            onPress={reassignAndDelete}
          />
        </>
      }
    >
      <AppText color="textMuted">
        It has {describeUsage(usage)}.{' '}
        {options.length > 0
          ? `Choose the ${noun} that takes ${isClass ? 'these and its students' : 'these'}.`
          : `Add another ${noun} to move these to, then delete this one.`}
      </AppText>
      <ScrollView>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            isMultiple={false}
            isSelected={value === targetId}
            onPress={() => setTargetId(value)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
