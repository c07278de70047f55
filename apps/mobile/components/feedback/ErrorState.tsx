import type { ReactNode } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t, translateError } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={t('common.errors.title')}
      message={translateError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
