import type { VenueEvent } from '@cocuyo/core';
import {
  createEventRequestSchema,
  rescheduleEventRequestSchema,
  updateEventRequestSchema,
} from '@cocuyo/core/schemas';
import { Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { Form } from '../../forms/Form';
import { formatDateTimeField, parseDateTimeField } from '../../forms/parseFields';
import { type FieldGroupProps, useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

type EventTimes = Pick<VenueEvent, 'startsAt' | 'endsAt'>;

interface EventFormProps {
  event: VenueEvent;
  onClose: () => void;
}

function parseTimeFields({ startsAt, endsAt }: EventTimes): EventTimes {
  return { startsAt: parseDateTimeField(startsAt), endsAt: parseDateTimeField(endsAt) };
}

function TitleFields({ fields }: FieldGroupProps<'title' | 'genre'>): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <TextInput label={t('events.title')} data-autofocus {...fields.getInputProps('title')} />
      <TextInput
        label={t('events.genre')}
        description={t('events.genreHint')}
        {...fields.getInputProps('genre')}
      />
    </>
  );
}

function TimeFields({ fields }: FieldGroupProps<keyof EventTimes>): ReactNode {
  const { t } = useTranslator();
  return (['startsAt', 'endsAt'] as const).map((field) => (
    <TextInput
      key={field}
      type="datetime-local"
      label={t(`events.${field}`)}
      description={t('common.bogotaTime')}
      {...fields.getInputProps(field)}
    />
  ));
}

export function CreateEventForm(): ReactNode {
  const { t } = useTranslator();
  const venue = useVenue();
  const navigate = useNavigate();
  const form = useApiForm({
    initialValues: { title: '', genre: '', startsAt: '', endsAt: '' },
    schema: createEventRequestSchema,
    parseValues: (values) => ({ ...values, ...parseTimeFields(values), venueId: venue.id }),
    sendRequest: (request, config) => apiClient.post<VenueEvent>('/manage/events', request, config),
    onSuccess: (event) => navigate(event.id),
  });

  return (
    <Form form={form} submitLabel={t('events.create')}>
      <TitleFields fields={form.fields} />
      <TimeFields fields={form.fields} />
    </Form>
  );
}

export function EditEventForm({ event, onClose }: EventFormProps): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: { title: event.title, genre: event.genre },
    schema: updateEventRequestSchema,
    sendRequest: (request) => apiClient.patch(`/manage/events/${event.id}`, request),
    onSuccess: onClose,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <TitleFields fields={form.fields} />
    </Form>
  );
}

export function RescheduleEventForm({ event, onClose }: EventFormProps): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: {
      startsAt: formatDateTimeField(event.startsAt),
      endsAt: formatDateTimeField(event.endsAt),
    },
    schema: rescheduleEventRequestSchema,
    parseValues: parseTimeFields,
    sendRequest: (request) => apiClient.post(`/manage/events/${event.id}/reschedule`, request),
    onSuccess() {
      showSuccess(t('events.rescheduled'));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('events.reschedule')}>
      <Text>{t('events.rescheduleHint')}</Text>
      <TimeFields fields={form.fields} />
    </Form>
  );
}
