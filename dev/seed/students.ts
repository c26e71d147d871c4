import type { Schemas } from '../api/ApiClient';
import type { Classes, ClassName } from './classes';
import type { Staff } from './school';

const ROSTERS: { className: ClassName; names: string[] }[] = [
  {
    className: '1A',
    names: [
      'Ava Thompson',
      'Bilal Ahmed',
      'Clara Novak',
      'Dylan Price',
      'Esme Walsh',
      'Femi Adeyemi',
      'Hana Sato',
      'Jonah Reed',
    ],
  },
  {
    className: '2A',
    names: [
      'Aisha Malik',
      'Ben Foster',
      'Carmen Ruiz',
      'Eli Cohen',
      'Freya Lund',
      'Kai Nakamura',
      'Nia Campbell',
      'Oscar Bell',
    ],
  },
  {
    className: '3A',
    names: [
      'Anika Rao',
      'Callum Fraser',
      'Daisy Moore',
      'Emeka Eze',
      'Farah Haddad',
      'George Ellis',
      'Ivy Chen',
      'Jakub Kowalski',
      'Lucía Ortega',
      'Max Weber',
      'Nora Quinn',
      'Yusuf Demir',
    ],
  },
  {
    className: '4B',
    names: [
      'Amara Okafor',
      'Arjun Patel',
      'Chloe Martin',
      'Diego Santos',
      'Ella Johansson',
      'Finn O’Connor',
      'Hugo Laurent',
      'Isla Murray',
      'Jamal Wright',
      'Layla Hassan',
      'Leo Kim',
      'Mei Tanaka',
      'Noah Bennett',
      'Olivia Grant',
      'Sofia Rossi',
      'Theo Clarke',
      'Zara Khan',
      'Zoë Fischer',
    ],
  },
  {
    className: '5A',
    names: [
      'Adam Nowak',
      'Bianca Costa',
      'Ethan Hughes',
      'Imani Brown',
      'Linh Nguyen',
      'Mateo Vargas',
      'Ruby Shaw',
      'Samir Aziz',
    ],
  },
  {
    className: '6A',
    names: [
      'Alice Turner',
      'Connor Doyle',
      'Elif Kaya',
      'Isaac Mensah',
      'Jasmine Lee',
      'Luca Bianchi',
      'Rohan Mehta',
      'Tess Morgan',
    ],
  },
];

export function seedStudents(
  { admin }: Staff,
  classes: Classes,
): Promise<Schemas['StudentRecord'][]> {
  return admin.api.saveRecords(
    'students',
    ROSTERS.flatMap(({ className, names }) =>
      names.map(name => ({ name, classId: classes[className].id })),
    ),
  );
}
