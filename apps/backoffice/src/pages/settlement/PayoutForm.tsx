import { payoutRequestSchema } from '@cocuyo/core/schemas';
import { Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { AmountInput } from '../../forms/AmountInput';
import { Form } from '../../forms/Form';
import { parseIntegerField } from '../../forms/parseFields';
import { useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

interface PayoutFormProps {
  owedCop: number;
  onClose: () => void;
}

export function PayoutForm({ owedCop, onClose }: PayoutFormProps): ReactNode {
  const { t, formatCop } = useTranslator();
  const venue = useVenue();
  const form = useApiForm({
    initialValues: { amountCop: '', reference: '' },
    schema: payoutRequestSchema,
    parseValues: (values) => ({ ...values, amountCop: parseIntegerField(values.amountCop) }),
    sendRequest: (request, config) =>
      apiClient.post(`/admin/venues/${venue.id}/payouts`, request, config),
    onSuccess() {
      showSuccess(t('payouts.recorded'));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('payouts.record')}>
      <Text>{t('payouts.recordHint', { venue: venue.name, amount: formatCop(owedCop) })}</Text>
      <AmountInput
        label={t('common.amount')}
        data-autofocus
        {...form.fields.getInputProps('amountCop')}
      />
      <TextInput label={t('payouts.reference')} {...form.fields.getInputProps('reference')} />
    </Form>
  );
}
