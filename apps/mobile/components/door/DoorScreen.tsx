import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Button, ScannerScreen, ScanResultOverlay } from '../ui';
import { DoorResultOverlay } from './DoorResultOverlay';
import { useDoorScanner } from './useDoorScanner';

export function DoorScreen(): ReactNode {
  const { t, translateError } = useTranslation();
  const { scan, error, handlePayload, retryScan, dismissScan } = useDoorScanner();

  return (
    <ScannerScreen
      title={t('door.title')}
      instruction={t('door.instruction')}
      permissionReason={t('door.cameraReason')}
      onScan={handlePayload}
    >
      {scan?.status === 'checking' && (
        <ScanResultOverlay tone="neutral" icon="timer-sand" title={t('door.checking')} />
      )}
      {scan?.status === 'checked' && (
        <DoorResultOverlay result={scan.result} onDismiss={dismissScan} />
      )}
      {scan?.status === 'failed' && (
        <ScanResultOverlay
          tone="neutral"
          icon="cloud-off-outline"
          title={t('door.uncheckedTitle')}
          message={translateError(error)}
          footer={
            <>
              <Button label={t('common.retry')} icon="refresh" onPress={retryScan} />
              <Button label={t('door.scanNext')} variant="onMedia" onPress={dismissScan} />
            </>
          }
        />
      )}
    </ScannerScreen>
  );
}
