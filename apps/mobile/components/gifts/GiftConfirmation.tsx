import {
  formatContact,
  type Gift,
  GIFT_LIFETIME_DAYS,
  type GiftItem,
  type GiftRequest,
  isEmailContact,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import { useSendGiftMutation } from '../../store/giftsApi';
import { PayButton } from '../orders/PayButton';
import { Button, Column, Group, ListRow, Text } from '../ui';
import { GiftItemRow } from './GiftItemRow';

interface GiftConfirmationProps {
  request: GiftRequest;
  item: GiftItem;
  onSent: (gift: Gift) => void;
  onEdit: () => void;
}

export function GiftConfirmation({
  request,
  item,
  onSent,
  onEdit,
}: GiftConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const [sendGift] = useSendGiftMutation();
  const mutation = useIdempotentMutation<GiftRequest, Gift>('gift', sendGift);
  const contactType = isEmailContact(request.toContact) ? 'email' : 'phone';

  async function handleSend(): Promise<void> {
    const gift = await mutation.submitRequest(request);
    if (!gift) return;
    if (gift.status === 'sent' || gift.status === 'claimed') onSent(gift);
    // The stored key belonged to an earlier gift that has since come back, so a new key is needed.
    else await handleSend();
  }

  return (
    <>
      <Group>
        <GiftItemRow item={item} />
        <ListRow
          icon={contactType === 'email' ? 'email-outline' : 'cellphone'}
          title={formatContact(request.toContact)}
          subtitle={t(`gifts.delivery.${contactType}`)}
        />
      </Group>
      <Text variant="secondary" color="secondaryText" align="center">
        {t(`gifts.terms.${item.type}`, { days: GIFT_LIFETIME_DAYS })}
      </Text>
      <Column gap="small">
        <PayButton
          label={t('gifts.send')}
          offlineMessage={t('gifts.offline')}
          mutation={mutation}
          onPress={handleSend}
        />
        <Button
          label={t('gifts.changeRecipient')}
          variant="secondary"
          isDisabled={mutation.isSubmitting}
          onPress={onEdit}
        />
      </Column>
    </>
  );
}
