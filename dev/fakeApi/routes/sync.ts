import { sortBy } from 'lodash';
import { PULLED_RESOURCES } from '../../../src/store/records/table';
import type { PulledResourceName } from '../../../src/types/records';
import { HttpError } from '../errors';
import type { MemberContext } from '../FakeDatabase';
import { isVisible } from '../permissions';
import type { Route, RouteRequest } from '../router';
import type { RecordOf, Schemas } from '../types';

const DEFAULT_PAGE_SIZE = 1000;

function buildCursor({ school, member }: MemberContext, revision: number): string {
  return [school.id, member.role, school.syncEpoch, revision].join('.');
}

function parseCursor(context: MemberContext, cursor: string): number {
  const revision = Number(cursor.split('.').at(-1));
  if (cursor !== buildCursor(context, revision)) {
    throw new HttpError(410, 'cursor_expired');
  }
  return revision;
}

function findPageEnd({ school }: MemberContext, after: number, limit: number): number {
  const revisions = [
    ...PULLED_RESOURCES.flatMap(resource => school.listRecords(resource)),
    ...school.listTombstones(),
  ]
    .map(({ revision }) => revision)
    .filter(revision => revision > after);
  return sortBy(revisions)[limit - 1] ?? school.revision;
}

function pullChanges(request: RouteRequest): Schemas['FeedPage'] {
  const context = request.authenticateMember();
  const { school, member } = context;
  const cursor = request.query.get('cursor');
  const after = cursor ? parseCursor(context, cursor) : 0;
  const until = findPageEnd(
    context,
    after,
    Number(request.query.get('limit') ?? DEFAULT_PAGE_SIZE),
  );
  const isInPage = ({ revision }: { revision: number }): boolean =>
    revision > after && revision <= until;

  function listChanges<R extends PulledResourceName>(resource: R): RecordOf<R>[] {
    return school.listRecords(
      resource,
      item => isInPage(item) && isVisible(member, resource, item),
    );
  }

  function listDeletedIds(resource: PulledResourceName): string[] {
    const tombstones = school.listTombstones().filter(item => item.resource === resource);
    // An entry that moves to another teacher arrives as a deletion.
    const hiddenEntries =
      resource === 'entries'
        ? school.listRecords(resource, entry => !isVisible(member, resource, entry))
        : [];
    return after === 0
      ? []
      : [...tombstones, ...hiddenEntries].filter(isInPage).map(({ id }) => id);
  }

  return {
    changes: {
      schools: listChanges('schools'),
      members: listChanges('members'),
      invites: listChanges('invites'),
      classes: listChanges('classes'),
      subjects: listChanges('subjects'),
      students: listChanges('students'),
      books: listChanges('books'),
      tags: listChanges('tags'),
      plans: listChanges('plans'),
      slots: listChanges('slots'),
      entries: listChanges('entries'),
    },
    deletedIds: Object.fromEntries(PULLED_RESOURCES.map(name => [name, listDeletedIds(name)])),
    cursor: buildCursor(context, until),
    revision: until,
    latestRevision: school.revision,
    hasMore: until < school.revision,
    serverTime: new Date().toISOString(),
  };
}

export const SYNC_ROUTES: Route[] = [{ method: 'GET', path: '/sync', handle: pullChanges }];
