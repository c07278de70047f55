import {
  MAX_PARTY_SIZE,
  MIN_PARTY_SIZE,
  MINUTE_MS,
  parseBogotaDateTime,
  type Venue,
} from '@cocuyo/core';
import { router } from 'expo-router';
import { useField } from 'formik';
import { type ReactNode, useState } from 'react';
import { useIdempotentMutation, useIsOnline, useServerTime, useTranslation } from '../../hooks';
import { useCreateReservationMutation } from '../../store/reservationsApi';
import {
  DetailHeader,
  Form,
  FormScreen,
  Group,
  ListRow,
  Notice,
  showToast,
  Stepper,
  SubmitButton,
  type SubmitOutcome,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '../ui';
import { VenueRow } from '../venues/VenueRow';
import { DateTimeFields } from './DateTimeFields';
import {
  createDefaultValues,
  createReservationSchema,
  type ReservationValues,
  splitDateTime,
} from './reservationValues';

function PartySizeField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<number>('partySize');
  return (
    <ListRow
      icon="account-multiple-outline"
      title={t('reservations.partySize')}
      trailing={
        <Stepper value={value} min={MIN_PARTY_SIZE} max={MAX_PARTY_SIZE} onChange={setValue} />
      }
    />
  );
}

export function ReserveForm({ venue }: { venue: Venue }): ReactNode {
  const { t, translateError } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const isOnline = useIsOnline();
  const [createReservation] = useCreateReservationMutation();
  const mutation = useIdempotentMutation(`reservation.${venue.id}`, createReservation);

  // A request whose response was lost fills the form, so that sending it again reuses its key.
  const [initialValues] = useState<ReservationValues>(() => {
    if (!mutation.unconfirmedBody) return createDefaultValues(venue.hours, now);
    const { dateTime, partySize, note } = mutation.unconfirmedBody;
    return { ...splitDateTime(dateTime), partySize, note };
  });

  async function submitReservation(values: ReservationValues): Promise<SubmitOutcome> {
    const reservation = await mutation.submitRequest({
      venueId: venue.id,
      dateTime: parseBogotaDateTime(values.date, values.time).toISOString(),
      partySize: values.partySize,
      note: values.note,
    });
    if (!reservation) return 'unsaved';
    showToast('success', t('reservations.requested', { venue: venue.name }));
    router.dismissTo('/reservations');
    return 'saved';
  }

  const footer = (
    <>
      {mutation.error !== undefined && (
        <Notice tone="error" message={translateError(mutation.error)} />
      )}
      <SubmitButton label={t('reservations.submit')} isDisabled={!isOnline} />
    </>
  );

  return (
    <Form
      initialValues={initialValues}
      validationSchema={createReservationSchema(venue.hours, now, t)}
      onSubmit={submitReservation}
    >
      <FormScreen header={<DetailHeader title={t('reservations.reserveTable')} />} footer={footer}>
        <VenueRow venue={venue} onPress={() => router.navigate(`/venues/${venue.id}`)} />
        <DateTimeFields hours={venue.hours} now={now} />
        <Group>
          <PartySizeField />
          <TextField
            name="note"
            icon="message-text-outline"
            label={t('reservations.note')}
            placeholder={t('reservations.notePlaceholder')}
            multiline
            returnKeyType="default"
            submitBehavior="newline"
            onSubmitEditing={undefined}
          />
        </Group>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('reservations.explanation')}
        </Text>
      </FormScreen>
      <UnsavedChangesGuard />
    </Form>
  );
}
