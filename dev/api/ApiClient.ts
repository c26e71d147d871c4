import { randomUUID } from 'node:crypto';
import { chunk } from 'lodash';
import type { components } from '../../src/services/generated/api';

export type Schemas = components['schemas'];

interface ResourceTypes {
  books: { edit: Schemas['BookEdit']; record: Schemas['BookRecord'] };
  classes: { edit: Schemas['ClassEdit']; record: Schemas['ClassRecord'] };
  entries: { edit: Schemas['EntryEdit']; record: Schemas['EntryRecord'] };
  events: { edit: Schemas['EventEdit']; record: Schemas['EventRecord'] };
  invites: { edit: Schemas['InviteEdit']; record: Schemas['InviteRecord'] };
  members: { edit: Schemas['MemberEdit']; record: Schemas['MemberRecord'] };
  plans: { edit: Schemas['PlanEdit']; record: Schemas['PlanRecord'] };
  schools: { edit: Schemas['SchoolEdit']; record: Schemas['SchoolRecord'] };
  slots: { edit: Schemas['SlotEdit']; record: Schemas['SlotRecord'] };
  students: { edit: Schemas['StudentEdit']; record: Schemas['StudentRecord'] };
  subjects: { edit: Schemas['SubjectEdit']; record: Schemas['SubjectRecord'] };
  tags: { edit: Schemas['TagEdit']; record: Schemas['TagRecord'] };
}

type Resource = keyof ResourceTypes;
type BatchResource = 'books' | 'entries' | 'events' | 'students' | 'tags';
type EditOf<R extends Resource> = ResourceTypes[R]['edit'];
type RecordOf<R extends Resource> = ResourceTypes[R]['record'];

const MAX_BATCH_SIZE = 500;

export class ApiResponseError extends Error {
  readonly status: number;
  readonly body: string;

  constructor(description: string, status: number, body: string) {
    super(`${description} returned status ${status}: ${body}`);
    this.status = status;
    this.body = body;
  }
}

/** Calls the public API from Node, for the seed and for tests. Any refusal throws. */
export class ApiClient {
  readonly apiUrl: string;
  readonly token: string | undefined;

  constructor(apiUrl: string, token?: string) {
    this.apiUrl = apiUrl;
    this.token = token;
  }

  async request<T>(method: string, path: string, body?: unknown): Promise<T> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(!(body instanceof FormData) && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new ApiResponseError(`${method} ${path}`, response.status, text);
    }
    return JSON.parse(text || 'null');
  }

  /** Updates the record `edit.id`, or creates one under a new id. */
  saveRecord<R extends Resource>(resource: R, edit: EditOf<R>): Promise<RecordOf<R>> {
    return this.request('PUT', `/${resource}/${edit.id ?? randomUUID()}`, edit);
  }

  async saveRecords<R extends BatchResource>(
    resource: R,
    edits: EditOf<R>[],
  ): Promise<RecordOf<R>[]> {
    const records: RecordOf<R>[] = [];
    for (const batch of chunk(edits, MAX_BATCH_SIZE)) {
      const results = await this.request<
        { status: number; record: RecordOf<R> | null; error: unknown }[]
      >(
        'PUT',
        `/${resource}`,
        batch.map(edit => ({ ...edit, id: edit.id ?? randomUUID() })),
      );
      for (const { status, record, error } of results) {
        if (!record) {
          const description = `PUT /${resource} at index ${records.length}`;
          throw new ApiResponseError(description, status, JSON.stringify(error));
        }
        records.push(record);
      }
    }
    return records;
  }

  getRecord<R extends Resource>(resource: R, id: string): Promise<RecordOf<R>> {
    return this.request('GET', `/${resource}/${id}`);
  }

  async listRecords<R extends Resource>(resource: R, cursor?: string): Promise<RecordOf<R>[]> {
    const query = new URLSearchParams({ limit: String(MAX_BATCH_SIZE), ...(cursor && { cursor }) });
    const { items, nextCursor } = await this.request<{
      items: RecordOf<R>[];
      nextCursor: string | null;
    }>('GET', `/${resource}?${query}`);
    return nextCursor ? [...items, ...(await this.listRecords(resource, nextCursor))] : items;
  }
}
