import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function submitCredentials(credentials: { email: string; password: string }): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Email'), credentials.email);
  await userEvent.paste(screen.getByLabelText('Password'), credentials.password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

describe('Sign in', () => {
  it('opens Home, ignoring spaces around the email', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await submitCredentials({ ...user, email: ` ${user.email} ` });

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('shows an error under each invalid field', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials({ email: 'maya', password: '' });

    expect(await screen.findByText("That doesn't look like an email address.")).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await submitCredentials({ ...user, password: 'wrong-password' });

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  });

  it('reports the rate limit', async () => {
    const { api, user } = await renderApp({ isSignedIn: false });
    api.refuseRequests('POST /auth/signin', { status: 429, code: 'rate_limited' });

    await submitCredentials(user);

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  });

  it('succeeds on retry after a network error, without retyping', async () => {
    const app = await renderApp({ isSignedIn: false });
    await app.setOffline(true);
    await submitCredentials(app.user);
    await screen.findByText(/Check your connection and try again/);
    await app.setOffline(false);

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('shows the password on request', async () => {
    await renderApp({ isSignedIn: false });

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('explains an expired session and fills in its email', async () => {
    const app = await renderApp();

    app.api.database.revokeSessions(() => true);
    await app.synchronize();

    expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.user.email);
  });
});

describe('the first sync', () => {
  it('shows its progress until the school has arrived', async () => {
    const { api, user } = await renderApp({ isSignedIn: false });
    api.holdRequests('GET /sync');

    await submitCredentials(user);

    expect(await screen.findByRole('progressbar', { name: /Downloading/ })).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const { api, user } = await renderApp({ isSignedIn: false });
    const stopRefusing = api.refuseRequests('GET /sync', { status: 500, code: 'internal_error' });
    await submitCredentials(user);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    stopRefusing();

    await userEvent.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('signs out when cancelled', async () => {
    const { api, user } = await renderApp({ isSignedIn: false });
    api.holdRequests('GET /sync');
    await submitCredentials(user);

    await userEvent.press(await screen.findByRole('button', { name: 'Cancel and sign out' }));

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});
