import { subjectColors } from '../../src/constants/theme';
import type { Schemas } from '../api/ApiClient';
import type { Staff } from './school';

export type SubjectName =
  'English' | 'Maths' | 'Science' | 'History' | 'Art' | 'Music' | 'Geography';
export type Subjects = Record<SubjectName, Schemas['SubjectRecord']>;

export async function seedSubjects({ admin }: Staff): Promise<Subjects> {
  const saveSubject = (name: SubjectName, colour: string): Promise<Schemas['SubjectRecord']> =>
    admin.api.saveRecord('subjects', { name, colour });

  return {
    English: await saveSubject('English', subjectColors[0]),
    Maths: await saveSubject('Maths', subjectColors[1]),
    Science: await saveSubject('Science', subjectColors[2]),
    History: await saveSubject('History', subjectColors[3]),
    Art: await saveSubject('Art', subjectColors[4]),
    Music: await saveSubject('Music', subjectColors[5]),
    Geography: await saveSubject('Geography', subjectColors[6]),
  };
}
