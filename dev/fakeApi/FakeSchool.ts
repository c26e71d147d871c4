import { randomUUID } from 'node:crypto';
import type { RecordOf, Resource, Schemas } from './types';

type Tables = { [R in Resource]: Map<string, RecordOf<R>> };
type Predicate<R extends Resource> = (record: RecordOf<R>) => boolean;

export interface FakeMediaFile {
  record: Schemas['MediaRecord'];
  content: Blob;
}

interface Tombstone {
  resource: Resource;
  id: string;
  revision: number;
}

/** One school's records. Writes here skip all rules, so tests can arrange any state. */
export class FakeSchool {
  readonly id: string;
  revision = 0;
  /** Assigning a new value expires every cursor, as restoring a backup does. */
  syncEpoch: string = randomUUID();
  readonly appliedMutationIds = new Set<string>();
  readonly mediaFiles = new Map<string, FakeMediaFile>();
  private readonly onChange: () => void;
  private readonly tombstones = new Map<string, Tombstone>();
  private readonly tables: Tables = {
    schools: new Map(),
    members: new Map(),
    invites: new Map(),
    classes: new Map(),
    subjects: new Map(),
    students: new Map(),
    books: new Map(),
    tags: new Map(),
    plans: new Map(),
    slots: new Map(),
    entries: new Map(),
    events: new Map(),
  };

  constructor(id: string, onChange: () => void) {
    this.id = id;
    this.onChange = onChange;
  }

  findRecord<R extends Resource>(resource: R, id: string): RecordOf<R> | undefined {
    return this.tables[resource].get(id);
  }

  listRecords<R extends Resource>(resource: R, matches: Predicate<R> = () => true): RecordOf<R>[] {
    return [...this.tables[resource].values()].filter(matches);
  }

  /** Stores `record` in this school under the next revision. */
  putRecord<R extends Resource>(resource: R, record: RecordOf<R>): RecordOf<R> {
    const stored = { ...record, schoolId: this.id, revision: this.allocateRevision() };
    this.tables[resource].set(record.id, stored);
    this.tombstones.delete(`${resource}/${record.id}`);
    return stored;
  }

  putRecords<R extends Resource>(resource: R, records: RecordOf<R>[]): RecordOf<R>[] {
    return records.map(record => this.putRecord(resource, record));
  }

  updateRecords<R extends Resource>(
    resource: R,
    matches: Predicate<R>,
    buildChanges: (record: RecordOf<R>) => Partial<RecordOf<R>>,
  ): void {
    for (const record of this.listRecords(resource, matches)) {
      this.putRecord(resource, { ...record, ...buildChanges(record) });
    }
  }

  deleteRecord(resource: Resource, id: string): void {
    this.tables[resource].delete(id);
    this.tombstones.set(`${resource}/${id}`, { resource, id, revision: this.allocateRevision() });
  }

  deleteRecords<R extends Resource>(resource: R, matches: Predicate<R>): void {
    for (const { id } of this.listRecords(resource, matches)) {
      this.deleteRecord(resource, id);
    }
  }

  isDeleted(resource: Resource, id: string): boolean {
    return this.tombstones.has(`${resource}/${id}`);
  }

  listTombstones(): Tombstone[] {
    return [...this.tombstones.values()];
  }

  private allocateRevision(): number {
    this.revision += 1;
    this.onChange();
    return this.revision;
  }
}
