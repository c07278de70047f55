import { formatBogotaTime, type VenuePayment } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Notice } from '../ui';

export function EarlierPaymentNotice({ payment }: { payment: VenuePayment }): ReactNode {
  const { t, formatCop } = useTranslation();
  return (
    <Notice
      tone="accent"
      message={t('payments.earlierPayment', {
        amount: formatCop(payment.totalCop),
        venue: payment.venueName,
        time: formatBogotaTime(payment.createdAt),
      })}
    />
  );
}
