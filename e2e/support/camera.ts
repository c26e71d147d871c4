import type { Page } from '@playwright/test';
import {
  CAMERA_CONTROL_CLASS,
  CAMERA_PERMISSION_KEY,
  CODE_DETECTED_EVENT,
} from '../../dev/preview/protocol';
import type { CameraPermission } from '../../src/platform/Camera';

export async function setCameraPermission(page: Page, permission: CameraPermission): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: CAMERA_PERMISSION_KEY,
    value: permission,
  });
}

/** Waits until the scanner is active, then holds `code` in view for one scan. */
export async function scanCode(page: Page, code: string): Promise<void> {
  await page.locator(`.${CAMERA_CONTROL_CLASS}`).waitFor();
  await page.evaluate(
    ({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })),
    {
      type: CODE_DETECTED_EVENT,
      detail: code,
    },
  );
}
