import { calculateNitCheckDigit, type ReceiptDetail } from '@cocuyo/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useServices, useTranslation } from '../../hooks';
import { deferLock } from '../../store/appLockThunks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useGetReceiptQuery } from '../../store/receiptsApi';
import {
  Button,
  Column,
  DetailHeader,
  Group,
  Panel,
  QueryFallback,
  Row,
  RowSkeleton,
  ScrollScreen,
  showToast,
  SummaryRow,
  Text,
} from '../ui';
import { getCoinStatus } from './coinStatus';
import { InvoicePanel } from './InvoicePanel';
import { CoinsBadge, TaxStatusBadge } from './receiptBadges';

function StatusRow({ badge, explanation }: { badge: ReactNode; explanation: string }): ReactNode {
  return (
    <Column accessible gap="small" style={styles.status}>
      <Row>{badge}</Row>
      <Text variant="secondary" color="secondaryText">
        {explanation}
      </Text>
    </Column>
  );
}

function ReceiptStatuses({ receipt }: { receipt: ReceiptDetail }): ReactNode {
  const { t } = useTranslation();
  const { rejectionCode, taxStatus } = receipt;
  const reason = rejectionCode ? t(`receipts.reasons.${rejectionCode}`) : '';

  return (
    <Group>
      <StatusRow
        badge={<CoinsBadge receipt={receipt} />}
        explanation={t(`receipts.coinExplanations.${getCoinStatus(receipt)}`, { reason })}
      />
      {!rejectionCode && (
        <StatusRow
          badge={<TaxStatusBadge taxStatus={taxStatus} />}
          explanation={t(`receipts.taxExplanations.${taxStatus}`)}
        />
      )}
    </Group>
  );
}

function ReceiptIdentifiers({ receipt }: { receipt: ReceiptDetail }): ReactNode {
  const { t } = useTranslation();
  const { invoiceNumber, issuerTaxId, cufe } = receipt;

  return (
    <Panel>
      {invoiceNumber ? (
        <SummaryRow label={t('receipts.invoiceNumber')} value={invoiceNumber} />
      ) : null}
      <SummaryRow
        label={t('receipts.issuerTaxId')}
        value={`${issuerTaxId}-${calculateNitCheckDigit(issuerTaxId)}`}
      />
      <Column gap="tiny">
        <Text variant="secondary" color="secondaryText">
          {t('receipts.cufe')}
        </Text>
        <Text variant="caption" selectable>
          {cufe}
        </Text>
      </Column>
    </Panel>
  );
}

export function ReceiptScreen(): ReactNode {
  const { t, translateError } = useTranslation();
  const { browser } = useServices();
  const dispatch = useAppDispatch();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const receiptQuery = useGetReceiptQuery(receiptId, ALWAYS_REFETCH);
  const receipt = receiptQuery.currentData;

  function openOfficialPage(url: string): void {
    dispatch(deferLock());
    browser.openPage(url).catch((error) => showToast('error', translateError(error)));
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={t('receipts.receipt')} />}
      onRefresh={receiptQuery.refetch}
      footer={
        receipt && (
          <Button
            label={t('receipts.openOfficial')}
            icon="open-in-new"
            variant="secondary"
            onPress={() => openOfficialPage(receipt.officialUrl)}
          />
        )
      }
    >
      {receipt ? (
        <>
          <InvoicePanel receipt={receipt} />
          <ReceiptStatuses receipt={receipt} />
          <ReceiptIdentifiers receipt={receipt} />
        </>
      ) : (
        <QueryFallback queries={[receiptQuery]} skeleton={<RowSkeleton count={6} />} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.panelHorizontal, paddingVertical: SPACING.panelVertical },
});
