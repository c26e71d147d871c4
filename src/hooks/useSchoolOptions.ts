import { useMemo } from 'react';
import type { PickerOption } from '../components/overlays/OptionRow';
import { selectClasses, selectSubjects } from '../store/selectors/school';
import { useAppSelector } from './useAppStore';

export function useClassOptions(): PickerOption<string>[] {
  const classes = useAppSelector(selectClasses);
  return useMemo(() => classes.map(({ id, name }) => ({ value: id, label: name })), [classes]);
}

export function useSubjectOptions(): PickerOption<string>[] {
  const subjects = useAppSelector(selectSubjects);
  return useMemo(
    () => subjects.map(({ id, name, colour }) => ({ value: id, label: name, color: colour })),
    [subjects],
  );
}
