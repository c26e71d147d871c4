import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/forms/FilterChip';
import { formatCount } from '../../../domain/text';
import type { TimetableScope } from '../../../domain/timetable/types';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectClasses, selectMembers } from '../../../store/selectors/school';
import { selectLessons } from '../../../store/selectors/timetable';

interface ScopeChipsProps {
  scope: TimetableScope;
  onChange(scope: TimetableScope): void;
}

export function ScopeChips({ scope, onChange }: ScopeChipsProps): ReactElement {
  const classes = useAppSelector(selectClasses);
  const lessonCounts = countBy(useFocusedSelector(selectLessons), ({ entry }) => entry.teacherId);
  const teacherOptions = useAppSelector(selectMembers).map(({ id, displayName }) => {
    const lessonCount = lessonCounts[id] ?? 0;
    return {
      value: id,
      label: displayName,
      description: `${formatCount(lessonCount, 'lesson')} a week`,
    };
  });

  return (
    <ChipRow>
      <Chip
        label="Whole school"
        isSelected={scope.kind === 'school'}
        onPress={() => onChange({ kind: 'school' })}
      />
      <FilterChip
        label="Teacher"
        allLabel="All teachers"
        options={teacherOptions}
        value={scope.kind === 'teacher' ? scope.teacherId : null}
        onChange={teacherId =>
          onChange(teacherId ? { kind: 'teacher', teacherId } : { kind: 'school' })
        }
      />
      {classes.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={scope.kind === 'class' && scope.classId === id}
          onPress={() => onChange({ kind: 'class', classId: id })}
        />
      ))}
    </ChipRow>
  );
}
