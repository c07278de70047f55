import type { FastifyInstance } from 'fastify';
import type { FakeIdentityProvider } from './FakeIdentityProvider';

const PUBLIC_ROUTE = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Stands in for the account pickers of Google and Apple, and for the operator's legal pages. */
export function registerDevAccountRoutes(
  server: FastifyInstance,
  identityProvider: FakeIdentityProvider,
): void {
  void server.register(async (scope) => {
    scope.post('/dev/credentials/google', PUBLIC_ROUTE, async () => ({
      idToken: await identityProvider.issueGoogleIdToken({
        sub: 'dev-google-user',
        email: 'mariana@google.example',
        hd: 'google.example',
        name: 'Mariana Cárdenas',
      }),
    }));

    // A Google account whose address Google does not host, so linking it needs an emailed code.
    scope.post<{ Params: { email: string } }>(
      '/dev/credentials/google/:email',
      PUBLIC_ROUTE,
      async ({ params: { email } }) => ({
        idToken: await identityProvider.issueGoogleIdToken({ sub: email, email }),
      }),
    );

    scope.post('/dev/credentials/apple', PUBLIC_ROUTE, async () => {
      const claims = { sub: 'dev-apple-user', email: 'k7x2m9@privaterelay.example' };
      return { ...(await identityProvider.issueAppleCredential(claims)), name: 'Samuel Ospina' };
    });

    scope.get(
      '/dev/legal',
      PUBLIC_ROUTE,
      () => "In production this link opens the operator's DATA_POLICY_URL or TERMS_URL.",
    );
  });
}
