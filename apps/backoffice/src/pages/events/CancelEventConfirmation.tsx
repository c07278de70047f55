import type { CancellationPreview } from '@cocuyo/core';
import { Card, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { useApiQuery } from '../../api/queries';
import { Confirmation } from '../../components/Confirmation';
import { QueryResult } from '../../components/QueryResult';
import { useTranslator } from '../../locales/useTranslator';

interface CancelEventConfirmationProps {
  eventId: string;
  onClose: () => void;
}

export function CancelEventConfirmation({
  eventId,
  onClose,
}: CancelEventConfirmationProps): ReactNode {
  const { t, formatCop } = useTranslator();
  // Never cached, so that the manager does not confirm against an earlier total.
  const preview = useApiQuery<CancellationPreview>(
    `/manage/events/${eventId}/cancellation-preview`,
    {},
    { gcTime: 0 },
  );

  return (
    <Stack>
      <QueryResult query={preview}>
        {({ refundTotalCop, ticketCount }) => (
          <>
            <Card>
              <Text size="sm" c="dimmed">
                {t('events.refundTotal', { count: ticketCount })}
              </Text>
              <Text fz={26} fw={700}>
                {formatCop(refundTotalCop)}
              </Text>
            </Card>
            <Confirmation
              message={t('events.cancelMessage')}
              confirmLabel={t('events.cancelAndRefund')}
              successMessage={t('events.cancelled')}
              sendRequest={() => apiClient.post(`/manage/events/${eventId}/cancel`)}
              onClose={onClose}
            />
          </>
        )}
      </QueryResult>
    </Stack>
  );
}
