import {
  appleSignInRequestSchema,
  authOptionsSchema,
  googleSignInRequestSchema,
  IDENTITY_PROVIDERS,
  sessionSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { signInWithApple, signInWithGoogle } from './signInWithProvider';

export const identityRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { identityProviders, settings } = dependencies;

  server.get(
    '/auth/options',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get the configured sign-in providers and the operator's legal links",
        response: { 200: authOptionsSchema },
      },
    },
    () => ({
      providers: IDENTITY_PROVIDERS.filter((provider) => identityProviders[provider]),
      dataPolicyUrl: settings.dataPolicyUrl,
      termsUrl: settings.termsUrl,
    }),
  );

  server.post(
    '/auth/google',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in, or create an account, with a Google ID token',
        body: googleSignInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithGoogle(dependencies, body),
  );

  server.post(
    '/auth/apple',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in, or create an account, with an Apple identity token',
        body: appleSignInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithApple(dependencies, body),
  );
};
