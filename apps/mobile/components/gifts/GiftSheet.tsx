import type { Gift, GiftItem, GiftItemType, GiftRequest } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { Button, Column, Notice, Sheet, type SheetProps, Text } from '../ui';
import { GiftConfirmation } from './GiftConfirmation';
import { GiftContactForm } from './GiftContactForm';
import { SentGiftSummary } from './SentGiftSummary';
import { useShareGift } from './useShareGift';

export interface GiftableItem {
  itemId: string;
  item: GiftItem;
}

interface GiftSheetProps extends Omit<SheetProps, 'title'> {
  itemType: GiftItemType;
  /** What can still be sent, in order. Each gift takes the first one. */
  items: GiftableItem[];
}

// The confirmation holds its own request, so that a retry cannot send the next item instead.
type Step =
  | { name: 'contact' }
  | { name: 'confirmation'; request: GiftRequest; item: GiftItem }
  | { name: 'sent'; gift: Gift };

const FIRST_STEP: Step = { name: 'contact' };

export function GiftSheet({ isOpen, onClose, itemType, items }: GiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const shareGift = useShareGift();
  const [step, setStep] = useState<Step>(FIRST_STEP);
  // Outside the form, so that closing the sheet keeps what was typed.
  const [contactText, setContactText] = useState('');
  const [nextItem] = items;

  function handleContact({ itemId, item }: GiftableItem, toContact: string): void {
    setStep({ name: 'confirmation', request: { itemType, itemId, toContact }, item });
  }

  function handleSent(gift: Gift): void {
    haptics.playResult('success');
    setContactText('');
    setStep({ name: 'sent', gift });
    shareGift(gift);
  }

  function handleClose(): void {
    setStep(FIRST_STEP);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t(step.name === 'contact' ? `gifts.steps.${itemType}` : `gifts.steps.${step.name}`)}
    >
      {step.name === 'contact' && !nextItem && <Notice message={t('gifts.nothingLeft')} />}
      {step.name === 'contact' && nextItem && (
        <>
          <Text color="secondaryText" align="center">
            {t('gifts.contactHint')}
          </Text>
          <GiftContactForm
            initialText={contactText}
            onTextChange={setContactText}
            onSubmit={(contact) => handleContact(nextItem, contact)}
          />
        </>
      )}
      {step.name === 'confirmation' && (
        <GiftConfirmation
          request={step.request}
          item={step.item}
          onSent={handleSent}
          onEdit={() => setStep(FIRST_STEP)}
        />
      )}
      {step.name === 'sent' && (
        <>
          <SentGiftSummary gift={step.gift} />
          <Column gap="small">
            {itemType === 'ticket' && nextItem && (
              <Button
                label={t('gifts.sendAnother', { count: items.length })}
                variant="secondary"
                onPress={() => setStep(FIRST_STEP)}
              />
            )}
            <Button
              label={t('gifts.done')}
              variant={step.gift.claimCode ? 'secondary' : 'primary'}
              onPress={handleClose}
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}
