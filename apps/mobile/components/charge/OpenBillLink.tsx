import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useIsOnline, usePolling, useTranslation } from '../../hooks';
import { hasErrorCode } from '../../services/api/requestError';
import { useGetStaffBillQuery } from '../../store/chargeApi';
import { Group, ListRow } from '../ui';

const POLL_INTERVAL_MS = 5_000;

interface OpenBillLinkProps {
  billId: string;
  /** Called once the bill is paid, cancelled, expired or deleted. */
  onClosed: () => void;
}

/** Leads back to a bill that a guest can still pay after staff left its screen. */
export function OpenBillLink({ billId, onClosed }: OpenBillLinkProps): ReactNode {
  const { t, formatCop } = useTranslation();
  const isOnline = useIsOnline();
  const { data: bill, error, refetch } = useGetStaffBillQuery(billId);
  usePolling(() => isOnline && refetch(), POLL_INTERVAL_MS);

  const isClosed = bill ? bill.status !== 'open' : hasErrorCode(error, 'not_found');
  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (isClosed) handleClosed();
  }, [isClosed]);

  if (!bill || isClosed) return null;
  return (
    <Group>
      <ListRow
        icon="receipt-text-outline"
        color="accent"
        title={t('charge.openBill')}
        subtitle={formatCop(bill.totalCop)}
        onPress={() => router.navigate(`/charge/bills/${billId}`)}
      />
    </Group>
  );
}
