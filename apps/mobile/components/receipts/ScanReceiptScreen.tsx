import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useIsOnline, useServices, useTranslation } from '../../hooks';
import { Button, Fill, IconButton, Notice, RESCAN_GAP_MS, Row, ScannerScreen } from '../ui';
import { ClaimErrorSheet } from './ClaimErrorSheet';
import { ClaimForm } from './ClaimForm';
import { ClaimSuccessScreen } from './ClaimSuccessScreen';
import { useReceiptClaim } from './useReceiptClaim';

export function ScanReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const claim = useReceiptClaim();
  const lastReadRef = useRef({ payload: '', timeMs: 0 });
  // Two reads can arrive before `claim.isSubmitting` has rendered.
  const isPausedRef = useRef(false);

  function handleScan(payload: string): void {
    if (isPausedRef.current || !isOnline) return;
    const timeMs = clock.getTimeMs();
    const lastRead = lastReadRef.current;
    lastReadRef.current = { payload, timeMs };
    if (payload === lastRead.payload && timeMs - lastRead.timeMs < RESCAN_GAP_MS) return;
    isPausedRef.current = true;
    void claim.submitClaim({ raw: payload });
  }

  function resumeScanning(): void {
    claim.dismissError();
    claim.resetClaim();
    lastReadRef.current.timeMs = clock.getTimeMs();
    isPausedRef.current = false;
  }

  if (claim.receipt) {
    return <ClaimSuccessScreen receipt={claim.receipt} onClaimAnother={resumeScanning} />;
  }
  if (claim.missingFields.length > 0) {
    return <ClaimForm claim={claim} scannedText={claim.request?.raw} />;
  }

  return (
    <>
      <ScannerScreen
        title={t('receipts.scan')}
        instruction={t('receipts.scanInstruction')}
        permissionReason={t('receipts.cameraReason')}
        onScan={handleScan}
        footer={
          <>
            {!isOnline && (
              <Notice icon="cloud-off-outline" message={t('receipts.offline')} tone="accent" />
            )}
            <Row gap="small">
              <Fill>
                <Button
                  label={t(claim.isSubmitting ? 'receipts.checking' : 'receipts.enterCufe')}
                  icon="keyboard-outline"
                  variant="onMedia"
                  isLoading={claim.isSubmitting}
                  isDisabled={!isOnline}
                  onPress={() => router.navigate('/enter-cufe')}
                />
              </Fill>
              <IconButton
                icon="history"
                accessibilityLabel={t('receipts.title')}
                variant="onMedia"
                isDisabled={claim.isSubmitting}
                onPress={() => router.dismissTo('/receipts')}
              />
            </Row>
          </>
        }
      />
      <ClaimErrorSheet claim={claim} onClose={resumeScanning} />
    </>
  );
}
