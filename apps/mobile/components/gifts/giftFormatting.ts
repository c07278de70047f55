import type { GiftItem, GiftItemType } from '@cocuyo/core';
import type { Translator } from '../../locales';
import type { IconName } from '../ui';

export const GIFT_ITEM_ICONS: Record<GiftItemType, IconName> = {
  ticket: 'ticket-confirmation-outline',
  voucher: 'wallet-giftcard',
};

export function formatGiftTitle(item: GiftItem, { formatCop }: Translator): string {
  return item.type === 'ticket' ? item.eventTitle : formatCop(item.amountCop);
}

export function formatGiftSubtitle(item: GiftItem, { t, formatDateTime }: Translator): string {
  return item.type === 'ticket'
    ? formatDateTime(item.startsAt)
    : t('gifts.voucherFor', { venue: item.venueName });
}
