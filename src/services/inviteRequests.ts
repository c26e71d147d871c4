import type { Invite } from '../types/records';
import type { ApiClient } from './apiClient';

/** The server makes the code, so an invite cannot wait in the outbox. */
export async function requestInviteCreation(
  api: ApiClient,
  inviteId: string,
  role: Invite['role'],
): Promise<Invite> {
  return (await api.http.put<Invite>(`/invites/${inviteId}`, { role })).data;
}
