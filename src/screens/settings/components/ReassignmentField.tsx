import type { ReactElement } from 'react';
import { SelectField } from '../../../components/forms/SelectField';
import { ROLE_LABELS } from '../../../domain/roles';
import { formatCount } from '../../../domain/text';
import { findReassignmentClash } from '../../../domain/timetable/clashes';
import { formatSlotStart } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLessonCount } from '../../../store/selectors/members';
import { selectMembers } from '../../../store/selectors/school';
import { selectLessons } from '../../../store/selectors/timetable';

interface ReassignmentFieldProps {
  /** The member who is leaving. */
  memberId: string;
  value: string | null;
  onChange(reassignTo: string | null): void;
}

/** Chooses who takes over a member's lessons. Renders nothing if there are none. */
export function ReassignmentField({
  memberId,
  ...props
}: ReassignmentFieldProps): ReactElement | null {
  const members = useAppSelector(selectMembers);
  const lessons = useAppSelector(selectLessons);
  const lessonCount = useAppSelector(state => selectLessonCount(state, memberId));
  if (lessonCount === 0) {
    return null;
  }

  const options = members
    .filter(({ id }) => id !== memberId)
    .map(({ id, displayName, role }) => {
      const clash = findReassignmentClash(lessons, memberId, id);
      return {
        value: id,
        label: displayName,
        description: clash
          ? `Already teaching on ${formatSlotStart(clash.slot)}`
          : ROLE_LABELS[role],
        isDisabled: clash !== undefined,
      };
    });

  return (
    <SelectField<string | null>
      label={`Who takes over ${formatCount(lessonCount, 'lesson')}?`}
      hint="To share lessons among several teachers, change them in the timetable first."
      icon="calendar-outline"
      options={[{ value: null, label: 'Nobody: clear from the timetable' }, ...options]}
      {...props}
    />
  );
}
