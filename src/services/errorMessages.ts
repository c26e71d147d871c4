import { ApiError } from './ApiError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "We can't reach Classmark. Check your connection and try again.",
  service_unavailable: 'Classmark is busy just now. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  too_large: 'That is too large to send.',
  validation_failed: "Some of these details can't be saved as they are.",
  forbidden: "Your role doesn't allow this. Ask an administrator.",
  not_found: 'That no longer exists.',

  session_expired: 'Please sign in again.',
  invalid_credentials: "That email and password don't match.",
  email_taken: 'That email already has an account. Sign in instead.',
  invite_not_found: "We don't know that code. Check it with your administrator.",
  invite_used: 'That code has already been used. Ask for a new one.',
  invite_expired: 'That code has expired. Ask for a new one.',
  wrong_password: "That isn't your current password.",
  invalid_reset_code: "That code doesn't work for this email. Check both, or ask for a new code.",
  last_admin: 'A school needs at least one administrator.',

  superseded: 'Someone changed this after you did, so their version was kept.',
  record_deleted: 'This was deleted on another device.',
  invalid_reference: 'This uses something that has since been deleted.',
  in_use: 'Books, plans or lessons still use this.',
  duplicate_isbn: 'A book with this ISBN is already in the library.',
  copies_out_of_range: 'A book can have 1 to 9,999 copies.',
  invalid_state_change: 'Its status was changed on another device.',
  teacher_clash: 'That teacher already has a lesson in this period.',
  class_clash: 'That class already has a lesson in this period.',
  slot_overlap: 'Those times overlap another period or break.',
  slot_is_break: 'That period has become a break.',
  too_many_slots: 'A day holds at most 14 periods and breaks.',
  entries_exist: 'That period still has lessons.',

  storage_not_configured: "Your school's Classmark isn't set up to store files.",
  storage_unavailable: "Files can't be stored just now.",
  unsupported_media_type: "This kind of file can't be uploaded.",
  file_missing: 'This file is no longer on this device.',

  quota_exceeded: "You've used all of today's AI drafts.",
  model_not_configured: "AI drafting isn't set up for your school. Ask whoever runs Classmark.",
  model_refused: "The AI wouldn't write this lesson. Reword the topic or notes and try again.",
  model_timeout: "The AI took too long. Try again: this didn't use one of your drafts.",
  model_failed: "The AI isn't answering. Try again later: this didn't use one of your drafts.",
  worker_unavailable: "AI drafting is paused. Try again later: this didn't use one of your drafts.",
};

/** Words an API error code for the app's users. */
export function describeErrorCode(code: string): string {
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeErrorCode(error.code) : FALLBACK_MESSAGE;
}
