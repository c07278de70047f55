import { parseVenueCode } from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { Button, ScannerScreen, showToast } from '../ui';

export function BillScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const lastPayloadRef = useRef<string>(null);

  function handlePayload(payload: string): void {
    if (payload === lastPayloadRef.current) return;
    lastPayloadRef.current = payload;

    const code = parseVenueCode(payload);
    if (code?.kind === 'bill') {
      haptics.playResult('success');
      router.replace(`/bills/${code.id}`);
    } else {
      haptics.playResult('warning');
      showToast('error', t('payments.notABill'));
    }
  }

  return (
    <ScannerScreen
      title={t('payments.scanBill')}
      instruction={t('payments.scanInstruction')}
      permissionReason={t('payments.cameraReason')}
      onScan={handlePayload}
      footer={
        <Button
          label={t('payments.typeAmount')}
          icon="dialpad"
          variant="onMedia"
          onPress={() => router.dismissTo('/pay')}
        />
      }
    />
  );
}
