import { formatContact, type Gift } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Button, ButtonRow, ConfirmationSheet } from '../ui';
import { GiftStatusRow } from './GiftStatusRow';
import { useGiftAction } from './useGiftAction';
import { useShareGift } from './useShareGift';

export function SentGiftRow({ gift }: { gift: Gift }): ReactNode {
  const { t } = useTranslation();
  const shareGift = useShareGift();
  const cancellation = useGiftAction(gift, 'cancel');
  const [isConfirming, setIsConfirming] = useState(false);
  const contact = gift.toContact ? formatContact(gift.toContact) : t('gifts.someone');

  return (
    <GiftStatusRow gift={gift} label={t('gifts.to', { contact })}>
      {gift.status === 'sent' && (
        <ButtonRow>
          {gift.claimCode !== undefined && (
            <Button
              label={t('gifts.share')}
              size="compact"
              variant="secondary"
              onPress={() => shareGift(gift)}
            />
          )}
          <Button
            label={t('gifts.cancel')}
            accessibilityLabel={t('gifts.cancelFor', { contact })}
            size="compact"
            variant="secondary"
            onPress={() => setIsConfirming(true)}
            {...cancellation.buttonState}
          />
        </ButtonRow>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('gifts.cancelTitle')}
        message={t('gifts.cancelMessage', { contact })}
        confirmLabel={t('gifts.cancelConfirm')}
        cancelLabel={t('gifts.keep')}
        variant="destructive"
        onConfirm={cancellation.runAction}
      />
    </GiftStatusRow>
  );
}
