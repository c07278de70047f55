import {
  loginRequestSchema,
  profileCompletionRequestSchema,
  profileUpdateRequestSchema,
  sessionRevocationRequestSchema,
  sessionSchema,
  signUpRequestSchema,
  userSchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import { runTransaction } from '../../database/runTransaction';
import type { RoutePlugin } from '../../dependencies';
import { completeProfile } from './completeProfile';
import { logIn } from './logIn';
import { deleteSession, lockActor } from './sessions';
import { signUp } from './signUp';
import { getUserRow, toUser, updateUser } from './users';

export const accountRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.post(
    '/auth/signup',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create an account with an email and a password',
        body: signUpRequestSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await signUp(dependencies, request.body)),
  );

  server.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with an email and a password',
        body: loginRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => logIn(dependencies, request.body),
  );

  server.post(
    '/auth/logout',
    {
      config: { access: 'any_session' },
      schema: { summary: 'Revoke this session', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await deleteSession(dependencies.database, request.actor.sessionTokenHash);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/revoke-session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Revoke a session whose token the client has already deleted',
        body: sessionRevocationRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await deleteSession(dependencies.database, body.tokenHash);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me',
    {
      config: { access: 'any_session' },
      schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    },
    async (request) => toUser(await getUserRow(dependencies.database, request.actor.id)),
  );

  server.patch(
    '/me',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Change the name, phone or preferences; only an admin changes an ID number',
        body: profileUpdateRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) =>
      runTransaction(dependencies.database, async (transaction) => {
        await lockActor(transaction, actor);
        return toUser(await updateUser(transaction, actor.id, body));
      }),
  );

  server.post(
    '/me/complete-profile',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Record the ID, phone and consent; the returned session replaces this one',
        body: profileCompletionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ actor, body }) => completeProfile(dependencies, actor, body),
  );
};
