import { loginRequestSchema, sessionSchema, signUpRequestSchema, userSchema } from '@cocuyo/core';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { logIn } from './logIn';
import { deleteSession } from './sessions';
import { signUp } from './signUp';
import { getUserRow, toUser } from './users';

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
      config: { access: 'authenticated' },
      schema: { summary: 'Revoke this session', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await deleteSession(dependencies.database, request.actor.sessionTokenHash);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me',
    {
      config: { access: 'authenticated' },
      schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    },
    async (request) => toUser(await getUserRow(dependencies.database, request.actor.id)),
  );
};
