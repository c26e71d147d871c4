import { z } from 'zod';
import { parseIsbn } from '../../src/domain/isbn';
import type { Resource } from './types';

const id = z.string().min(1);
const optionalId = id.nullable().default(null);
const text = z.string().trim().default('');
const requiredText = z.string().trim().min(1).max(500);
const optionalText = z
  .string()
  .trim()
  .nullish()
  .transform(value => value || null);
const isbn = optionalText
  .transform(value => value && parseIsbn(value).isbn)
  .pipe(z.string().nullable());
const timestamp = z.iso.datetime({ offset: true });
const timeOfDay = z.iso.time({ precision: -1 });
const weekDay = z.int().min(1).max(7);

export const copyCountSchema = z.int().min(1).max(9999);

export const editEnvelopeSchema = z.object({
  id: id.nullish(),
  schoolId: id.nullish(),
  updatedAt: timestamp.nullish(),
  changedFields: z.array(z.string()).nullish(),
});

/** The fields that a client may write, with the server's defaults. */
export const EDIT_SCHEMAS = {
  schools: z.object({
    name: requiredText,
    termStart: z.iso.date(),
    weekDays: z.array(weekDay).min(1),
    timeZone: z.string().default('UTC'),
  }),
  members: z.object({ role: z.enum(['admin', 'teacher', 'librarian']), displayName: requiredText }),
  invites: z.object({ role: z.enum(['teacher', 'librarian']) }),
  classes: z.object({ name: requiredText, gradeLevel: text, teacherIds: z.array(id).default([]) }),
  subjects: z.object({ name: requiredText, colour: z.string().regex(/^#[0-9a-f]{6}$/i) }),
  students: z.object({ classId: id, name: requiredText }),
  books: z.object({
    title: requiredText,
    author: optionalText,
    isbn,
    classId: optionalId,
    subjectId: optionalId,
    gradeLevel: optionalText,
    copies: copyCountSchema.default(1),
    notes: text,
    isLookupPending: z.boolean().default(false),
    coverMediaId: optionalId,
  }),
  tags: z.object({
    templateId: id,
    targetType: z.enum(['book', 'folder', 'file', 'page']),
    targetId: optionalId,
    targetLabel: requiredText,
    studentName: optionalText,
    classId: optionalId,
    schoolName: text,
    codeType: z.enum(['none', 'qr', 'barcode']),
    codeValue: z.string().regex(/^(97[89]\d{10}|T-[0-9a-f]{8})$/),
    copies: z.int().min(1).max(200).default(1),
    state: z.enum(['draft', 'printed', 'archived']).default('draft'),
    printedAt: timestamp.nullable().default(null),
  }),
  plans: z.object({
    title: requiredText,
    classId: id,
    subjectId: id,
    slotId: optionalId,
    date: z.iso.date(),
    durationMin: z.int().min(5).max(240),
    objectives: text,
    activities: text,
    assessment: text,
    bookIds: z.array(id).default([]),
    aiGenerated: z.boolean().default(false),
    aiNotice: z.enum(['unparseable', 'truncated']).nullable().default(null),
    state: z.enum(['draft', 'ready', 'taught']).default('draft'),
  }),
  slots: z.object({
    day: weekDay,
    start: timeOfDay,
    end: timeOfDay,
    kind: z.enum(['period', 'break']),
  }),
  entries: z.object({ slotId: id, classId: id, subjectId: id, teacherId: id, room: optionalText }),
  events: z.object({
    type: z.enum(['scan', 'tag_print', 'plan_create', 'plan_export', 'ai_generate']),
    at: timestamp,
    labelCount: z.int().min(1).max(500).nullable().default(null),
  }),
} satisfies Record<Resource, z.ZodObject>;
