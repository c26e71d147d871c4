import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '../../dev/api/accounts';
import { createPeriods } from '../../dev/api/timetable';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Creates 4B, 3A, Maths, Art and two periods on Monday, in which `teacher` has Maths with 4B first. */
export async function createSmallTimetable(admin: TestUser, teacher: TestUser) {
  const { api } = admin;
  const settings = { dayStart: '08:00', dayEnd: '09:30', periodMin: 45, breaks: [] };
  const [firstPeriod, secondPeriod] = await createPeriods(admin, [1], settings);
  const class4B = await api.saveRecord('classes', { name: '4B' });
  const class3A = await api.saveRecord('classes', { name: '3A' });
  const maths = await api.saveRecord('subjects', { name: 'Maths', colour: '#0369A1' });
  const art = await api.saveRecord('subjects', { name: 'Art', colour: '#BE185D' });
  const mathsEntry = await api.saveRecord('entries', {
    slotId: firstPeriod.id,
    classId: class4B.id,
    subjectId: maths.id,
    teacherId: teacher.userId,
  });
  const createArtEntry = (teacherId: string) =>
    api.saveRecord('entries', {
      slotId: secondPeriod.id,
      classId: class3A.id,
      subjectId: art.id,
      teacherId,
    });
  return { mathsEntry, createArtEntry };
}
