import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { HttpError } from './errors';
import { FakeSchool } from './FakeSchool';
import type { Member, Schemas } from './types';

export interface FakeUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  resetCode?: string;
}

export interface MemberContext {
  school: FakeSchool;
  member: Member;
}

/** Emits `change` after a record changes or a session is revoked. */
export class FakeDatabase extends EventEmitter {
  readonly users = new Map<string, FakeUser>();
  readonly schools = new Map<string, FakeSchool>();
  private readonly userIdsByToken = new Map<string, string>();
  private readonly revokedTokens = new Set<string>();

  createUser(details: Omit<FakeUser, 'id'> & { id?: string }): FakeUser {
    const user = { ...details, id: details.id ?? randomUUID() };
    this.users.set(user.id, user);
    return user;
  }

  findUserByEmail(email: string): FakeUser | undefined {
    return [...this.users.values()].find(user => user.email === email.toLowerCase());
  }

  createSchool(record: Schemas['SchoolRecord']): FakeSchool {
    const school = new FakeSchool(record.id, () => this.emit('change'));
    this.schools.set(school.id, school);
    school.putRecord('schools', record);
    return school;
  }

  addMember(school: FakeSchool, user: FakeUser, role: Member['role']): Member {
    const now = new Date().toISOString();
    return school.putRecord('members', {
      id: user.id,
      userId: user.id,
      schoolId: school.id,
      revision: 0,
      role,
      displayName: user.displayName,
      joinedAt: now,
      createdAt: now,
      updatedAt: now,
    });
  }

  findMembership(userId: string): MemberContext | undefined {
    for (const school of this.schools.values()) {
      const member = school.findRecord('members', userId);
      if (member) {
        return { school, member };
      }
    }
    return undefined;
  }

  getAccount(user: FakeUser): Schemas['Account'] {
    const member = this.findMembership(user.id)?.member ?? null;
    const { displayName } = member ?? user;
    return { userId: user.id, email: user.email, displayName, member };
  }

  grantSession(user: FakeUser): Schemas['SessionGrant'] {
    const token = randomUUID();
    this.userIdsByToken.set(token, user.id);
    return { ...this.getAccount(user), token };
  }

  revokeSessions(matches: (session: { token: string; userId: string }) => boolean): void {
    for (const [token, userId] of this.userIdsByToken) {
      if (matches({ token, userId })) {
        this.revokedTokens.add(token);
      }
    }
    this.emit('change');
  }

  authenticateUser(token: string): FakeUser {
    const userId = this.userIdsByToken.get(token);
    if (!userId) {
      throw new HttpError(401, 'session_expired');
    }
    const user = this.users.get(userId);
    if (!user) {
      throw new HttpError(401, 'account_deleted');
    }
    if (this.revokedTokens.has(token)) {
      throw new HttpError(401, 'session_expired');
    }
    return user;
  }

  authenticateMember(token: string): MemberContext {
    const context = this.findMembership(this.authenticateUser(token).id);
    if (!context) {
      throw new HttpError(403, 'not_a_member');
    }
    return context;
  }
}
