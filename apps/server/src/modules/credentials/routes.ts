import {
  emailChangeRequestSchema,
  emailCodeRequestSchema,
  passwordChangeRequestSchema,
  passwordResetRequestSchema,
  resetCodeRequestSchema,
  sessionSchema,
  userSchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { getUserRow } from '../accounts/users';
import { requestEmailCode } from '../emailCodes/issueEmailCode';
import type { EmailCodePurpose } from '../emailCodes/tables';
import { confirmEmailChange, requestEmailChange } from './changeEmail';
import { changePassword } from './changePassword';
import { requestPasswordReset, resetPassword } from './resetPassword';
import { verifyEmail } from './verifyEmail';

export const credentialRoutes: RoutePlugin = async (server, { dependencies }) => {
  async function requestCodeAtOwnAddress(userId: string, purpose: EmailCodePurpose): Promise<void> {
    const { email } = await getUserRow(dependencies.database, userId);
    await requestEmailCode(dependencies, { userId, purpose, email });
  }

  server.post(
    '/auth/password-reset/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a password reset code, if the address has an account',
        body: resetCodeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await requestPasswordReset(dependencies, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/password-reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password with a reset code, end all sessions and sign in',
        body: passwordResetRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => resetPassword(dependencies, body),
  );

  server.post(
    '/me/email-verification/code',
    {
      config: { access: 'any_session' },
      schema: { summary: 'Mail a new verification code', response: { 204: z.undefined() } },
    },
    async ({ actor }, reply) => {
      await requestCodeAtOwnAddress(actor.id, 'verify_email');
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/email-verification',
    {
      config: { access: 'any_session' },
      schema: {
        summary: "Verify the user's address with its code",
        body: emailCodeRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) => verifyEmail(dependencies, actor.id, body.code),
  );

  server.post(
    '/me/reauthentication/code',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Mail the code with which an account that has no password changes credentials',
        response: { 204: z.undefined() },
      },
    },
    async ({ actor }, reply) => {
      await requestCodeAtOwnAddress(actor.id, 'reauthenticate');
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/password',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Change the password and end all other sessions',
        body: passwordChangeRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) => changePassword(dependencies, actor, body),
  );

  server.post(
    '/me/email-change/code',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Mail a code to a new address',
        body: emailChangeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ actor, body }, reply) => {
      await requestEmailChange(dependencies, actor.id, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/email-change',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Apply the new address with its code',
        body: emailCodeRequestSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) => confirmEmailChange(dependencies, actor, body.code),
  );
};
