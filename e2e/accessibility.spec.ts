import AxeBuilder from '@axe-core/playwright';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { MENU_ITEMS } from '../src/navigation/menuItems';
import { expect, test } from './support/fixtures';
import { openMenuItem } from './support/navigation';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const { label } of MENU_ITEMS) {
  test(`${label} has no WCAG A or AA violation`, async ({ openDevice }) => {
    // Without motion, axe cannot catch text halfway through fading in.
    const page = await openDevice(TEST_LOGINS.admin, { reducedMotion: 'reduce' });
    await openMenuItem(page, label);
    await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();

    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  });
}
