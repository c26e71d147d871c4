import { z } from 'zod';

const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .regex(z.regexes.unicodeEmail, "That doesn't look like an email address.")
  .regex(/@.+\..+/, "That doesn't look like an email address.");

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
