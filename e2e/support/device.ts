import { type CDPSession, expect, type Page, type Route } from '@playwright/test';
import { FRAMELESS_PARAMETER, PDF_ENDPOINT_PATH } from '../../dev/preview/protocol';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getTestUrl } from '../../dev/stack/testUrls';

/** The status bar and home indicator of a 390 × 844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface Login {
  email: string;
  password?: string;
}

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sends the request from Node, which the context's offline mode does not affect. */
async function forwardRequest(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

export async function launchApp(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  await session.send('Network.enable');
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  // Chromium treats a forwarded page as public, and would block its requests to the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`**${PDF_ENDPOINT_PATH}`, forwardRequest);
  await page.goto(`${getTestUrl('TEST_PREVIEW_URL')}/?${FRAMELESS_PARAMETER}`);
}

export async function signIn(
  page: Page,
  { email, password = TEST_PASSWORD }: Login,
): Promise<void> {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}

async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  // After a reload, Chromium takes `navigator.onLine` from the session that was attached last.
  await sessionsByPage.get(page)?.send('Network.overrideNetworkState', {
    offline: isOffline,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

/** Cuts the device off from the API. The app itself still loads, so `page.reload()` restarts it. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getTestUrl('TEST_PREVIEW_URL')}/**`, forwardRequest);
  await setOffline(page, true);
}

export async function goOnline(page: Page): Promise<void> {
  await setOffline(page, false);
}
