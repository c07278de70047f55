import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { generateQrSecret } from '../tickets/qrSecrets';
import { vouchers } from './tables';

/** Stops the codes that the user's phones have cached from redeeming the vouchers. */
export async function replaceVoucherSecrets(
  transaction: Transaction,
  user: { id: string },
): Promise<void> {
  await transaction
    .update(vouchers)
    .set({ qrSecret: generateQrSecret() })
    .where(eq(vouchers.ownerId, user.id));
}
