import type { GiftItem } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { ListRow } from '../ui';
import { formatGiftSubtitle, formatGiftTitle, GIFT_ITEM_ICONS } from './giftFormatting';

export function GiftItemRow({
  item,
  onPress,
}: {
  item: GiftItem;
  onPress?: () => void;
}): ReactNode {
  const translator = useTranslation();
  return (
    <ListRow
      icon={GIFT_ITEM_ICONS[item.type]}
      title={formatGiftTitle(item, translator)}
      subtitle={formatGiftSubtitle(item, translator)}
      onPress={onPress}
    />
  );
}
