import {
  formatBogotaTime,
  getReservationTargetStatuses,
  type ManagedReservation,
} from '@cocuyo/core';
import { ActionIcon, Box, Card, Group, Text } from '@mantine/core';
import { IconPhone } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { ConfirmButton } from '../../components/ConfirmButton';
import { RequestButton } from '../../components/RequestButton';
import { StatusBadge, type StatusTone } from '../../components/StatusBadge';
import { useTranslator } from '../../locales/useTranslator';

const STATUS_TONES: Record<ManagedReservation['status'], StatusTone> = {
  pending: 'attention',
  confirmed: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
  no_show: 'negative',
};

export function ReservationCard({ reservation }: { reservation: ManagedReservation }): ReactNode {
  const { t } = useTranslator();
  const { id, guest, dateTime, partySize, note, status } = reservation;
  const targetStatuses = getReservationTargetStatuses(reservation, new Date());

  return (
    <Card component="article" aria-label={guest.name} padding="md">
      <Group wrap="nowrap" align="flex-start" gap="sm">
        <Box flex={1} miw={0}>
          <Group gap="xs">
            <Text fz={22} fw={700}>
              {formatBogotaTime(dateTime)}
            </Text>
            <StatusBadge tone={STATUS_TONES[status]} label={t(`reservations.statuses.${status}`)} />
          </Group>
          <Text fw={500}>{guest.name || t('common.erasedAccount')}</Text>
          <Text>{t('reservations.partySize', { count: partySize })}</Text>
          <Text size="sm" c="dimmed">
            {note}
          </Text>
        </Box>
        {guest.phone && (
          <ActionIcon
            component="a"
            href={`tel:${guest.phone}`}
            title={guest.phone}
            aria-label={t('reservations.call', { phone: guest.phone })}
            variant="default"
            size={44}
            radius="xl"
          >
            <IconPhone size={20} />
          </ActionIcon>
        )}
      </Group>
      {targetStatuses.length > 0 && (
        <Group grow gap="xs" mt="auto" pt="sm">
          {targetStatuses.includes('declined') && (
            <ConfirmButton
              label={t('reservations.decline')}
              title={t('reservations.declineTitle')}
              message={t('reservations.declineMessage', { name: guest.name })}
              successMessage={t('reservations.declined')}
              sendRequest={() => apiClient.post(`/manage/reservations/${id}/decline`)}
            />
          )}
          {targetStatuses.includes('no_show') && (
            <ConfirmButton
              label={t('reservations.markNoShow')}
              title={t('reservations.noShowTitle')}
              message={t('reservations.noShowMessage', { name: guest.name })}
              successMessage={t('reservations.markedNoShow')}
              sendRequest={() => apiClient.post(`/manage/reservations/${id}/no-show`)}
            />
          )}
          {targetStatuses.includes('confirmed') && (
            <RequestButton
              successMessage={t('reservations.confirmed')}
              sendRequest={() => apiClient.post(`/manage/reservations/${id}/confirm`)}
            >
              {t('common.confirm')}
            </RequestButton>
          )}
        </Group>
      )}
    </Card>
  );
}
