import { type AccountHoldings, DELETION_GRACE_DAYS } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import {
  useCancelDeletionMutation,
  useGetAccountHoldingsQuery,
  useRequestDeletionMutation,
} from '../../store/accountApi';
import { FormIntro } from '../auth/FormIntro';
import {
  Button,
  CardSkeleton,
  ConfirmationSheet,
  DetailHeader,
  Group,
  ListRow,
  navigateBack,
  Notice,
  QueryFallback,
  ScrollScreen,
  Section,
  showToast,
} from '../ui';
import { HoldingsPanel } from './HoldingsPanel';

/** Erasure waits for the last ticket to end. */
function getErasureTime(erasureDueAt: string, { lastTicketEndsAt }: AccountHoldings): Date {
  return new Date(Math.max(Date.parse(erasureDueAt), Date.parse(lastTicketEndsAt ?? erasureDueAt)));
}

export function DeleteAccountScreen(): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const erasureDueAt = useCurrentUser()?.erasureDueAt;
  const holdingsQuery = useGetAccountHoldingsQuery();
  const holdings = holdingsQuery.data;
  const header = <DetailHeader title={t('account.deletion.title')} />;

  if (!holdings) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback queries={[holdingsQuery]} skeleton={<CardSkeleton count={2} />} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      key={erasureDueAt}
      header={header}
      footer={erasureDueAt ? <CancelDeletionButton /> : <RequestDeletionButton />}
    >
      {erasureDueAt ? (
        <FormIntro
          title={t('account.deletion.pendingTitle')}
          message={formatDateTime(getErasureTime(erasureDueAt, holdings))}
        />
      ) : null}
      <HoldingsPanel holdings={holdings} />
      <Section title={t('account.deletion.consequences')}>
        <Group>
          <ListRow
            icon="calendar-clock-outline"
            title={t('account.deletion.graceTitle', { days: DELETION_GRACE_DAYS })}
            subtitle={t('account.deletion.graceMessage')}
          />
          <ListRow
            icon="account-off-outline"
            title={t('account.deletion.erasedTitle')}
            subtitle={t('account.deletion.erasedMessage')}
          />
          <ListRow
            icon="receipt-text-outline"
            title={t('account.deletion.keptTitle')}
            subtitle={t('account.deletion.keptMessage')}
          />
        </Group>
      </Section>
    </ScrollScreen>
  );
}

function RequestDeletionButton(): ReactNode {
  const { t, translateError } = useTranslation();
  const [requestDeletion, { isLoading, error }] = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {error && <Notice tone="error" message={translateError(error)} />}
      <Button
        variant="destructive"
        label={t('account.deletion.request')}
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { days: DELETION_GRACE_DAYS })}
        confirmLabel={t('account.deletion.confirm')}
        variant="destructive"
        onConfirm={() => requestDeletion()}
      />
    </>
  );
}

function CancelDeletionButton(): ReactNode {
  const { t, translateError } = useTranslation();
  const [cancelDeletion, { isLoading, error }] = useCancelDeletionMutation();

  async function handlePress(): Promise<void> {
    if ((await cancelDeletion()).error) return;
    showToast('success', t('account.deletion.cancelled'));
    navigateBack();
  }

  return (
    <>
      {error && <Notice tone="error" message={translateError(error)} />}
      <Button label={t('account.deletion.cancel')} isLoading={isLoading} onPress={handlePress} />
    </>
  );
}
