import { CLAIM_FAILURE_CODES } from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices, useTranslation } from '../../hooks';
import type { Translator } from '../../locales';
import { hasErrorCode, isApiError, isClientError } from '../../services/api/requestError';
import { Button, Column, Notice, Sheet } from '../ui';
import type { ReceiptClaimState } from './useReceiptClaim';

const CLAIM_ERROR_CODES = [
  ...CLAIM_FAILURE_CODES,
  'already_claimed',
  'missing_cufe',
  'unsupported_document_type',
] as const;

function describeError(
  error: unknown,
  { t, translateError }: Translator,
): { title: string; advice: string } {
  const code = CLAIM_ERROR_CODES.find((errorCode) => hasErrorCode(error, errorCode));
  const title = code ? t(`receipts.reasons.${code}`) : t('receipts.claimFailed');
  // The API's text for these two codes is the title alone.
  if (code === 'already_claimed' || code === 'claim_window_closed') {
    return { title, advice: t(`receipts.advice.${code}`) };
  }
  return { title, advice: translateError(error) };
}

interface ClaimErrorSheetProps {
  claim: ReceiptClaimState;
  onClose: () => void;
}

/** Says why a claim failed and what to do. The scanner or the typed values stay beneath it. */
export function ClaimErrorSheet({ claim, onClose }: ClaimErrorSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { haptics } = useServices();
  const { error, request } = claim;

  useEffect(() => {
    if (error) haptics.playResult(isClientError(error) ? 'error' : 'warning');
  }, [error, haptics]);

  if (!error || !request) return null;
  const { title, advice } = describeError(error, translator);
  const ownReceiptId = isApiError(error) && error.details?.receiptId;

  function openOwnReceipt(): void {
    onClose();
    router.navigate(`/receipts/${ownReceiptId}`);
  }

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      {ownReceiptId ? (
        <Notice tone="success" message={t('receipts.advice.ownReceipt')} />
      ) : (
        <Notice tone={isClientError(error) ? 'error' : 'neutral'} message={advice} />
      )}
      <Column gap="small">
        {ownReceiptId ? (
          <Button label={t('receipts.viewReceipt')} onPress={openOwnReceipt} />
        ) : null}
        {!isClientError(error) && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => claim.submitClaim(request)}
          />
        )}
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
