import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

it('removes an open confirmation when the session ends', async () => {
  const { api, synchronize } = await renderApp({ route: ['Settings'] });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  api.database.revokeSessions(() => true);
  await synchronize();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});
