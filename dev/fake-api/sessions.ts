import { randomUUID } from 'node:crypto';
import { ApiError, type Session } from '@cocuyo/core';
import type { FastifyInstance } from 'fastify';
import type { FakeStore, UserRecord } from './FakeStore';

declare module 'fastify' {
  interface FastifyRequest {
    /** The fake API's signed-in user. It is not set on `public` routes. */
    fakeUser: UserRecord;
  }
}

type NewUser = Pick<UserRecord, 'name' | 'email' | 'language'> & Partial<UserRecord>;

export function insertUser(store: FakeStore, fields: NewUser, now: Date): UserRecord {
  if (store.users.some((user) => user.email === fields.email)) {
    throw new ApiError('email_taken');
  }
  const user: UserRecord = {
    id: randomUUID(),
    phone: null,
    idType: null,
    idNumber: null,
    role: 'guest',
    staffVenueId: null,
    emailVerified: false,
    hasPassword: fields.password !== undefined,
    profileComplete: fields.idNumber !== undefined,
    biometricEnabled: false,
    erasureDueAt: null,
    createdAt: now.toISOString(),
    wallet: {
      balanceCop: 0,
      coins: 0,
      pendingCoins: 0,
      heldBalanceCop: 0,
      heldCoins: 0,
      pendingTopUpCop: 0,
      updatedAt: now.toISOString(),
    },
    ...fields,
  };
  store.users.unshift(user);
  return user;
}

export function createSession(store: FakeStore, user: UserRecord): Session {
  const token = randomUUID();
  store.usersByToken.set(token, user);
  return { token, user };
}

/** A route without `config.access` admits any signed-in user. */
export function registerAuthentication(server: FastifyInstance, store: FakeStore): void {
  server.decorateRequest('fakeUser');
  server.addHook('preParsing', async (request) => {
    const { access = 'authenticated' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const user = store.usersByToken.get(getBearerToken(request.headers));
    if (!user) {
      throw new ApiError('invalid_session');
    }
    if (access === 'authenticated' && request.method !== 'GET' && !user.profileComplete) {
      throw new ApiError('profile_incomplete');
    }
    if (typeof access !== 'string' && !access.includes(user.role)) {
      throw new ApiError('forbidden');
    }
    request.fakeUser = user;
  });
}

export function getBearerToken({ authorization = '' }: { authorization?: string }): string {
  return authorization.replace(/^Bearer /i, '');
}
