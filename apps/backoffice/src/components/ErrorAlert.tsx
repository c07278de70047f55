import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { PropsWithChildren, ReactNode } from 'react';

export function ErrorAlert({ children }: PropsWithChildren): ReactNode {
  return (
    <Alert color="danger" radius="lg" icon={<IconAlertCircle />}>
      {children}
    </Alert>
  );
}
