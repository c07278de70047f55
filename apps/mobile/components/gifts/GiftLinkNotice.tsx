import type { ReactNode } from 'react';
import { useAppSelector, useTranslation } from '../../hooks';
import { Notice } from '../ui';

/** Tells a signed-out user who opened a gift link how to continue. */
export function GiftLinkNotice(): ReactNode {
  const { t } = useTranslation();
  const hasGiftLink = useAppSelector((state) => state.giftLink.claimCode !== null);
  return (
    hasGiftLink && <Notice tone="accent" icon="gift-outline" message={t('gifts.signInHint')} />
  );
}
