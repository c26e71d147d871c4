import type { Member, School } from '../../types/records';
import { getWorkspaceId } from '../persistence/workspaceStorage';
import type { RootState } from '../types';
import { selectRecord } from './records';

export type SessionStage = 'signedOut' | 'needsSchool' | 'firstSync' | 'ready';

export function selectWorkspaceId(state: RootState): string | null {
  return getWorkspaceId(state.session.account);
}

export function selectSessionStage({ session, cache }: RootState): SessionStage {
  if (!session.account) {
    return 'signedOut';
  }
  if (!session.account.schoolId) {
    return 'needsSchool';
  }
  return cache.lastSyncedAt === null ? 'firstSync' : 'ready';
}

export function selectWorkspace({ session }: RootState): { userId: string; schoolId: string } {
  if (!session.account?.schoolId) {
    throw new Error('session.account must belong to a school, got none');
  }
  return { userId: session.account.userId, schoolId: session.account.schoolId };
}

/** For screens of the `ready` stage, in which the school has been pulled. */
export function selectSchool(state: RootState): School {
  const { schoolId } = selectWorkspace(state);
  const school = selectRecord(state, 'schools', schoolId);
  if (!school) {
    throw new Error(`The cache has no school with id ${schoolId}`);
  }
  return school;
}

/** For screens of the `ready` stage, in which the member has been pulled. */
export function selectCurrentMember(state: RootState): Member {
  const { userId } = selectWorkspace(state);
  const member = selectRecord(state, 'members', userId);
  if (!member) {
    throw new Error(`The cache has no member with id ${userId}`);
  }
  return member;
}

export function selectIsAdmin(state: RootState): boolean {
  return selectCurrentMember(state).role === 'admin';
}
