import type { TicketType } from '@cocuyo/core';
import { createTicketTypeRequestSchema, updateTicketTypeRequestSchema } from '@cocuyo/core/schemas';
import { SimpleGrid, Switch, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { AmountInput } from '../../forms/AmountInput';
import { Form } from '../../forms/Form';
import { parseIntegerField } from '../../forms/parseFields';
import { useApiForm } from '../../forms/useApiForm';
import { useTranslator } from '../../locales/useTranslator';

const DEFAULT_RETURN_DEADLINE_HOURS = 24;

interface TicketTypeFormProps {
  eventId: string;
  /** The ticket type to edit. Without it, the form creates one. */
  ticketType?: TicketType;
  onClose: () => void;
}

export function TicketTypeForm({ eventId, ticketType, onClose }: TicketTypeFormProps): ReactNode {
  const { t, formatInteger } = useTranslator();
  const initialDeadlineHours = ticketType?.returnDeadlineHours ?? DEFAULT_RETURN_DEADLINE_HOURS;
  const form = useApiForm({
    initialValues: {
      name: ticketType?.name ?? '',
      priceCop: ticketType ? formatInteger(ticketType.priceCop) : '',
      creditCop: ticketType ? formatInteger(ticketType.creditCop) : '',
      capacity: ticketType ? formatInteger(ticketType.capacity) : '',
      returnable: ticketType?.returnable ?? true,
      returnDeadlineHours: String(initialDeadlineHours),
      isOnSale: ticketType?.status !== 'paused',
    },
    schema: ticketType ? updateTicketTypeRequestSchema : createTicketTypeRequestSchema,
    parseValues: (values) => ({
      ...values,
      priceCop: parseIntegerField(values.priceCop),
      creditCop: parseIntegerField(values.creditCop.trim() || '0'),
      capacity: parseIntegerField(values.capacity),
      returnDeadlineHours: values.returnable
        ? parseIntegerField(values.returnDeadlineHours)
        : initialDeadlineHours,
      status: values.isOnSale ? 'on_sale' : 'paused',
    }),
    sendRequest: (request, config) =>
      ticketType
        ? apiClient.patch(`/manage/ticket-types/${ticketType.id}`, request)
        : apiClient.post(`/manage/events/${eventId}/ticket-types`, request, config),
    onSuccess: onClose,
  });
  const { getInputProps, values } = form.fields;

  return (
    <Form form={form} submitLabel={t(ticketType ? 'common.save' : 'ticketTypes.publish')}>
      {ticketType && <Text>{t('ticketTypes.editHint')}</Text>}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label={t('common.name')} data-autofocus {...getInputProps('name')} />
        <TextInput
          label={t('ticketTypes.capacity')}
          inputMode="numeric"
          {...getInputProps('capacity')}
        />
        <AmountInput label={t('ticketTypes.price')} {...getInputProps('priceCop')} />
        <AmountInput
          label={t('ticketTypes.credit')}
          description={t('ticketTypes.creditHint')}
          {...getInputProps('creditCop')}
        />
      </SimpleGrid>
      <Switch
        label={t('ticketTypes.returnable')}
        {...getInputProps('returnable', { type: 'checkbox' })}
      />
      {values.returnable && (
        <TextInput
          label={t('ticketTypes.returnDeadline')}
          inputMode="numeric"
          {...getInputProps('returnDeadlineHours')}
        />
      )}
      {ticketType && (
        <Switch
          label={t('events.statuses.onSale')}
          {...getInputProps('isOnSale', { type: 'checkbox' })}
        />
      )}
    </Form>
  );
}
