import { formatBogotaTime, isAwaitingVerification, type VenuePayment } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks';
import { ListRow, Text } from '../ui';

const STATE_COLORS = { paid: 'success', unverified: 'accent', voided: 'error' } as const;

export function StaffPaymentRow({ payment }: { payment: VenuePayment }): ReactNode {
  const { t, formatCop } = useTranslation();
  const state = isAwaitingVerification(payment) ? 'unverified' : payment.status;

  return (
    <ListRow
      title={payment.payerName}
      subtitle={`${formatBogotaTime(payment.createdAt)} · ${t(`charge.kinds.${payment.kind}`)}`}
      value={
        <View>
          <Text variant="bodyStrong" align="right" style={state === 'voided' && styles.voided}>
            {formatCop(payment.totalCop)}
          </Text>
          <Text variant="caption" align="right" color={STATE_COLORS[state]}>
            {t(`charge.states.${state}`)}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
