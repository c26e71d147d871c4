import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { addMember, createSchool, signUpUser, type TestUser } from '../../dev/api/accounts';
import { getTestUrl } from '../../dev/stack/testUrls';
import { setCameraPermission } from './camera';
import { collectConsoleErrors } from './consoleErrors';
import { launchApp, type Login, signIn } from './device';

interface Fixtures {
  apiUrl: string;
  /** The administrator of a new, empty school that only this test uses. */
  admin: TestUser;
  /** A teacher in the school of `admin`. */
  teacher: TestUser;
  /** A librarian in the school of `admin`. */
  librarian: TestUser;
  /**
   * Opens the app on a new device that has camera permission, signed in if `login` is given.
   * Pass one of `TEST_LOGINS` for the seeded school, which tests share and must not change.
   * A console error on any device fails the test.
   */
  openDevice(login?: Login, options?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: async ({}, provide) => provide(getTestUrl('TEST_API_URL')),

  admin: async ({ apiUrl }, provide) => {
    const admin = await signUpUser(apiUrl, { displayName: 'Helen Brooks' });
    await createSchool(admin);
    await provide(admin);
  },

  teacher: async ({ admin }, provide) =>
    provide(await addMember(admin, { role: 'teacher', displayName: 'Maya Hart' })),

  librarian: async ({ admin }, provide) =>
    provide(await addMember(admin, { role: 'librarian', displayName: 'Grace Lin' })),

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (login, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      const page = await context.newPage();
      await launchApp(page);
      await setCameraPermission(page, 'granted');
      if (login) {
        await signIn(page, login);
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export { expect };
