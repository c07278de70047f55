import type { InvoiceBreakdown, ReceiptDetail } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks';
import { localizeDecimal } from '../../locales';
import { Divider, Fill, Panel, Row, SplitRow, SplitRowBody, SummaryRow, Text } from '../ui';
import { formatIssueTime } from './receiptFormatting';

function BreakdownRows({ breakdown }: { breakdown: InvoiceBreakdown }): ReactNode {
  const { t, formatCop, language } = useTranslation();
  const { lines, taxes, tipCop, otherChargesCop, discountCop } = breakdown;
  const totals = [
    {
      label: t('receipts.subtotal'),
      amountCop: lines.reduce((sum, line) => sum + line.totalCop, 0),
    },
    { label: t('receipts.discount'), amountCop: -discountCop },
    ...taxes.map(({ name, percent, amountCop }) => {
      const rate = percent === null ? '' : ` ${localizeDecimal(percent, language)}%`;
      return { label: (name || t('receipts.tax')) + rate, amountCop };
    }),
    { label: t('receipts.tip'), amountCop: tipCop },
    { label: t('receipts.otherCharges'), amountCop: otherChargesCop },
  ].filter(({ amountCop }) => amountCop !== 0);

  return (
    <>
      {lines.map(({ quantity, description, totalCop }, index) => (
        <Row key={index} accessible style={styles.line}>
          <Text color="secondaryText">{localizeDecimal(quantity, language)}×</Text>
          <Fill>
            <SplitRow style={styles.line}>
              <SplitRowBody>
                <Text>{description}</Text>
              </SplitRowBody>
              <Text>{formatCop(totalCop)}</Text>
            </SplitRow>
          </Fill>
        </Row>
      ))}
      <Divider />
      {totals.map(({ label, amountCop }, index) => (
        <SummaryRow key={index} label={label} value={formatCop(amountCop)} />
      ))}
    </>
  );
}

/** The invoice, laid out like the printed receipt. */
export function InvoicePanel({ receipt }: { receipt: ReceiptDetail }): ReactNode {
  const translator = useTranslation();
  const { t, formatCop } = translator;

  return (
    <Panel>
      <View>
        <Text variant="headline" role="heading" align="center">
          {receipt.venueName}
        </Text>
        <Text variant="secondary" color="secondaryText" align="center">
          {formatIssueTime(receipt, translator)}
        </Text>
      </View>
      <Divider />
      {receipt.breakdown && <BreakdownRows breakdown={receipt.breakdown} />}
      <SummaryRow variant="total" label={t('common.total')} value={formatCop(receipt.totalCop)} />
      {receipt.creditedCop > 0 && (
        <SummaryRow label={t('receipts.creditNotes')} value={formatCop(-receipt.creditedCop)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
