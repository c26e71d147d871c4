import { screen, userEvent } from '@testing-library/react-native';
import { buildInvite } from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../test/renderApp';
import { selectCurrentMember, selectSchool } from '../../store/selectors/session';

async function submitSignUp({
  email = 'sam@school.example',
  password = 'long-enough',
} = {}): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Create an account' }));
  await userEvent.paste(screen.getByLabelText('Your name'), 'Sam Reed');
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

async function renderWorkspaceSetup(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({ ...options, isSignedIn: false });
  await submitSignUp();
  await screen.findByRole('heading', { name: 'Set up your school' });
  return app;
}

async function submitSchool(name: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('School name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Create school' }));
}

async function submitInviteCode(code: string): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: 'Join a school' }));
  await userEvent.paste(screen.getByLabelText('Invite code'), code);
  await userEvent.press(screen.getByRole('button', { name: 'Join school' }));
}

describe('Sign up', () => {
  it('rejects a short password', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignUp({ password: 'short' });

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('reports an email that already has an account', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await submitSignUp({ email: user.email });

    expect(await screen.findByText(/already has an account\. Sign in/)).toBeOnTheScreen();
  });

  it('reports an email that only the server rejects', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignUp({ email: 'sam..reed@school.example' });

    expect(await screen.findByText(/Check it for typos/)).toBeOnTheScreen();
  });
});

describe('Workspace Setup', () => {
  it("creates a school with the chosen days and the device's time zone", async () => {
    const app = await renderWorkspaceSetup();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }));

    await submitSchool('Hillview');

    await screen.findByRole('heading', { name: 'Home' });
    expect(selectSchool(app.getStore().getState())).toMatchObject({
      name: 'Hillview',
      weekDays: [1, 2, 3, 4, 5, 6],
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  });

  it("creates the school although the server rejects the device's time zone", async () => {
    const { api } = await renderWorkspaceSetup();
    const fieldErrors = { timeZone: 'must be an IANA name' };
    api.refuseRequests('PUT /schools', { status: 422, code: 'validation_failed', fieldErrors }, 1);

    await submitSchool('Hillview');

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it("joins in the invite's role, whatever the code's case and spacing", async () => {
    const invite = buildInvite({ code: 'K7M2PQ9X', role: 'librarian' });
    const app = await renderWorkspaceSetup({ records: { invites: [invite] } });

    await submitInviteCode(' k7m2-pq9x ');

    await screen.findByRole('heading', { name: 'Home' });
    expect(selectCurrentMember(app.getStore().getState()).role).toBe('librarian');
  });

  it('reports an expired code', async () => {
    const invite = buildInvite({ expiresAt: '2020-01-01T00:00:00Z' });
    await renderWorkspaceSetup({ records: { invites: [invite] } });

    await submitInviteCode(invite.code);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await renderWorkspaceSetup();

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});
