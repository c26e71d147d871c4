import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildBook, buildMember } from '../../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../../test/renderApp';

const colleague = buildMember({ displayName: 'Daniel Osei', role: 'teacher' });
const otherAdmin = buildMember({ displayName: 'Helen Brooks', role: 'admin' });

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function readStorage({ platform }: RenderedApp): string {
  return [...platform.storage.values].join();
}

describe('Change name', () => {
  it('saves a name that was changed offline', async () => {
    const app = await renderApp({ route: ['EditProfile'] });
    await app.setOffline(true);
    await userEvent.paste(screen.getByLabelText('Your name'), 'Maya Hart-Lee');

    await pressButton('Save name');
    await app.setOffline(false);

    expect(app.school.findRecord('members', app.user.id)?.displayName).toBe('Maya Hart-Lee');
  });
});

describe('Change password', () => {
  async function submitPasswords(currentPassword: string): Promise<void> {
    await userEvent.paste(screen.getByLabelText('Current password'), currentPassword);
    await userEvent.paste(screen.getByLabelText('New password'), 'a-new-password');
    await pressButton('Save password');
  }

  it('saves the new password', async () => {
    const { user } = await renderApp({ route: ['ChangePassword'] });

    await submitPasswords(user.password);

    await waitFor(() => expect(user.password).toBe('a-new-password'));
  });

  it('says when the current password is wrong', async () => {
    await renderApp({ route: ['ChangePassword'] });

    await submitPasswords('incorrect');

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });
});

describe('Leave school', () => {
  it("clears the school's data and opens Workspace Setup", async () => {
    const records = { members: [otherAdmin], books: [buildBook({ title: 'Holes' })] };
    const app = await renderApp({ role: 'teacher', records, route: ['LeaveSchool'] });

    await pressButton('Leave school');
    await pressButton('Leave');

    expect(await screen.findByText('Set up your school')).toBeOnTheScreen();
    expect(readStorage(app)).not.toContain('Holes');
  });

  it('is disabled for the last administrator of a school with other members', async () => {
    await renderApp({ records: { members: [colleague] }, route: ['LeaveSchool'] });

    expect(screen.getByRole('button', { name: 'Leave school' })).toBeDisabled();
  });

  it('deletes the school of its only member after a confirmation', async () => {
    const { api } = await renderApp({ route: ['LeaveSchool'] });

    await pressButton('Leave school');
    await pressButton('Leave and delete');

    await waitFor(() => expect(api.database.schools.size).toBe(0));
  });
});

describe('Delete my data', () => {
  it("leaves neither the user's name, email nor files on the device", async () => {
    const app = await renderApp({ records: { members: [otherAdmin] }, route: ['DeleteData'] });
    await pressButton('Download my data');
    await waitFor(() => expect(app.platform.shareSheet.shareFile).toHaveBeenCalled());

    await pressButton('Delete my data');
    await pressButton('Delete for good');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(readStorage(app)).not.toMatch(/maya/i);
    expect(app.platform.files.storedFiles.size).toBe(0);
  });

  it('keeps everything when the last administrator declines the second confirmation', async () => {
    const { api } = await renderApp({ route: ['DeleteData'] });
    await pressButton('Delete my data');
    await pressButton('Delete for good');

    await pressButton('Keep everything');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete my data' })).toBeEnabled(),
    );
    expect([api.database.users.size, api.database.schools.size]).toEqual([1, 1]);
  });

  it('lets the last administrator hand the school over', async () => {
    await renderApp({ records: { members: [colleague] }, route: ['DeleteData'] });

    await pressButton('Hand over the school');
    await userEvent.press(await screen.findByRole('radio', { name: /Daniel Osei/ }));
    await pressButton('Change role');

    expect(await screen.findByText('What stays')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const app = await renderApp({ route: ['DeleteData'] });

    await app.setOffline(true);

    expect(screen.getByText(/^Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
  });

  it('is offered to a user without a school', async () => {
    const { api, school, user } = await renderApp();
    school.deleteRecord('members', user.id);
    await screen.findByText('Set up your school');

    await pressButton('Delete my data');
    await screen.findByText('Keep a copy first');
    await pressButton('Delete my data');
    await pressButton('Delete for good');

    await waitFor(() => expect(api.database.users.size).toBe(0));
  });
});
