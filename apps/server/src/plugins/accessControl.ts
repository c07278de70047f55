import { ApiError, type Role } from '@cocuyo/core';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { type Actor, authenticateSession, isRestrictedToken } from '../modules/accounts/sessions';
import {
  type AuthenticatedVenueApiKey,
  authenticateVenueApiKey,
} from '../modules/venueApiKeys/authenticateVenueApiKey';

/**
 * Who may call a route: anyone, a signed-in user, or the listed roles. A user who has not given an
 * ID, phone and consent can only read `authenticated` routes; `any_session` has no such condition.
 * `venueApiKey` admits a point-of-sale system's key and no session; no other access admits a key.
 */
export type Access = 'public' | 'any_session' | 'authenticated' | 'venueApiKey' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** The signed-in user. It is not set on `public` and `venueApiKey` routes. */
    actor: Actor;
    /** Set only on `venueApiKey` routes. */
    venueApiKey: AuthenticatedVenueApiKey;
  }
}

export const VENUE_STAFF_ROLES = ['staff', 'manager'] as const;
export const MANAGEMENT_ROLES = ['manager', 'admin'] as const;

/** Enforces each route's `config.access`. A route that declares none is denied to everyone. */
export function registerAccessControl(server: FastifyInstance, dependencies: Dependencies): void {
  server.decorateRequest('actor');
  server.decorateRequest('venueApiKey');

  // preParsing precedes reading the body, so an anonymous upload is refused without being read.
  server.addHook('preParsing', async (request) => {
    const { access = [] } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (access === 'venueApiKey') {
      request.venueApiKey = await authenticateVenueApiKey(dependencies, token ?? '');
      return;
    }
    if (!token) {
      throw new ApiError('invalid_session');
    }
    request.actor = await authenticateSession(dependencies, token);
    if (access === 'authenticated' && request.method !== 'GET' && isRestrictedToken(token)) {
      throw new ApiError('profile_incomplete');
    }
    if (typeof access !== 'string' && !access.includes(request.actor.role)) {
      throw new ApiError('forbidden');
    }
  });
}
