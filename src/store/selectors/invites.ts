import { createListSelector } from './records';

/** Unused invites first, and the newest first within each group. */
export const selectInvites = createListSelector(
  'invites',
  (first, second) =>
    Number(first.usedBy !== null) - Number(second.usedBy !== null) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
);
