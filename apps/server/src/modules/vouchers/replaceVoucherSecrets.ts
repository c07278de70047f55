import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { generateQrSecret } from '../tickets/qrSecrets';
import { vouchers } from './tables';

/** An erased user's vouchers keep their value, but a code cached on a phone must not redeem it. */
export async function replaceVoucherSecrets(
  transaction: Transaction,
  user: { id: string },
): Promise<void> {
  await transaction
    .update(vouchers)
    .set({ qrSecret: generateQrSecret() })
    .where(eq(vouchers.ownerId, user.id));
}
