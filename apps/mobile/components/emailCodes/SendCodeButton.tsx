import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Button, type ButtonProps, showToast } from '../ui';

// A new code replaces the previous one, which may still be on its way.
const RESEND_DELAY_MS = 30_000;

interface SendCodeButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  onSend: () => Promise<unknown>;
}

export function SendCodeButton({ label, variant, onSend }: SendCodeButtonProps): ReactNode {
  const { t, translateError } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');

  useEffect(() => {
    if (status !== 'sent') return;
    const timer = setTimeout(() => setStatus('idle'), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function handlePress(): Promise<void> {
    setStatus('sending');
    try {
      await onSend();
      setStatus('sent');
    } catch (error) {
      setStatus('idle');
      showToast('error', translateError(error));
    }
  }

  return (
    <Button
      variant={variant}
      label={status === 'sent' ? t('emailCodes.sent') : label}
      icon={status === 'sent' ? 'check' : undefined}
      isLoading={status === 'sending'}
      isDisabled={status === 'sent'}
      onPress={handlePress}
    />
  );
}
