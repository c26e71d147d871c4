import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { CAMERA_CONTROL_CLASS } from '../../dev/preview/protocol';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
/** A shimmer or spinner never settles. */
const MAX_CAPTURE_COUNT = 8;
const STYLE = `.${CAMERA_CONTROL_CLASS} { display: none; }`;

/** Captures until two pictures agree, because Playwright cannot finish JavaScript animations. */
async function captureSettledScreen(page: Page): Promise<Buffer> {
  let picture = await page.screenshot({ style: STYLE });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousPicture = picture;
    picture = await page.screenshot({ style: STYLE });
    if (picture.equals(previousPicture)) {
      break;
    }
  }
  return picture;
}

/** Writes `<name>-light.png` and `<name>-dark.png`, and leaves the device in the light theme. */
export async function takeScreenshots(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const picture = await captureSettledScreen(page);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`), picture);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
