import type { Transaction } from '../../database/runTransaction';
import { deleteUserSessions } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { deleteEmailCodes } from '../emailCodes/issueEmailCode';
import { eraseGifts } from '../gifts/eraseGifts';
import { deleteIdempotencyKeys } from '../idempotency/deleteIdempotencyKeys';
import { unlinkIdentities } from '../identities/unlinkIdentities';
import { eraseOutgoingMail } from '../mail/enqueueMail';
import { eraseNotifications } from '../notifications/inbox';
import { eraseReceiptBuyerIds } from '../receipts/eraseReceiptBuyerIds';
import { eraseReservations } from '../reservations/eraseReservations';
import { replaceVoucherSecrets } from '../vouchers/replaceVoucherSecrets';

/** Removes one module's personal data. The user's wallet is locked and `user` is still intact. */
type ErasureStep = (transaction: Transaction, user: UserRow, now: Date) => Promise<void>;

/** Every module that stores personal data has a step here. They run in one transaction. */
export const ERASURE_STEPS: ErasureStep[] = [
  deleteEmailCodes,
  deleteIdempotencyKeys,
  unlinkIdentities,
  deleteUserSessions,
  eraseReceiptBuyerIds,
  eraseGifts,
  eraseReservations,
  eraseNotifications,
  replaceVoucherSecrets,
  // Last, because an earlier step can enqueue mail that names the user.
  eraseOutgoingMail,
];
