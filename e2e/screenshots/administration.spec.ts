import type { Page } from '@playwright/test';
import { addMember } from '../../dev/api/accounts';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { goOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openSetting, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

async function captureSetting(page: Page, row: RegExp, name: string): Promise<void> {
  await pressButton(page, row);
  await takeScreenshots(page, name);
  await pressButton(page, 'Back');
}

test('account settings', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await pressButton(page, 'Your settings');
  await captureSetting(page, /^Change name/, 'change-name');
  await captureSetting(page, /^Change password/, 'change-password');
  await captureSetting(page, /^Leave school/, 'leave-school');
  await captureSetting(page, /^Delete my data/, 'delete-data');
});

test('school administration', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await pressButton(page, 'Your settings');
  await takeScreenshots(page, 'settings-administrator');
  await captureSetting(page, /^School details/, 'school-details');
  await captureSetting(page, /^Invite codes/, 'invites-several');

  await pressButton(page, /^Members/);
  await takeScreenshots(page, 'members');
  await pressButton(page, /^Maya Hart/);
  await takeScreenshots(page, 'member');
  await pressButton(page, 'Remove from school');
  await takeScreenshots(page, 'member-removal');
  await pressButton(page, /^Who takes over/);
  await takeScreenshots(page, 'member-reassignment');
});

test('last administrator on a small phone', async ({ admin, openDevice }) => {
  await addMember(admin, {
    role: 'teacher',
    displayName: 'Oluwaseun Featherstonehaugh-Vanderbilt',
  });
  const page = await openDevice(admin, { viewport: { width: 320, height: 640 } });
  await openSetting(page, /^Members/);
  await takeScreenshots(page, 'members-small');
  await pressButton(page, /^Oluwaseun/);
  await pressButton(page, 'Create reset code');
  await page.getByRole('button', { name: 'Share code' }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'reset-code-small');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Delete my data/);
  await takeScreenshots(page, 'delete-data-last-administrator');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Delete the whole school too?')).toBeVisible();
  await takeScreenshots(page, 'delete-school-confirmation');
  await pressButton(page, 'Keep everything');
  await goOffline(page);
  await takeScreenshots(page, 'delete-data-offline');
});

test('without a school', async ({ teacher, openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Forgot your password?');
  await takeScreenshots(page, 'reset-password');
  await pressButton(page, 'Back to sign in');

  await teacher.api.request('DELETE', `/members/${teacher.userId}`);
  await signIn(page, teacher);
  await pressButton(page, 'Delete my data');
  await takeScreenshots(page, 'delete-data-without-school');
});
