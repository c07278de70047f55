import type { Dependencies } from '@cocuyo/server/dependencies';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { FakeStore } from './FakeStore';

export interface FakeDependencies extends Pick<Dependencies, 'clock' | 'settings'> {
  store: FakeStore;
  identityProviders: Required<Dependencies['identityProviders']>;
}

export type FakeRoutePlugin = FastifyPluginAsyncZod<FakeDependencies>;
