import type { Voucher } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { Button } from '../ui';
import { type GiftableItem, GiftSheet } from './GiftSheet';
import { SentGifts } from './SentGifts';

export function VoucherGiftActions({ voucher }: { voucher: Omit<Voucher, 'qrSecret'> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const { id, venueId, venue, balanceCop } = voucher;
  const giftableItem: GiftableItem = {
    itemId: id,
    item: { type: 'voucher', venueId, venueName: venue.name, amountCop: balanceCop },
  };

  return (
    <>
      {balanceCop > 0 && (
        <Button
          label={t('gifts.gift')}
          icon="gift-outline"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      )}
      <SentGifts isRelevant={({ itemId, status }) => itemId === id && status === 'sent'} />
      <GiftSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        itemType="voucher"
        items={balanceCop > 0 ? [giftableItem] : []}
      />
    </>
  );
}
