import type { Gift } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { Group } from '../ui';
import { GiftItemRow } from './GiftItemRow';
import { GiftStatusRow } from './GiftStatusRow';
import { ReceivedGiftPass } from './ReceivedGiftPass';
import { SentGiftRow } from './SentGiftRow';

function openReceivedItem({ itemType, itemId }: Gift): void {
  if (itemType === 'ticket') router.navigate(`/tickets/${itemId}`);
  else router.dismissTo('/vouchers');
}

export function GiftCard({ gift }: { gift: Gift }): ReactNode {
  const { t } = useTranslation();
  const isSender = useCurrentUser()?.id === gift.fromUserId;

  if (isSender) {
    return (
      <Group>
        <GiftItemRow item={gift.item} />
        <SentGiftRow gift={gift} />
      </Group>
    );
  }
  if (gift.status === 'sent') return <ReceivedGiftPass gift={gift} />;

  return (
    <Group>
      <GiftItemRow
        item={gift.item}
        onPress={gift.status === 'claimed' ? () => openReceivedItem(gift) : undefined}
      />
      <GiftStatusRow
        gift={gift}
        label={t('gifts.from', { name: gift.fromName || t('gifts.someone') })}
      />
    </Group>
  );
}
