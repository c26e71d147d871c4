/** These change who has access, so they cannot wait in the outbox looking done. */

import type { ApiSchemas, Member, Role } from '../types/records';
import type { ApiClient } from './apiClient';

export interface RemovalOptions {
  /** The member who takes over the timetable entries. With null they are deleted. */
  reassignTo: string | null;
  /** Lets the only member of a school leave, which deletes it. */
  deleteSchool?: boolean;
}

export async function requestRoleChange(api: ApiClient, member: Member, role: Role): Promise<void> {
  const edit: ApiSchemas['MemberEdit'] = {
    role,
    displayName: member.displayName,
    changedFields: ['role'],
  };
  await api.http.put(`/members/${member.id}`, edit);
}

export async function requestMemberRemoval(
  api: ApiClient,
  memberId: string,
  params: RemovalOptions,
): Promise<void> {
  await api.http.delete(`/members/${memberId}`, { params });
}

export async function requestResetCode(
  api: ApiClient,
  memberId: string,
): Promise<ApiSchemas['IssuedResetCode']> {
  const path = `/members/${memberId}/reset-code`;
  return (await api.http.post<ApiSchemas['IssuedResetCode']>(path)).data;
}
