import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';

function buildChoiceSchema(message: string): z.ZodType<string, string | null> {
  return z.string().nullable().pipe(z.string(message));
}

/** Who teaches what, and where: an entry without its slot. */
export const assignmentSchema = z.object({
  classId: buildChoiceSchema('Choose a class.'),
  subjectId: buildChoiceSchema('Choose a subject.'),
  teacherId: buildChoiceSchema('Choose a teacher.'),
  room: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .transform(room => room || null),
});

export type AssignmentInput = z.input<typeof assignmentSchema>;
export type Assignment = z.output<typeof assignmentSchema>;
