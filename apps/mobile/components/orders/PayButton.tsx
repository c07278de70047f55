import type { ReactNode } from 'react';
import { type IdempotentMutation, useIsOnline, useTranslation } from '../../hooks';
import { Button, type ButtonProps, Notice } from '../ui';

export interface PayButtonProps extends Omit<ButtonProps, 'isLoading'> {
  mutation: Pick<IdempotentMutation<unknown, unknown>, 'error' | 'isSubmitting'>;
  /** Replaces the default, which speaks of purchases. */
  offlineMessage?: string;
}

/** A button that moves money: disabled offline, and under the reason of the last refusal. */
export function PayButton({
  mutation,
  offlineMessage,
  isDisabled,
  ...buttonProps
}: PayButtonProps): ReactNode {
  const { t, translateError } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice icon="cloud-off-outline" message={offlineMessage ?? t('checkout.offline')} />
      )}
      {isOnline && mutation.error !== undefined && (
        <Notice tone="error" message={translateError(mutation.error)} />
      )}
      <Button
        {...buttonProps}
        isDisabled={isDisabled || !isOnline}
        isLoading={mutation.isSubmitting}
      />
    </>
  );
}
