import type { TestUser } from '../api/accounts';
import type { Schemas } from '../api/ApiClient';
import type { Staff } from './school';

export type ClassName = '1A' | '2A' | '3A' | '4B' | '5A' | '6A';
export type Classes = Record<ClassName, Schemas['ClassRecord']>;

export async function seedClasses({ admin, maya, daniel, priya, tomas }: Staff): Promise<Classes> {
  const saveClass = (name: ClassName, teacher: TestUser): Promise<Schemas['ClassRecord']> =>
    admin.api.saveRecord('classes', {
      name,
      gradeLevel: name.charAt(0),
      teacherIds: [teacher.userId],
    });

  return {
    '1A': await saveClass('1A', priya),
    '2A': await saveClass('2A', priya),
    '3A': await saveClass('3A', maya),
    '4B': await saveClass('4B', maya),
    '5A': await saveClass('5A', daniel),
    '6A': await saveClass('6A', tomas),
  };
}
