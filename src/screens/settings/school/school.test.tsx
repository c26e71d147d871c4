import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildClass,
  buildEntry,
  buildMember,
  buildSlot,
  buildSubject,
  USER_ID,
} from '../../../../test/recordBuilders';
import { renderApp } from '../../../../test/renderApp';

const daniel = buildMember({ displayName: 'Daniel Osei', role: 'teacher' });
const grace = buildMember({ displayName: 'Grace Lin', role: 'librarian' });
const [slot, subject] = [buildSlot(), buildSubject()];
const [firstClass, secondClass] = [buildClass(), buildClass({ name: '5A' })];
const lesson = { slotId: slot.id, subjectId: subject.id };
const danielsEntry = buildEntry({ ...lesson, classId: firstClass.id, teacherId: daniel.id });
const ownEntry = buildEntry({ ...lesson, classId: secondClass.id, teacherId: USER_ID });
const records = {
  members: [daniel, grace],
  classes: [firstClass, secondClass],
  subjects: [subject],
  slots: [slot],
  entries: [danielsEntry, ownEntry],
};

describe('School details', () => {
  it('saves only the changed field', async () => {
    const app = await renderApp({ route: ['EditSchool'] });
    await userEvent.paste(screen.getByLabelText('School name'), 'Hillview');

    await userEvent.press(screen.getByRole('button', { name: 'Save school' }));
    await app.synchronize();

    expect(app.api.listRequests('PUT /schools')).toMatchObject([
      { body: { name: 'Hillview', changedFields: ['name'] } },
    ]);
  });
});

describe('Members', () => {
  it('is closed to a teacher', async () => {
    await renderApp({ role: 'teacher', route: ['Members'] });

    expect(screen.getByText('For administrators')).toBeOnTheScreen();
  });

  it('finds members by role', async () => {
    await renderApp({ records, route: ['Members'] });

    await userEvent.paste(screen.getByLabelText('Search 3 members'), 'librar');

    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
    expect(screen.queryByText('Daniel Osei')).not.toBeOnTheScreen();
  });

  it('changes a role after a confirmation', async () => {
    const { school } = await renderApp({
      records,
      route: ['MemberDetail', { memberId: daniel.id }],
    });

    await userEvent.press(screen.getByRole('radio', { name: /^Administrator/ }));
    await userEvent.press(await screen.findByRole('button', { name: 'Change role' }));

    await waitFor(() => expect(school.findRecord('members', daniel.id)?.role).toBe('admin'));
  });

  it("keeps the last administrator's role", async () => {
    await renderApp({ route: ['MemberDetail', { memberId: USER_ID }] });

    expect(screen.getByRole('radio', { name: /^Teacher/ })).toBeDisabled();
  });
});

describe('Remove from school', () => {
  async function openReassignment() {
    const app = await renderApp({ records, route: ['RemoveMember', { memberId: daniel.id }] });
    await userEvent.press(screen.getByRole('button', { name: /^Who takes over 1 lesson/ }));
    return app;
  }

  it('moves the lessons to the chosen member', async () => {
    const { school } = await openReassignment();

    await userEvent.press(await screen.findByRole('radio', { name: /^Grace Lin/ }));
    await userEvent.press(await screen.findByRole('button', { name: 'Remove member' }));

    await waitFor(() => expect(school.findRecord('members', daniel.id)).toBeUndefined());
    expect(school.findRecord('entries', danielsEntry.id)?.teacherId).toBe(grace.id);
  });

  it('disables a member who teaches in the same period', async () => {
    await openReassignment();

    expect(await screen.findByRole('radio', { name: /^Maya Hart/ })).toBeDisabled();
  });
});
