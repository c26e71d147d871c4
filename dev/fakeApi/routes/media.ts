import { z } from 'zod';
import { HttpError } from '../errors';
import type { MemberContext } from '../FakeDatabase';
import type { FakeMediaFile } from '../FakeSchool';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

const SHARED_KINDS = ['cover', 'label_sheet'];

const uploadSchema = z.object({
  file: z.instanceof(Blob),
  id: z.uuid(),
  kind: z.enum(['cover', 'label_sheet', 'plan_export', 'timetable', 'progress_report', 'document']),
  fileName: z.string(),
  isLandscape: z.stringbool().default(false),
});

function listVisibleFiles({ school, member }: MemberContext): FakeMediaFile[] {
  return [...school.mediaFiles.values()].filter(
    ({ record }) => SHARED_KINDS.includes(record.kind) || record.ownerId === member.id,
  );
}

/** Trusts the declared type, so that a test's PDF can hold the HTML that it was made from. */
function uploadMedia(request: RouteRequest): Schemas['MediaRecord'] {
  const { school, member } = request.authenticateMember();
  const fields = Object.fromEntries(z.instanceof(FormData).parse(request.body));
  const { file, ...description } = uploadSchema.parse(fields);
  const record = school.mediaFiles.get(description.id)?.record ?? {
    ...description,
    mimeType: file.type,
    sizeBytes: file.size,
    ownerId: member.id,
    createdAt: new Date().toISOString(),
    url: `/media/${description.id}`,
  };
  school.mediaFiles.set(record.id, { record, content: file });
  return record;
}

function listMedia(request: RouteRequest): Schemas['MediaPage'] {
  const records = listVisibleFiles(request.authenticateMember()).map(({ record }) => record);
  return { items: records.filter(({ kind }) => kind !== 'cover').reverse(), nextCursor: null };
}

function downloadMedia(request: RouteRequest): Response {
  const files = listVisibleFiles(request.authenticateMember());
  const file = files.find(({ record }) => record.id === request.id);
  if (!file) {
    throw new HttpError(404, 'not_found');
  }
  return new Response(file.content);
}

export const MEDIA_ROUTES: Route[] = [
  { method: 'POST', path: '/media', handle: uploadMedia },
  { method: 'GET', path: '/media', handle: listMedia },
  { method: 'GET', path: '/media/:id', handle: downloadMedia },
];
