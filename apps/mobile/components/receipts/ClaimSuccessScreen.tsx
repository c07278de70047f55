import type { ReceiptDetail } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { SuccessScreen } from '../orders/SuccessScreen';
import { Badge, Button } from '../ui';
import { getCoinStatus } from './coinStatus';

interface ClaimSuccessScreenProps {
  receipt: ReceiptDetail;
  onClaimAnother: () => void;
}

export function ClaimSuccessScreen({
  receipt,
  onClaimAnother,
}: ClaimSuccessScreenProps): ReactNode {
  const { t, formatCoins, formatCop } = useTranslation();
  const { id, coinsAwarded, venueName, totalCop } = receipt;

  return (
    <SuccessScreen
      title={
        coinsAwarded > 0
          ? t('receipts.claimed', { coins: formatCoins(coinsAwarded) })
          : t('receipts.saved')
      }
      message={t(`receipts.coinExplanations.${getCoinStatus(receipt)}`)}
      action={{
        label: t('receipts.viewReceipt'),
        onPress: () => router.replace(`/receipts/${id}`),
      }}
    >
      <Badge icon="receipt-text-outline" label={`${venueName} · ${formatCop(totalCop)}`} />
      <Button label={t('receipts.claimAnother')} variant="text" onPress={onClaimAnother} />
    </SuccessScreen>
  );
}
