import { z } from 'zod';

/** A required name that differs from `takenNames`, ignoring case. */
export function createNameSchema(noun: string, takenNames: readonly string[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, `Give the ${noun} a name.`)
    .refine(
      name => !takenNames.some(takenName => takenName.toLowerCase() === name.toLowerCase()),
      `Your school already has this ${noun}.`,
    );
}
