import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { Badge, Button, type ButtonProps, EmptyState, ScrollScreen } from '../ui';

interface SuccessScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
  coinsEarned?: number;
}

/** Confirms a completed payment. */
export function SuccessScreen({
  title,
  message,
  action,
  coinsEarned = 0,
  children,
}: PropsWithChildren<SuccessScreenProps>): ReactNode {
  const { t, formatCoins } = useTranslation();
  const { haptics } = useServices();
  useEffect(() => haptics.playResult('success'), [haptics]);

  return (
    <ScrollScreen footer={<Button {...action} />}>
      <EmptyState illustration="success" title={title} message={message}>
        {coinsEarned > 0 && (
          <Badge
            tone="accent"
            icon="star-four-points"
            label={t('checkout.coinsEarned', { coins: formatCoins(coinsEarned) })}
          />
        )}
        {children}
      </EmptyState>
    </ScrollScreen>
  );
}
