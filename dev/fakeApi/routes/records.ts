import { sortBy } from 'lodash';
import { z } from 'zod';
import { deleteRecord } from '../deleteRecord';
import { convertToHttpError } from '../errors';
import { getVisibleRecord, isVisible } from '../permissions';
import type { Route, RouteRequest } from '../router';
import { saveRecord } from '../saveRecord';
import { type Resource, RESOURCES } from '../types';

const BATCH_RESOURCES: Resource[] = ['books', 'tags', 'students', 'entries', 'events'];
const DEFAULT_PAGE_SIZE = 100;
const MAX_BATCH_SIZE = 500;

const batchSchema = z.array(z.unknown()).max(MAX_BATCH_SIZE);
const batchItemSchema = z.object({ id: z.string() });

function listRecords(request: RouteRequest, resource: Resource): object {
  const { school, member } = request.authenticateMember();
  const cursor = request.query.get('cursor') ?? '';
  const limit = Number(request.query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const records = school.listRecords(
    resource,
    record => record.id > cursor && isVisible(member, resource, record),
  );
  const items = sortBy(records, 'id').slice(0, limit);
  return { items, nextCursor: records.length > limit ? items.at(-1)?.id : null };
}

function saveBatch(request: RouteRequest, resource: Resource): object {
  const context = request.authenticateMember();
  return batchSchema.parse(request.body).map(item => {
    try {
      const record = saveRecord(context, resource, batchItemSchema.parse(item).id, item);
      return { status: 200, record, error: null };
    } catch (error) {
      const { status, body } = convertToHttpError(error);
      return { status, record: null, error: body };
    }
  });
}

function buildSingleRecordRoutes(resource: Resource): Route[] {
  const path = `/${resource}/:id`;
  return [
    {
      method: 'GET',
      path,
      handle: ({ authenticateMember, id }) => getVisibleRecord(authenticateMember(), resource, id),
    },
    {
      method: 'PUT',
      path,
      handle: ({ authenticateMember, id, body }) =>
        saveRecord(authenticateMember(), resource, id, body),
    },
    {
      method: 'DELETE',
      path,
      handle: ({ authenticateMember, id, query }) =>
        deleteRecord(authenticateMember(), resource, id, query.get('reassignTo')),
    },
  ];
}

export const RECORD_ROUTES: Route[] = [
  ...RESOURCES.flatMap(buildSingleRecordRoutes),
  ...RESOURCES.map((resource): Route => ({
    method: 'GET',
    path: `/${resource}`,
    handle: request => listRecords(request, resource),
  })),
  ...BATCH_RESOURCES.map((resource): Route => ({
    method: 'PUT',
    path: `/${resource}`,
    handle: request => saveBatch(request, resource),
  })),
];
