import type { TestUser } from '../../../dev/api/accounts';
import type { Schemas } from '../../../dev/api/ApiClient';
import { describeContract, getRefusal } from './describeContract';

function importText({ api }: TestUser, text: string, fields: [string, string][] = []) {
  const body = new FormData();
  body.append('file', new Blob([text]), 'books.csv');
  fields.forEach(([name, value]) => body.append(name, value));
  return api.request<Schemas['ImportReport']>('POST', '/books/import', body);
}

describeContract('the catalogue', context => {
  it('counts added, merged and skipped rows', async () => {
    await importText(context.admin, 'Title\nHoles');

    const report = await importText(context.admin, 'Title,Author\nHoles,\n,Ann Lee\nMomo,');

    expect(report).toMatchObject({
      addedCount: 1,
      mergedCount: 1,
      skippedCount: 1,
      rowErrors: [{ rowNumber: 2, lineNumber: 3, code: 'missing_title', value: 'Ann Lee' }],
    });
  });

  it('blocks a preview without a title column', async () => {
    const report = await importText(context.admin, 'Titel\nMomo', [['dryRun', 'true']]);

    expect(report.blockingCode).toBe('title_column_missing');
  });

  it('reads columns as they are mapped', async () => {
    const report = await importText(context.admin, 'Nr,Titel\n1,Krabat', [
      ['mapping', 'ignored'],
      ['mapping', 'title'],
    ]);

    expect(report.sampleBooks).toMatchObject([{ title: 'Krabat' }]);
  });

  it.each([
    ['%PDF-1.7', 'pdf_file'],
    ['', 'empty_file'],
  ])('refuses the content %p as %s', async (text, code) => {
    expect(await getRefusal(importText(context.admin, text))).toMatchObject({ status: 422, code });
  });

  it('exports imported books', async () => {
    await importText(context.admin, 'Title\nWonder');

    const headers = { Authorization: `Bearer ${context.admin.api.token}` };
    const response = await fetch(`${context.apiUrl}/books/export`, { headers });

    expect(await response.text()).toContain('Wonder');
  });
});
