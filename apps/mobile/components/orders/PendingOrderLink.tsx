import { type ReactNode, useEffect } from 'react';
import { useAppDispatch, usePolling, useTranslation } from '../../hooks';
import { api, TAGS_CHANGED_BY_ORDER } from '../../store/api';
import { Group, ListRow } from '../ui';

const POLL_INTERVAL_MS = 10_000;

interface PendingOrderLinkProps {
  title: string;
  amountCop: number;
  onPress: () => void;
}

/** Leads from Home back to an order that is still pending, also after the app was closed. */
export function PendingOrderLink({ title, amountCop, onPress }: PendingOrderLinkProps): ReactNode {
  const { formatCop } = useTranslation();
  const dispatch = useAppDispatch();

  usePolling(() => dispatch(api.util.invalidateTags(['PendingOrders'])), POLL_INTERVAL_MS);
  // The link unmounts when its order settles, which may have changed the wallet and the passes.
  useEffect(() => () => void dispatch(api.util.invalidateTags(TAGS_CHANGED_BY_ORDER)), [dispatch]);

  return (
    <Group>
      <ListRow
        icon="credit-card-clock-outline"
        color="accent"
        title={title}
        subtitle={formatCop(amountCop)}
        onPress={onPress}
      />
    </Group>
  );
}
