import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Notice } from '../ui';
import { usePendingClaimCode } from './usePendingClaimCode';

/** Tells a signed-out user who opened a gift link how to continue. */
export function GiftLinkNotice(): ReactNode {
  const { t } = useTranslation();
  const hasGiftLink = usePendingClaimCode() !== null;
  return (
    hasGiftLink && <Notice tone="accent" icon="gift-outline" message={t('gifts.signInHint')} />
  );
}
