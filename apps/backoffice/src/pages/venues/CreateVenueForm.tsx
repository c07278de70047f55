import type { ManagedVenue } from '@cocuyo/core';
import { createVenueRequestSchema } from '@cocuyo/core/schemas';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { Form } from '../../forms/Form';
import { parseCoordinatesField, parsePercentageField } from '../../forms/parseFields';
import { useApiForm } from '../../forms/useApiForm';
import { useTranslator } from '../../locales/useTranslator';
import { ContractFields, IdentityFields, LocationFields } from './venueFields';

export function CreateVenueForm(): ReactNode {
  const { t } = useTranslator();
  const navigate = useNavigate();
  const form = useApiForm({
    initialValues: {
      name: '',
      category: 'club',
      address: '',
      neighborhood: '',
      city: '',
      coordinates: '',
      taxId: '',
      commissionBasisPoints: '',
    },
    schema: createVenueRequestSchema,
    parseValues: (values) => ({
      ...values,
      ...parseCoordinatesField(values.coordinates),
      commissionBasisPoints: parsePercentageField(values.commissionBasisPoints),
    }),
    sendRequest: (request, config) =>
      apiClient.post<ManagedVenue>('/admin/venues', request, config),
    onSuccess(venue) {
      showSuccess(t('venues.created'));
      void navigate(`/venues/${venue.id}/team`);
    },
  });

  return (
    <Form form={form} submitLabel={t('venues.create')}>
      <IdentityFields fields={form.fields} />
      <LocationFields fields={form.fields} />
      <ContractFields fields={form.fields} />
    </Form>
  );
}
