import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildEntry,
  buildMember,
  buildPlan,
  buildSlot,
  buildStudent,
  buildSubject,
} from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';

const classGroup = buildClass({ name: '4B' });
const classId = classGroup.id;
const colleague = buildMember({ displayName: 'Daniel Osei' });

function openClass(records: RenderAppOptions['records'] = {}) {
  return renderApp({
    role: 'teacher',
    route: ['ClassDetail', { classId }],
    records: {
      classes: [classGroup, buildClass({ name: '3A' })],
      members: [colleague],
      ...records,
    },
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('adds only the new names of a pasted list', async () => {
  const app = await openClass({ students: [buildStudent({ classId, name: 'Amara Okafor' })] });
  await pressButton('Add students');

  fireEvent.changeText(await screen.findByLabelText('Names'), '1. Amara Okafor\n2. Leo Marchetti');
  await pressButton('Add 1 student');
  await app.synchronize();

  const names = app.school.listRecords('students').map(({ name }) => name);
  expect(names).toEqual(['Amara Okafor', 'Leo Marchetti']);
});

it('removes a student', async () => {
  const app = await openClass({ students: [buildStudent({ classId, name: 'Amara Okafor' })] });

  await pressButton('Amara Okafor');
  await pressButton('Remove from class');
  await app.synchronize();

  expect(app.school.listRecords('students')).toEqual([]);
});

it('assigns a teacher', async () => {
  const app = await openClass();

  await pressButton('Choose teachers');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Daniel Osei/ }));
  await app.synchronize();

  expect(app.school.findRecord('classes', classId)?.teacherIds).toEqual([colleague.id]);
});

it('deletes an unused class offline', async () => {
  const app = await openClass();
  await app.setOffline(true);

  await pressButton('Delete class');
  await pressButton('Delete');
  await screen.findByText('4B deleted');
  await app.setOffline(false);

  expect(app.school.findRecord('classes', classId)).toBeUndefined();
});

it('says that reassigning needs a connection', async () => {
  const app = await openClass({ books: [buildBook({ classId })] });
  await app.setOffline(true);

  await pressButton('Delete class');

  expect(await screen.findByText('Moving them needs a connection.')).toBeOnTheScreen();
});

it("sends a teacher to an administrator when a colleague's plan uses the class", async () => {
  const subject = buildSubject();
  const plan = buildPlan({ classId, subjectId: subject.id, ownerId: colleague.id });
  await openClass({ subjects: [subject], plans: [plan] });

  await pressButton('Delete class');
  await pressButton('Delete');
  fireEvent.press(await screen.findByRole('radio', { name: '3A' }));
  await pressButton('Move and delete');

  expect(await screen.findByText(/needs an administrator/)).toBeOnTheScreen();
});

it('tells a teacher at once that a timetabled class needs an administrator', async () => {
  const subject = buildSubject();
  const slot = buildSlot();
  const entry = buildEntry({ classId, subjectId: subject.id, slotId: slot.id });
  await openClass({ subjects: [subject], slots: [slot], entries: [entry] });

  await pressButton('Delete class');

  expect(await screen.findByText(/needs an administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move and delete' })).toBeNull();
});

it('says so when the class is deleted on another device', async () => {
  const app = await openClass();

  app.school.deleteRecord('classes', classId);

  expect(await screen.findByText('This class has been deleted')).toBeOnTheScreen();
});
