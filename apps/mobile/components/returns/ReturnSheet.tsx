import { formatBogotaDateTime, MAX_BALANCE_COP, type ReturnPreview } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useIdempotentMutation, useServices, useTranslation } from '../../hooks';
import { useGetReturnPreviewQuery, useReturnTicketMutation } from '../../store/returnsApi';
import { PayButton } from '../orders/PayButton';
import { Button, Column, Notice, QueryFallback, RowSkeleton, Sheet, showToast, Text } from '../ui';
import { RefundSummary } from './RefundSummary';

interface ReturnSheetProps {
  ticketId: string;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that each opening loads a new preview. */
export function ReturnSheet({ ticketId, onClose }: ReturnSheetProps): ReactNode {
  const { t, language, formatCop } = useTranslation();
  const { haptics } = useServices();
  // Not refetched: after a lost response, a new preview would replace the retry with a refusal.
  const query = useGetReturnPreviewQuery(ticketId, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const [returnTicket] = useReturnTicketMutation();
  const mutation = useIdempotentMutation('return', returnTicket);
  const preview = query.data;
  const deadline = preview?.deadline ? formatBogotaDateTime(preview.deadline, language) : '';

  async function handleReturn({ refund, purchaser }: ReturnPreview): Promise<void> {
    if (!(await mutation.submitRequest({ ticketId }))) return;
    const isRefundedToUser = purchaser === null && refund.balanceCop > 0;
    const amount = formatCop(refund.balanceCop);
    haptics.playResult('success');
    showToast(
      'success',
      isRefundedToUser ? t('returns.refunded', { amount }) : t('returns.returned'),
    );
    onClose();
  }

  if (preview?.errorCode) {
    return (
      <Sheet isOpen onClose={onClose} title={t('returns.refusedTitle')}>
        <Notice
          message={t(`returns.reasons.${preview.errorCode}`, {
            deadline,
            maximum: formatCop(MAX_BALANCE_COP),
          })}
        />
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('returns.title')}>
      {preview ? (
        <>
          <Text color="secondaryText" align="center">
            {t('returns.deadline', { deadline })}
          </Text>
          <RefundSummary preview={preview} />
          <Column gap="small">
            <PayButton
              label={t('returns.confirm')}
              offlineMessage={t('returns.offline')}
              mutation={mutation}
              onPress={() => handleReturn(preview)}
            />
            <Button
              label={t('returns.keep')}
              variant="secondary"
              isDisabled={mutation.isSubmitting}
              onPress={onClose}
            />
          </Column>
        </>
      ) : (
        <QueryFallback queries={[query]} skeleton={<RowSkeleton count={3} />} />
      )}
    </Sheet>
  );
}
