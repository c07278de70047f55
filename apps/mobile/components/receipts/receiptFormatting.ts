import { formatInBogota, type Receipt } from '@cocuyo/core';
import type { Translator } from '../../locales';

export function formatIssueTime(
  { issuedAt, hasIssueTime }: Receipt,
  translator: Translator,
): string {
  const pattern = translator.t('receipts.datePattern') + (hasIssueTime ? ' · HH:mm' : '');
  return formatInBogota(issuedAt, pattern, translator.language);
}

/** `+85 coins`, `85 coins pending`, or why there are none. */
export function formatReceiptCoins(
  { claimStatus, coinsAwarded }: Receipt,
  { t, formatCoins }: Translator,
): string {
  if (claimStatus === 'rejected') return t('receipts.notConfirmed');
  if (coinsAwarded === 0) return t('receipts.noCoins');
  const coins = formatCoins(coinsAwarded);
  return claimStatus === 'pending' ? t('receipts.pendingCoins', { coins }) : `+${coins}`;
}
