import type { Receipt } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks';
import { Panel, Row, SplitRow, SplitRowBody, Text, Touchable } from '../ui';
import { CoinsBadge, TaxStatusBadge } from './receiptBadges';
import { formatIssueTime } from './receiptFormatting';

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactNode {
  const translator = useTranslation();
  return (
    <Touchable onPress={() => router.navigate(`/receipts/${receipt.id}`)}>
      <Panel>
        <SplitRow style={styles.summary}>
          <SplitRowBody>
            <Text variant="bodyStrong">{receipt.venueName}</Text>
            <Text variant="secondary" color="secondaryText">
              {formatIssueTime(receipt, translator)}
            </Text>
          </SplitRowBody>
          <Text variant="bodyStrong">{translator.formatCop(receipt.totalCop)}</Text>
        </SplitRow>
        <Row gap="small" style={styles.badges}>
          <CoinsBadge receipt={receipt} />
          {receipt.claimStatus !== 'rejected' && <TaxStatusBadge taxStatus={receipt.taxStatus} />}
        </Row>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  badges: { flexWrap: 'wrap' },
});
