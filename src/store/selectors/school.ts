import { compareNames } from '../../domain/text';
import { createListSelector } from './records';

function compareByName(first: { name: string }, second: { name: string }): number {
  return compareNames(first.name, second.name);
}

export const selectClasses = createListSelector('classes', compareByName);
export const selectSubjects = createListSelector('subjects', compareByName);
export const selectStudents = createListSelector('students', compareByName);
export const selectMembers = createListSelector('members', (first, second) =>
  compareNames(first.displayName, second.displayName),
);
