import { z } from 'zod';

export const SAMPLE_LABEL = 'Development sample: written by a script, not by a model.';

/** The JSON that the server sends as the user message. */
export const lessonSchema = z.object({
  subject: z.string(),
  gradeLevel: z.string(),
  topic: z.string(),
  durationMin: z.int(),
  teacherNotes: z.string(),
  libraryBooks: z.array(z.object({ number: z.int(), title: z.string() })),
});
export type Lesson = z.infer<typeof lessonSchema>;

interface SamplePlan {
  title: string;
  objectives: string[];
  activities: { name: string; minutes: number; description: string }[];
  assessment: string[];
  bookNumbers: number[];
}

export function buildSamplePlan(lesson: Lesson): SamplePlan {
  const topic = lesson.topic || `Key ideas in ${lesson.subject}`;
  const [book] = lesson.libraryBooks;
  const openingMin = Math.max(1, Math.round(lesson.durationMin / 9));
  return {
    title: topic,
    objectives: [
      `Explain the main idea of “${topic}” in their own words.`,
      `Use ${lesson.subject} vocabulary to describe an example.`,
      SAMPLE_LABEL,
    ],
    activities: [
      {
        name: 'Warm-up',
        minutes: openingMin,
        description: `Write “${topic}” on the board. Pairs share what they know and one question.`,
      },
      {
        name: 'Show and explain',
        minutes: openingMin * 2,
        description: book
          ? `Read a passage of ${book.title} aloud, then work through an example together.`
          : 'Work through an example on the board, thinking aloud at each step.',
      },
      {
        name: 'Group task',
        minutes: lesson.durationMin - openingMin * 4,
        description: 'Groups of three make a poster with an example, a picture and a sentence.',
      },
      {
        name: 'Review',
        minutes: openingMin,
        description: 'Return to the opening questions and answer them as a class.',
      },
    ],
    assessment: [
      'Exit ticket: one thing I learned and one thing I still wonder.',
      'Support: give sentence starters. Stretch: ask for a second, different example.',
    ],
    bookNumbers: book ? [book.number] : [],
  };
}
