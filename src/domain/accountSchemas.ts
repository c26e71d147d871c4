import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './invites';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Loose on purpose: the server has the full rules, which allow addresses in any script.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .regex(EMAIL_PATTERN, "That doesn't look like an email address.");

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const profileSchema = z.object({ displayName: nameSchema.min(1, 'Enter your name.') });

export const signUpSchema = profileSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema.min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, `A reset code has ${INVITE_CODE_LENGTH} letters and digits.`),
  newPassword: newPasswordSchema,
});

export const newSchoolSchema = z.object({
  name: nameSchema.min(1, "Enter your school's name."),
  termStart: z.iso.date('Choose the first day of term.'),
  weekDays: z.array(z.number()).min(1, 'Choose at least one day.'),
});

export const joinSchoolSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`),
});
