import { Button, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';
import { showFailure, showSuccess } from './notifications';

interface RequestButtonProps extends ButtonProps {
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
}

/** Sends a request without asking first, and reports the result in a notification. */
export function RequestButton({
  sendRequest,
  successMessage,
  ...buttonProps
}: RequestButtonProps): ReactNode {
  const { translateError } = useTranslator();
  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => successMessage && showSuccess(successMessage),
    onError: (error) => showFailure(translateError(error)),
  });

  function handleClick({ detail: clickCount }: MouseEvent): void {
    // By the second click of a double click, another row's button can be under the pointer.
    if (clickCount <= 1) {
      mutation.mutate();
    }
  }

  return <Button {...buttonProps} loading={mutation.isPending} onClick={handleClick} />;
}
