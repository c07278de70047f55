import type { Gift } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Group, Section } from '../ui';
import { SentGiftRow } from './SentGiftRow';
import { useGifts } from './useGifts';

/** Shows who has accepted the gifts that were sent from a pass, and who has yet to. */
export function SentGifts({ isRelevant }: { isRelevant: (gift: Gift) => boolean }): ReactNode {
  const { t } = useTranslation();
  const gifts = useGifts().sent.filter((gift) => gift.status !== 'cancelled' && isRelevant(gift));
  if (gifts.length === 0) return null;

  return (
    <Section title={t('gifts.sentGifts')}>
      <Group>
        {gifts.map((gift) => (
          <SentGiftRow key={gift.id} gift={gift} />
        ))}
      </Group>
    </Section>
  );
}
