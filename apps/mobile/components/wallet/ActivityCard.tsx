import { formatInteger, type LedgerEntry } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Column, Fill, Group, type IconName, ListRow, Row, Text } from '../ui';
import { type ActivityItem, type ActivityKind, getEntryLabelKey } from './activityItems';

const ACTIVITY_ICONS: Record<ActivityKind, IconName> = {
  topUp: 'wallet-plus-outline',
  ticketPurchase: 'ticket-confirmation-outline',
  ticketRefund: 'cash-refund',
  admission: 'glass-cocktail',
  admissionReversal: 'undo-variant',
  creditLapse: 'timer-sand-complete',
  voucherPurchase: 'wallet-giftcard',
  payment: 'storefront-outline',
  paymentVoid: 'undo-variant',
  stampReward: 'star-circle-outline',
  stampReversal: 'undo-variant',
  giftOut: 'gift-outline',
  giftIn: 'gift-open-outline',
  receipt: 'receipt-text-outline',
};

const DETAIL_PATHS: Partial<Record<LedgerEntry['refType'], string>> = {
  venue_payment: '/payments',
  receipt: '/receipts',
};

function EntryLine({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t, formatCop, language } = useTranslation();
  const amount = entry.amountCop || entry.coins;
  const magnitude = entry.coins
    ? formatInteger(Math.abs(amount), language)
    : formatCop(Math.abs(amount));

  return (
    <Row accessible>
      <Fill>
        <Text variant="secondary" color="secondaryText">
          {t(getEntryLabelKey(entry))}
        </Text>
      </Fill>
      <Text variant="label" color={amount > 0 ? 'success' : 'text'}>
        {(amount > 0 ? '+' : '−') + magnitude}
      </Text>
    </Row>
  );
}

export function ActivityCard({ item }: { item: ActivityItem }): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const detailPath = DETAIL_PATHS[item.refType];
  return (
    <Group>
      <ListRow
        icon={ACTIVITY_ICONS[item.kind]}
        title={t(`wallet.activityKinds.${item.kind}`, { venue: item.venueName ?? '' })}
        subtitle={formatDateTime(item.createdAt)}
        onPress={detailPath ? () => router.navigate(`${detailPath}/${item.refId}`) : undefined}
      />
      <Column gap="small" style={styles.entries}>
        {item.entries.map((entry) => (
          <EntryLine key={entry.id} entry={entry} />
        ))}
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: SPACING.panelHorizontal, paddingVertical: SPACING.medium },
});
