import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildInvite, buildMember } from '../../../test/recordBuilders';
import { renderApp } from '../../../test/renderApp';
import { localValueSet } from '../../store/localValuesSlice';
import { createRecord, createRecords } from '../../store/records/recordActions';
import { UNSAVED_PLANS_KEY } from '../../store/selectors/unsentWork';

describe('Settings', () => {
  it('offers invite codes only to administrators', async () => {
    await renderApp({ role: 'teacher', route: ['Settings'] });

    expect(screen.queryByText('Invite codes')).not.toBeOnTheScreen();
  });

  it('remembers the appearance', async () => {
    const app = await renderApp({ route: ['Settings'] });
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    await app.restart();
    app.navigate('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('counts unsent and failed changes before signing out', async () => {
    const app = await renderApp({ route: ['Settings'] });
    app.getStore().dispatch(createRecord('books', { title: '' }));
    await app.synchronize();
    await app.setOffline(true);
    app.getStore().dispatch(createRecords('books', [{ title: 'Holes' }, { title: 'Wonder' }]));

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(
      await screen.findByText(/2 changes haven't been sent\. 1 change needs your attention\./),
    ).toBeOnTheScreen();
  });

  it('warns of an unsaved plan before signing out', async () => {
    const app = await renderApp({ route: ['Settings'] });
    const value = { new: { changes: { title: 'Fractions' } } };
    app.getStore().dispatch(localValueSet({ key: UNSAVED_PLANS_KEY, value }));

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText(/^1 plan has unsaved changes\./)).toBeOnTheScreen();
  });
});

describe('Invite codes', () => {
  const invite = buildInvite({ code: 'K7M2PQ9X' });

  it('creates a code for the chosen role', async () => {
    const { school } = await renderApp({ route: ['Invites'] });
    await userEvent.press(screen.getByRole('radio', { name: 'Librarian' }));

    await userEvent.press(screen.getByRole('button', { name: 'Create invite code' }));

    expect(await screen.findByText(/^Librarian · Until/)).toBeOnTheScreen();
    expect(school.listRecords('invites')).toMatchObject([{ role: 'librarian' }]);
  });

  it('creates several codes and shares them in one message', async () => {
    const { platform } = await renderApp({ route: ['Invites'] });
    await userEvent.paste(screen.getByLabelText('Number of codes'), '3');

    await userEvent.press(screen.getByRole('button', { name: 'Create 3 invite codes' }));
    await screen.findByText('3 invite codes created');
    await userEvent.press(screen.getByRole('button', { name: 'Share open codes' }));

    expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/:(\n\w{4}-\w{4} \(teacher, .+\)){3}$/),
    );
  });

  it('cannot create a code offline', async () => {
    const app = await renderApp({ route: ['Invites'] });

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Create invite code' })).toBeDisabled();
  });

  it('shares a code with the name of the school', async () => {
    const { platform } = await renderApp({ records: { invites: [invite] }, route: ['Invites'] });

    await userEvent.press(screen.getByRole('button', { name: 'Share K7M2-PQ9X' }));

    expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Riverside Primary.*K7M2-PQ9X/s),
    );
  });

  it('does not offer to share a used or an expired code', async () => {
    const member = buildMember({ displayName: 'Daniel Osei' });
    const invites = [
      buildInvite({ usedBy: member.id }),
      buildInvite({ expiresAt: '2020-01-01T00:00:00Z' }),
    ];

    await renderApp({ records: { members: [member], invites }, route: ['Invites'] });

    expect(screen.getByText('Teacher · Daniel Osei')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Share/ })).not.toBeOnTheScreen();
  });

  it('revokes a code after a confirmation', async () => {
    const { school } = await renderApp({ records: { invites: [invite] }, route: ['Invites'] });
    await userEvent.press(screen.getByRole('button', { name: 'Revoke K7M2-PQ9X' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Revoke' }));

    await waitFor(() => expect(school.listRecords('invites')).toEqual([]));
  });
});
