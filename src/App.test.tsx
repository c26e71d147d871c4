import { screen, userEvent } from '@testing-library/react-native';
import { buildBook } from '../test/recordBuilders';
import { renderApp } from '../test/renderApp';
import { createRecord } from './store/records/recordActions';

describe('starting', () => {
  it('opens Home and hides the splash screen', async () => {
    const { platform } = await renderApp();

    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
    expect(platform.appLifecycle.isSplashScreenVisible).toBe(false);
  });

  it('opens Home from the stored data without a network', async () => {
    const app = await renderApp();
    await app.setOffline(true);

    await app.restart();

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });

  it('shows nothing of the school when signed out', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.queryByRole('button', { name: 'Open menu' })).not.toBeOnTheScreen();
  });
});

describe('the side menu', () => {
  it("shows the member's role and school", async () => {
    await renderApp({ role: 'librarian', school: { name: 'Hillview' } });

    await userEvent.press(screen.getByRole('button', { name: 'Open menu' }));

    expect(screen.getByText(/Librarian.*Hillview/)).toBeOnTheScreen();
  });

  it('opens the chosen screen and closes', async () => {
    const app = await renderApp();
    await userEvent.press(screen.getByRole('button', { name: 'Open menu' }));

    await userEvent.press(screen.getByLabelText('Library'));

    expect(app.getCurrentRoute()?.name).toBe('Library');
    expect(screen.queryByRole('button', { name: 'Close menu' })).not.toBeOnTheScreen();
  });
});

describe('the header', () => {
  it('goes back from a detail screen', async () => {
    const book = buildBook();
    const app = await renderApp({
      records: { books: [book] },
      route: ['BookDetail', { bookId: book.id }],
    });

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('the offline banner', () => {
  it('counts the waiting changes', async () => {
    const app = await renderApp();
    await app.setOffline(true);

    app.getStore().dispatch(createRecord('books', { title: 'Holes' }));

    expect(await screen.findByText("You're offline. 1 change will sync later.")).toBeOnTheScreen();
  });

  it('opens the sync screen', async () => {
    const app = await renderApp();
    await app.setOffline(true);

    await userEvent.press(screen.getByRole('button', { name: /You're offline/ }));

    expect(app.getCurrentRoute()?.name).toBe('SyncStatus');
  });

  it('disappears on reconnection', async () => {
    const app = await renderApp();
    await app.setOffline(true);

    await app.setOffline(false);

    expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
  });
});
