import { formatClaimCode, formatContact, type Gift } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Button, Notice, Panel, Text } from '../ui';
import { useShareGift } from './useShareGift';

/** Says what happens next to a gift that was just sent. */
export function SentGiftSummary({ gift }: { gift: Gift }): ReactNode {
  const { t } = useTranslation();
  const shareGift = useShareGift();
  const contact = formatContact(gift.toContact ?? '');

  if (!gift.claimCode)
    return <Notice tone="success" message={t('gifts.sentMessage', { contact })} />;

  return (
    <Panel>
      <Text variant="secondary" color="secondaryText" align="center">
        {t('gifts.shareHint', { contact })}
      </Text>
      <Text variant="title" align="center" selectable>
        {formatClaimCode(gift.claimCode)}
      </Text>
      <Button
        label={t('gifts.share')}
        icon="share-variant-outline"
        onPress={() => shareGift(gift)}
      />
    </Panel>
  );
}
