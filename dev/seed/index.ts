import { seedBooks } from './books';
import { seedClasses } from './classes';
import { seedHistory } from './history';
import { seedInvites } from './invites';
import { seedPlans } from './plans';
import { seedSchool, signUpAdminIfNew } from './school';
import { seedStudents } from './students';
import { seedSubjects } from './subjects';
import { seedTags } from './tags';
import { seedTimetable } from './timetable';

/** Creates Riverside Primary through the public API, unless its administrator already exists. */
export async function seedSchoolOnce(apiUrl: string): Promise<void> {
  const admin = await signUpAdminIfNew(apiUrl);
  if (!admin) {
    return;
  }
  const { school, staff } = await seedSchool(admin);
  await seedInvites(staff);
  const subjects = await seedSubjects(staff);
  const classes = await seedClasses(staff);
  const students = await seedStudents(staff, classes);
  const books = await seedBooks(staff, classes, subjects);
  await seedTags({ school, staff, classes, students, books });
  const timetable = await seedTimetable(staff, classes, subjects);
  await seedPlans(staff, { timetable, subjects, books });
  await seedHistory(staff, { timetable, subjects, books });
}
