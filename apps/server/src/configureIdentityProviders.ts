import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { APPLE_ID_URL, createAppleIdentityProvider } from './adapters/appleIdentityProvider';
import { createGoogleIdentityProvider, GOOGLE_JWKS_URL } from './adapters/googleIdentityProvider';
import type { IdentityProviders } from './adapters/identityProviders';
import { parseEnvironment } from './config';

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: 'must be the text of a .p8 key file' });
    return z.NEVER;
  }
});

const appleVariablesSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
});

/** A provider is enabled once any of its variables is set, and then requires all of them. */
export function configureIdentityProviders(environment: NodeJS.ProcessEnv): IdentityProviders {
  const providers: IdentityProviders = {};

  const googleClientIds = environment.GOOGLE_CLIENT_IDS?.match(/[^\s,]+/g);
  if (googleClientIds) {
    providers.google = createGoogleIdentityProvider({
      jwksUrl: GOOGLE_JWKS_URL,
      clientIds: googleClientIds,
    });
  }

  if (Object.keys(appleVariablesSchema.shape).some((name) => environment[name])) {
    const variables = parseEnvironment(appleVariablesSchema, environment);
    providers.apple = createAppleIdentityProvider({
      url: APPLE_ID_URL,
      clientId: variables.APPLE_CLIENT_ID,
      teamId: variables.APPLE_TEAM_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
    });
  }
  return providers;
}
