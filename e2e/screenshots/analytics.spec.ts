import path from 'node:path';
import { writeFile } from 'node:fs/promises';
import type { Page, Route } from '@playwright/test';
import { times } from 'lodash';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { formatDayFromMonday, getChart, getDayFromMonday } from '../support/analytics';
import { goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createLargeTimetable } from '../support/largeTimetable';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';
import { captureSharedFile } from '../support/systemDialogs';

const LONG_TERM_WEEK_COUNT = 44;

async function openAnalytics(page: Page): Promise<void> {
  await openMenuItem(page, 'Analytics');
  await expect(getChart(page, 'Scans per week')).toBeVisible();
}

async function saveReport(page: Page, name: string): Promise<void> {
  const { content } = await captureSharedFile(page, () =>
    pressButton(page, 'Share progress report'),
  );
  await writeFile(path.join(__dirname, `../output/screenshots/${name}.pdf`), content);
}

test('analytics of a teacher', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await openAnalytics(page);
  await takeScreenshots(page, 'analytics-teacher');
  await saveReport(page, 'analytics-teacher');

  await page.getByRole('radio', { name: 'This week' }).click();
  await takeScreenshots(page, 'analytics-this-week');

  await page.getByRole('radio', { name: '6 weeks' }).click();
  await page.setViewportSize({ width: 320, height: 844 });
  await goOffline(page);
  await takeScreenshots(page, 'analytics-offline-narrow');
});

test('analytics of an administrator', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await openAnalytics(page);
  await page.getByText('Planning activity').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'analytics-school-progress');
});

test('analytics of a large school in a long term', async ({ apiUrl, openDevice }) => {
  test.slow();
  const { admin } = await createLargeTimetable(apiUrl);
  const [school] = await admin.api.listRecords('schools');
  const termStart = formatDayFromMonday(-7 * (LONG_TERM_WEEK_COUNT - 1));
  await admin.api.saveRecord('schools', { ...school, termStart, updatedAt: undefined });
  const events = times(LONG_TERM_WEEK_COUNT, weeksAgo => {
    const at = getDayFromMonday(-7 * weeksAgo).toISOString();
    const labelCount = 40 + ((weeksAgo * 137) % 420);
    return [
      { type: 'tag_print' as const, at, labelCount },
      ...times(labelCount % 23, () => ({ type: 'scan' as const, at })),
    ];
  });
  await admin.api.saveRecords('events', events.flat());
  const page = await openDevice(admin, { viewport: { width: 320, height: 844 } });
  await openAnalytics(page);
  await page.getByRole('radio', { name: 'This term' }).click();
  await takeScreenshots(page, 'analytics-long-term-narrow');
  await saveReport(page, 'analytics-large-school');

  await page.getByRole('button', { name: /^Show all 45/ }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'analytics-teachers-narrow');
});

test('analytics without content', async ({ librarian, openDevice }) => {
  const page = await openDevice(librarian);
  const summaryRequest = new Promise<Route>(
    resolve => void page.route('**/events/summary?*', resolve),
  );
  await openMenuItem(page, 'Analytics');
  await expect(page.getByText('Nothing to chart yet')).toBeVisible();
  await takeScreenshots(page, 'analytics-empty');

  await librarian.api.saveRecord('books', { title: 'Holes' });
  await expect(page.getByRole('progressbar', { name: /^Loading scans/ })).toBeVisible();
  await takeScreenshots(page, 'analytics-loading');

  await (await summaryRequest).abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await takeScreenshots(page, 'analytics-error');
});
