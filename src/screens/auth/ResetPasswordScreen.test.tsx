import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function submitResetCode(code: string): Promise<void> {
  const { user } = await renderApp({ isSignedIn: false });
  user.resetCode = 'K7M2PQ9X';
  await userEvent.paste(screen.getByLabelText('Email'), user.email);
  await userEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  await userEvent.paste(await screen.findByLabelText('Reset code'), code);
  await userEvent.paste(screen.getByLabelText('New password'), 'a-new-password');
  await userEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('signs in with a reset code and the email typed on Sign in', async () => {
  await submitResetCode('k7m2-pq9x');

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('says when the code is wrong', async () => {
  await submitResetCode('AAAA-AAAA');

  expect(await screen.findByText(/^That code doesn't work/)).toBeOnTheScreen();
});
