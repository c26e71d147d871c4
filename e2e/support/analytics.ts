import type { Locator, Page } from '@playwright/test';
import { addDays, format, startOfISOWeek } from 'date-fns';

/** Returns the local midnight that is `dayCount` days after this week's Monday. */
export function getDayFromMonday(dayCount: number): Date {
  return addDays(startOfISOWeek(new Date()), dayCount);
}

export function formatDayFromMonday(dayCount: number, pattern = 'yyyy-MM-dd'): string {
  return format(getDayFromMonday(dayCount), pattern);
}

/** Finds a chart by its text alternative, of which `name` can be a part. */
export function getChart(page: Page, name: string | RegExp): Locator {
  return page.getByRole('img', { name });
}
