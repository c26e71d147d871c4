export const TEST_PASSWORD = 'riverside-library';

export const TEST_LOGINS = {
  admin: { displayName: 'Helen Brooks', email: 'helen@riverside.example', role: 'admin' },
  maya: { displayName: 'Maya Hart', email: 'maya@riverside.example', role: 'teacher' },
  daniel: { displayName: 'Daniel Osei', email: 'daniel@riverside.example', role: 'teacher' },
  priya: { displayName: 'Priya Nair', email: 'priya@riverside.example', role: 'teacher' },
  tomas: { displayName: 'Tomás Rivera', email: 'tomas@riverside.example', role: 'teacher' },
  librarian: { displayName: 'Grace Lin', email: 'grace@riverside.example', role: 'librarian' },
} as const;
