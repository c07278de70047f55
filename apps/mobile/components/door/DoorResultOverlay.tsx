import type { DoorScanResult } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { ScanSource } from '../../store/doorScanThunks';
import { Button, ScanResultOverlay, Text } from '../ui';
import { SyncStatus } from './SyncStatus';
import { translateRejection } from './translateRejection';

const APPEARANCES = {
  ADMIT: { tone: 'success', icon: 'check-circle' },
  REJECT: { tone: 'error', icon: 'close-octagon' },
} as const;

interface DoorResultOverlayProps {
  result: DoorScanResult;
  source: ScanSource;
  onDismiss: () => void;
}

export function DoorResultOverlay({
  result: { result, code, ticket },
  source,
  onDismiss,
}: DoorResultOverlayProps): ReactNode {
  const { t, formatCop, formatDateTime } = useTranslation();

  return (
    <ScanResultOverlay
      {...APPEARANCES[result]}
      title={t(`door.results.${result}`)}
      message={code && translateRejection(t, code, ticket?.usedAt)}
      footer={
        <>
          {source === 'manifest' && <SyncStatus />}
          <Button label={t('door.scanNext')} variant="onMedia" onPress={onDismiss} />
        </>
      }
    >
      {ticket && (
        <>
          <Text variant="headline" color="onMedia" align="center">
            {ticket.holderName}
          </Text>
          <Text variant="bodyStrong" color="onMedia" align="center">
            {`${ticket.ticketTypeName} · ${ticket.eventTitle}`}
          </Text>
          <Text variant="secondary" color="onMedia" align="center">
            {formatDateTime(ticket.startsAt)}
          </Text>
          {result === 'ADMIT' && ticket.creditCop > 0 && (
            <Text variant="secondary" color="onMedia" align="center">
              {t('venues.credit', { amount: formatCop(ticket.creditCop) })}
            </Text>
          )}
        </>
      )}
    </ScanResultOverlay>
  );
}
