import type { Gift } from '@cocuyo/core';
import { useIsOnline, useServices, useTranslation } from '../../hooks';
import { type GiftAction, useResolveGiftMutation } from '../../store/giftsApi';
import { showToast } from '../ui';

interface GiftActionState {
  runAction: () => Promise<void>;
  buttonState: { isLoading: boolean; isDisabled: boolean };
}

/** Accepts, declines or cancels `gift`, and reports the outcome in a toast. */
export function useGiftAction(gift: Gift, action: GiftAction): GiftActionState {
  const { t, translateError } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [resolveGift, { isLoading, isSuccess }] = useResolveGiftMutation();

  async function runAction(): Promise<void> {
    const { error } = await resolveGift({ giftId: gift.id, action });
    haptics.playResult(error ? 'error' : 'success');
    if (error) showToast('error', translateError(error));
    else showToast('success', t(`gifts.outcomes.${action}.${gift.itemType}`));
  }

  return { runAction, buttonState: { isLoading, isDisabled: !isOnline || isSuccess } };
}
