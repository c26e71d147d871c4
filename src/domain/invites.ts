import { format } from 'date-fns';
import type { Invite } from '../types/records';
import { ROLE_LABELS } from './roles';

export const INVITE_CODE_LENGTH = 8;

export type InviteState = 'open' | 'used' | 'expired';

export function getInviteState(invite: Invite, now: Date): InviteState {
  if (invite.usedBy) {
    return 'used';
  }
  return new Date(invite.expiresAt) < now ? 'expired' : 'open';
}

/** Splits the code into two halves, which are easier to read out. */
export function formatInviteCode(code: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

/** Removes spaces and dashes, including those that a messaging app has restyled. */
export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function formatInviteExpiry(invite: Invite): string {
  return format(invite.expiresAt, 'd MMMM');
}

export function buildInviteMessage(invites: readonly Invite[], schoolName: string): string {
  const lines = invites.map(
    invite =>
      `${formatInviteCode(invite.code)} (${ROLE_LABELS[invite.role].toLowerCase()}, until ${formatInviteExpiry(invite)})`,
  );
  const request =
    invites.length === 1 ? 'this code, which works once:' : 'one of these codes. Each works once:';
  const instructions = `Join ${schoolName} on Classmark. Create an account in the app, choose "Join a school" and enter ${request}`;
  return [instructions, ...lines].join('\n');
}
