import { Button, Card, Group, Skeleton, Stack } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';
import { EmptyPanel } from './EmptyPanel';
import { ErrorAlert } from './ErrorAlert';

const SKELETON_ROW_WIDTHS = ['45%', '30%', '40%', '25%'];

interface QueryResultProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or the data. A failed refresh keeps the last data. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  const { t, translateError } = useTranslator();

  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <ErrorAlert>{`${t('common.staleData')} ${translateError(query.error)}`}</ErrorAlert>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <EmptyPanel
        icon={IconAlertTriangle}
        title={t('common.loadFailed')}
        description={translateError(query.error)}
        action={<Button onClick={() => query.refetch()}>{t('common.retry')}</Button>}
      />
    );
  }
  return (
    <Card role="status" aria-busy aria-label={t('common.loading')}>
      <Stack gap="xl" py="xs">
        {SKELETON_ROW_WIDTHS.map((width) => (
          <Group key={width} justify="space-between">
            <Skeleton height={18} width={width} />
            <Skeleton height={18} width="15%" />
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
