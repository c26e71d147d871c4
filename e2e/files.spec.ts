import { goOffline } from './support/device';
import { openRecentFiles, uploadPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { capturePrintedPdf, captureSharedFile } from './support/systemDialogs';

test('a file from another device prints, and then opens offline after a restart', async ({
  teacher,
  openDevice,
}) => {
  const content = await uploadPdf(teacher, { kind: 'plan_export', fileName: 'Week 2.pdf' });
  const page = await openDevice(teacher);
  const file = page.getByRole('button', { name: /^Week 2\.pdf/ });
  await openRecentFiles(page);
  await file.click();
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  expect(String((await capturePrintedPdf(page)).content)).toBe(content);

  await goOffline(page);
  await page.reload();
  await openRecentFiles(page);
  await file.click();
  const shared = await captureSharedFile(page, () =>
    page.getByRole('button', { name: 'Share', exact: true }).click(),
  );

  expect([shared.name, String(shared.content)]).toEqual(['Week 2.pdf', content]);
});
