import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { enqueueJob, type Job } from '../../jobs/job';
import type { UserRow } from '../accounts/tables';
import { identities } from './tables';

export const revokeAppleTokenJob: Job<{ refreshToken: string }> = {
  name: 'revokeAppleToken',
  async run({ identityProviders, clock }, { refreshToken }) {
    if (!identityProviders.apple) {
      throw new Error('Revoking a refresh token requires the APPLE_* variables');
    }
    await identityProviders.apple.revokeRefreshToken(refreshToken, clock.getNow());
  },
};

/** Removes the user's Google and Apple sign-ins. Apple requires its token to be revoked. */
export async function unlinkIdentities(transaction: Transaction, user: UserRow): Promise<void> {
  const unlinkedIdentities = await transaction
    .delete(identities)
    .where(eq(identities.userId, user.id))
    .returning();
  for (const { appleRefreshToken } of unlinkedIdentities) {
    if (appleRefreshToken !== null) {
      await enqueueJob(transaction, revokeAppleTokenJob, { refreshToken: appleRefreshToken });
    }
  }
}
