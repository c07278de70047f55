import { type DoorScanResult, formatBogotaTime } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { Translator } from '../../locales';
import { Button, ScanResultOverlay, Text } from '../ui';

const APPEARANCES = {
  ADMIT: { tone: 'success', icon: 'check-circle' },
  REJECT: { tone: 'error', icon: 'close-circle' },
} as const;

function translateRejection(
  { code, ticket }: DoorScanResult,
  t: Translator['t'],
): string | undefined {
  if (code === 'already_used' && ticket?.usedAt) {
    return t('door.alreadyUsedAt', { time: formatBogotaTime(ticket.usedAt) });
  }
  return code && t(`door.rejections.${code}`);
}

interface DoorResultOverlayProps {
  result: DoorScanResult;
  onDismiss: () => void;
}

export function DoorResultOverlay({ result, onDismiss }: DoorResultOverlayProps): ReactNode {
  const { t, formatCop, formatDateTime } = useTranslation();
  const { ticket } = result;
  return (
    <ScanResultOverlay
      {...APPEARANCES[result.result]}
      title={t(`door.results.${result.result}`)}
      message={translateRejection(result, t)}
      footer={<Button label={t('door.scanNext')} variant="onMedia" onPress={onDismiss} />}
    >
      {ticket && (
        <>
          <Text variant="headline" color="onMedia" align="center">
            {ticket.holderName}
          </Text>
          <Text
            variant="bodyStrong"
            color="onMedia"
            align="center"
          >{`${ticket.ticketTypeName} · ${ticket.eventTitle}`}</Text>
          <Text variant="secondary" color="onMedia" align="center">
            {formatDateTime(ticket.startsAt)}
          </Text>
          {result.result === 'ADMIT' && ticket.creditCop > 0 && (
            <Text variant="secondary" color="onMedia" align="center">
              {t('venues.credit', { amount: formatCop(ticket.creditCop) })}
            </Text>
          )}
        </>
      )}
    </ScanResultOverlay>
  );
}
