import {
  formatBogotaTime,
  getBusinessDate,
  type Instant,
  MINUTE_MS,
  type VenuePayment,
} from '@cocuyo/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useServerTime, useServices, useTranslation } from '../../hooks';
import { Button, navigateBack, Notice, ScanResultOverlay, Text } from '../ui';

const APPEARANCES = {
  paid: { tone: 'success', icon: 'check-circle' },
  redeemed: { tone: 'success', icon: 'check-circle' },
  verified: { tone: 'success', icon: 'check-circle' },
  already_verified: { tone: 'error', icon: 'alert-circle' },
  voided: { tone: 'error', icon: 'close-circle' },
} as const;

interface PaymentResultOverlayProps {
  result: keyof typeof APPEARANCES;
  payment: VenuePayment;
}

/** The server's answer about a payment, on the staff member's own screen. */
export function PaymentResultOverlay({ result, payment }: PaymentResultOverlayProps): ReactNode {
  const { t, formatCop, formatDateTime } = useTranslation();
  const { haptics } = useServices();
  const businessDate = getBusinessDate(useServerTime(MINUTE_MS));
  const { tone, icon } = APPEARANCES[result];
  useEffect(() => haptics.playResult(tone), [haptics, tone]);

  function isFromEarlierNight(instant: Instant): boolean {
    return getBusinessDate(instant) < businessDate;
  }

  function getMessage({ verifiedAt }: VenuePayment): string | undefined {
    if (result === 'voided') return t('charge.voidedMessage');
    if (result !== 'already_verified' || !verifiedAt) return undefined;
    return isFromEarlierNight(verifiedAt)
      ? t('charge.alreadyVerifiedOn', { date: formatDateTime(verifiedAt) })
      : t('charge.alreadyVerifiedAt', { time: formatBogotaTime(verifiedAt) });
  }

  return (
    <ScanResultOverlay
      tone={tone}
      icon={icon}
      title={t(`charge.results.${result}`)}
      message={getMessage(payment)}
      footer={
        <>
          {result === 'verified' && isFromEarlierNight(payment.createdAt) && (
            <Notice tone="accent" message={t('charge.earlierNight')} />
          )}
          <Button label={t('payments.done')} variant="onMedia" onPress={navigateBack} />
        </>
      }
    >
      <StatusBar style="light" />
      <Text variant="display" color="onMedia" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {formatCop(payment.totalCop)}
      </Text>
      <Text variant="heading" color="onMedia" align="center">
        {payment.payerName}
      </Text>
      <Text variant="secondary" color="onMedia" align="center">
        {formatDateTime(payment.createdAt)}
      </Text>
    </ScanResultOverlay>
  );
}
