import { formatClaimCode, type Gift } from '@cocuyo/core';
import { useAppDispatch, useServices, useTranslation } from '../../hooks';
import { deferLock } from '../../store/appLockThunks';
import { showToast } from '../ui';
import { formatGiftTitle } from './giftFormatting';

/** Returns a function that shares a phone gift's link and code. It ignores an email gift. */
export function useShareGift(): (gift: Gift) => void {
  const translator = useTranslation();
  const { t } = translator;
  const { share } = useServices();
  const dispatch = useAppDispatch();

  return ({ item, claimCode, claimUrl }) => {
    if (!claimCode || !claimUrl) return;
    const message = t(`gifts.shareMessage.${item.type}`, {
      title: formatGiftTitle(item, translator),
      venue: item.venueName,
      url: claimUrl,
      code: formatClaimCode(claimCode),
    });
    dispatch(deferLock());
    share.shareText(message).catch(() => showToast('error', t('gifts.shareFailed')));
  };
}
