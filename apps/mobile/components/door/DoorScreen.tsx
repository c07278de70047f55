import { type ReactNode, useEffect } from 'react';
import { useIsScreenVisible, useServices, useTranslation } from '../../hooks';
import { Button, ScannerScreen, ScanResultOverlay, Text } from '../ui';
import { DoorFooter } from './DoorFooter';
import { DoorResultOverlay } from './DoorResultOverlay';
import { DoorStatusPanel } from './DoorStatusPanel';
import { useDoorScanner } from './useDoorScanner';
import { useDoorSync } from './useDoorSync';

export function DoorScreen(): ReactNode {
  const { t, translateError } = useTranslation();
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  const { scan, handlePayload, retryScan, dismissScan } = useDoorScanner();

  useDoorSync('scanning');
  useEffect(() => (isVisible ? display.acquireWakeLock() : undefined), [display, isVisible]);

  const uncheckedActions = (
    <>
      <Button label={t('common.retry')} icon="refresh" onPress={retryScan} />
      <Button label={t('door.scanNext')} variant="onMedia" onPress={dismissScan} />
    </>
  );

  return (
    <ScannerScreen
      title={t('door.title')}
      instruction={t('door.instruction')}
      permissionReason={t('door.cameraReason')}
      onScan={handlePayload}
      statusPanel={<DoorStatusPanel />}
      footer={<DoorFooter />}
    >
      {scan?.status === 'checking' && (
        <ScanResultOverlay tone="neutral" icon="timer-sand" title={t('door.checking')} />
      )}
      {scan?.status === 'checked' && (
        <DoorResultOverlay result={scan.result} source={scan.source} onDismiss={dismissScan} />
      )}
      {scan?.status === 'unverifiable' && (
        <ScanResultOverlay
          tone="neutral"
          icon="cloud-question-outline"
          title={t('door.uncheckedTitle')}
          message={t('door.offline.unverifiable')}
          footer={uncheckedActions}
        >
          <Text color="onMedia" align="center">
            {t('door.offline.unverifiableHint')}
          </Text>
        </ScanResultOverlay>
      )}
      {scan?.status === 'failed' && (
        <ScanResultOverlay
          tone="neutral"
          icon="alert-circle-outline"
          title={t('door.uncheckedTitle')}
          message={translateError(scan.error)}
          footer={uncheckedActions}
        />
      )}
    </ScannerScreen>
  );
}
