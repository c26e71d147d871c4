import type { Page } from '@playwright/test';

export async function openMenuItem(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: label, exact: true }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openSetting(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Your settings');
  await pressButton(page, name);
}

/** Opens the picker of the field `label` and chooses the option whose name starts with `option`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
  await sheet.waitFor({ state: 'hidden' });
}
