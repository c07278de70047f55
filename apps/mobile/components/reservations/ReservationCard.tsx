import {
  formatBogotaDateTime,
  getReservationTargetStatuses,
  type Reservation,
  type ReservationStatus,
} from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { Tone } from '../../constants/theme';
import { useIsOnline, useTranslation } from '../../hooks';
import { useCancelReservationMutation } from '../../store/reservationsApi';
import {
  Badge,
  Button,
  ConfirmationSheet,
  Group,
  type IconName,
  ListRow,
  showToast,
  Touchable,
} from '../ui';
import { EventHeader } from '../venues/EventHeader';

const STATUS_BADGES: Record<ReservationStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'accent', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check' },
  declined: { tone: 'error', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
  no_show: { tone: 'neutral', icon: 'account-off-outline' },
};

interface ReservationCardProps {
  reservation: Reservation;
  now: Date;
}

export function ReservationCard({ reservation, now }: ReservationCardProps): ReactNode {
  const { t, translateError, language } = useTranslation();
  const isOnline = useIsOnline();
  const [cancelReservation, { isLoading }] = useCancelReservationMutation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const { id, venue, venueId, dateTime, partySize, note, status } = reservation;

  async function handleCancel(): Promise<void> {
    const { error } = await cancelReservation(id);
    if (error) showToast('error', translateError(error));
    else showToast('success', t('reservations.cancelled'));
  }

  return (
    <>
      <Group>
        <Touchable onPress={() => router.navigate(`/venues/${venueId}`)}>
          <EventHeader event={{ title: venue.name, startsAt: dateTime }} />
        </Touchable>
        <ListRow
          icon="account-multiple-outline"
          title={t('reservations.people', { count: partySize })}
          value={<Badge {...STATUS_BADGES[status]} label={t(`reservations.statuses.${status}`)} />}
        />
        {note ? <ListRow icon="message-text-outline" title={note} /> : null}
        {getReservationTargetStatuses(reservation, now).includes('cancelled') && (
          <Button
            size="compact"
            variant="text"
            label={t('reservations.cancel')}
            accessibilityLabel={t('reservations.cancelLabel', { venue: venue.name })}
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={() => setIsConfirmationOpen(true)}
          />
        )}
      </Group>
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title={t('reservations.cancelTitle')}
        message={t('reservations.cancelMessage', {
          venue: venue.name,
          dateTime: formatBogotaDateTime(dateTime, language),
        })}
        confirmLabel={t('reservations.confirmCancel')}
        cancelLabel={t('reservations.keep')}
        variant="destructive"
        onConfirm={handleCancel}
      />
    </>
  );
}
