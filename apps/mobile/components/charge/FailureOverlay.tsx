import { type ReactNode, useEffect } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { isClientError } from '../../services/api/requestError';
import { Button, ScanResultOverlay } from '../ui';

const FAILURE_APPEARANCES = {
  refused: { tone: 'error', icon: 'close-circle' },
  // The request failed, which says nothing about the code.
  unchecked: { tone: 'neutral', icon: 'cloud-off-outline' },
} as const;

interface FailureOverlayProps {
  failure: keyof typeof FAILURE_APPEARANCES;
  message: string;
  onDismiss: () => void;
}

export function FailureOverlay({ failure, message, onDismiss }: FailureOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  useEffect(() => haptics.playResult('error'), [haptics]);

  return (
    <ScanResultOverlay
      {...FAILURE_APPEARANCES[failure]}
      title={t(`charge.results.${failure}`)}
      message={message}
      footer={<Button label={t('charge.scanAgain')} variant="onMedia" onPress={onDismiss} />}
    />
  );
}

interface RequestFailureOverlayProps {
  error: unknown;
  onDismiss: () => void;
}

export function RequestFailureOverlay({ error, onDismiss }: RequestFailureOverlayProps): ReactNode {
  const { translateError } = useTranslation();
  return (
    <FailureOverlay
      failure={isClientError(error) ? 'refused' : 'unchecked'}
      message={translateError(error)}
      onDismiss={onDismiss}
    />
  );
}
