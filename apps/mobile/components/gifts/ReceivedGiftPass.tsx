import { formatBogotaDateTime, type Gift } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { useTranslation } from '../../hooks';
import { Badge, Button, ButtonRow, Column, ConfirmationSheet, PassCard, Row, Text } from '../ui';
import { formatGiftSubtitle, formatGiftTitle } from './giftFormatting';
import { useGiftAction } from './useGiftAction';

/** A gift that the user has yet to accept or decline. */
export function ReceivedGiftPass({ gift }: { gift: Gift }): ReactNode {
  const translator = useTranslation();
  const { t, language, formatCop } = translator;
  const acceptance = useGiftAction(gift, 'accept');
  const decline = useGiftAction(gift, 'decline');
  const [isConfirming, setIsConfirming] = useState(false);
  const { item, fromName } = gift;

  return (
    <Column gap="small">
      <PassCard
        gradient={getVenueGradient(item.venueId)}
        icon="gift-outline"
        title={t('gifts.from', { name: fromName })}
        subtitle={item.type === 'ticket' ? `${item.venueName} · ${item.ticketTypeName}` : undefined}
      >
        <Column gap="small">
          <View>
            <Text variant="headline" color="onMedia" numberOfLines={2}>
              {formatGiftTitle(item, translator)}
            </Text>
            <Text variant="secondary" color="onMedia">
              {formatGiftSubtitle(item, translator)}
            </Text>
          </View>
          {item.type === 'ticket' && item.creditCop > 0 && (
            <Row>
              <Badge
                tone="onMedia"
                icon="glass-cocktail"
                label={t('gifts.credit', { amount: formatCop(item.creditCop) })}
              />
            </Row>
          )}
        </Column>
      </PassCard>
      <ButtonRow>
        <Button
          label={t('gifts.decline')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
          {...decline.buttonState}
        />
        <Button
          label={t('gifts.accept')}
          onPress={acceptance.runAction}
          {...acceptance.buttonState}
        />
      </ButtonRow>
      <Text variant="secondary" color="secondaryText" align="center">
        {t('gifts.acceptBefore', { deadline: formatBogotaDateTime(gift.expiresAt, language) })}
      </Text>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('gifts.declineTitle')}
        message={t('gifts.declineMessage', { name: fromName })}
        confirmLabel={t('gifts.declineConfirm')}
        cancelLabel={t('gifts.keep')}
        variant="destructive"
        onConfirm={decline.runAction}
      />
    </Column>
  );
}
