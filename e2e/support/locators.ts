import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}
