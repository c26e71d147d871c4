import { randomUUID } from 'node:crypto';
import { addMember, type TestUser } from '../../../dev/api/accounts';
import type { Schemas } from '../../../dev/api/ApiClient';
import { type MediaFields, uploadMedia } from '../../../dev/api/media';
import { describeContract, getRefusal } from './describeContract';

const PDF_TEXT = '%PDF-1.7';

function uploadPdf({ api }: TestUser, fields: Partial<MediaFields> = {}) {
  const content = new Blob([PDF_TEXT], { type: 'application/pdf' });
  return uploadMedia(api, content, { kind: 'label_sheet', fileName: 'Labels.pdf', ...fields });
}

describeContract('media', context => {
  it('serves an upload at its url', async () => {
    const { url } = await uploadPdf(context.admin);

    const headers = { Authorization: `Bearer ${context.admin.api.token}` };
    const response = await fetch(context.apiUrl + url, { headers });

    expect(await response.text()).toBe(PDF_TEXT);
  });

  it('answers a repeated upload with the first record', async () => {
    const id = randomUUID();
    const record = await uploadPdf(context.admin, { id });

    expect(await uploadPdf(context.admin, { id })).toEqual(record);
  });

  it('lists a colleague’s label sheets first, but not their plan exports', async () => {
    const teacher = await addMember(context.admin, { displayName: 'Maya', role: 'teacher' });
    const sheet = await uploadPdf(teacher);
    await uploadPdf(teacher, { kind: 'plan_export' });

    const page = await context.admin.api.request<Schemas['MediaPage']>('GET', '/media');

    expect(page.items[0]).toEqual(sheet);
  });
});

describeContract('the ISBN lookup', context => {
  it('returns the title and author of a known book', async () => {
    expect(await context.admin.api.request('GET', '/isbn/9780142501122')).toEqual({
      title: 'Room on the Broom',
      author: 'Julia Donaldson',
    });
  });

  it('does not find an unknown book', async () => {
    const refusal = await getRefusal(context.admin.api.request('GET', '/isbn/9781234567897'));

    expect(refusal).toMatchObject({ status: 404, code: 'not_found' });
  });
});
