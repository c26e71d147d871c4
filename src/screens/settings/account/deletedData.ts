import type { Consequence } from '../components/ConsequenceList';

export const DELETED_PERSONAL_DATA: Consequence[] = [
  { icon: 'person', title: 'Your account', subtitle: 'Your name, email and password' },
  {
    icon: 'document-text',
    title: 'Your work',
    subtitle: 'Plans, tags, PDFs, timetable lessons and activity, in former schools too',
  },
];

export function describeDeletedSchool(schoolName: string): Consequence {
  return {
    icon: 'school',
    title: `All of ${schoolName}`,
    subtitle: "Its books, classes, tags, timetable and everyone's plans",
  };
}
