import { Button, Group, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';
import { ErrorAlert } from './ErrorAlert';
import { showSuccess } from './notifications';

export interface ConfirmationProps {
  color?: 'danger' | 'accent';
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
  onClose: () => void;
}

/** The content of a dialog that asks before sending a request. */
export function Confirmation({
  color = 'danger',
  message,
  confirmLabel,
  successMessage,
  sendRequest,
  onClose,
}: ConfirmationProps): ReactNode {
  const { t, translateError } = useTranslator();
  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showSuccess(successMessage);
      onClose();
    },
  });

  return (
    <Stack>
      <Text>{message}</Text>
      {mutation.error && <ErrorAlert>{translateError(mutation.error)}</ErrorAlert>}
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {t('common.goBack')}
        </Button>
        <Button color={color} loading={mutation.isPending} onClick={() => mutation.mutate()}>
          {confirmLabel}
        </Button>
      </Group>
    </Stack>
  );
}
