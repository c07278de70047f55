import { formatNit } from '@cocuyo/core';
import { updateVenueTermsRequestSchema } from '@cocuyo/core/schemas';
import { Card, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { ConfirmButton } from '../../components/ConfirmButton';
import { showSuccess } from '../../components/notifications';
import { Page } from '../../components/Page';
import { RequestButton } from '../../components/RequestButton';
import { Section } from '../../components/Section';
import { Form } from '../../forms/Form';
import { parsePercentageField } from '../../forms/parseFields';
import { useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { ContractFields } from './venueFields';

export function ContractPage(): ReactNode {
  const { t, language } = useTranslator();
  const venue = useVenue();
  const path = `/admin/venues/${venue.id}`;
  const form = useApiForm({
    initialValues: {
      taxId: formatNit(venue.taxId),
      commissionBasisPoints: (venue.commissionBasisPoints / 100).toLocaleString(language),
    },
    schema: updateVenueTermsRequestSchema,
    parseValues: (values) => ({
      ...values,
      commissionBasisPoints: parsePercentageField(values.commissionBasisPoints),
    }),
    sendRequest: (request) => apiClient.patch(path, request),
    onSuccess: () => showSuccess(t('common.saved')),
  });

  return (
    <Page title={t('navigation.contract')} description={t('contract.description')}>
      <Stack maw={680} gap="lg">
        <Card>
          <Form form={form} submitLabel={t('common.save')}>
            <ContractFields fields={form.fields} />
          </Form>
        </Card>
        <Section title={t('contract.suspension')}>
          <Card>
            <Group>
              <Text size="sm" flex="1 1 16rem">
                {t('contract.suspensionEffect')}
              </Text>
              {venue.status === 'active' ? (
                <ConfirmButton
                  label={t('contract.suspend')}
                  title={t('contract.suspendTitle', { name: venue.name })}
                  message={t('contract.suspensionEffect')}
                  successMessage={t('contract.suspended')}
                  sendRequest={() => apiClient.patch(path, { status: 'suspended' })}
                />
              ) : (
                <RequestButton
                  successMessage={t('contract.reactivated')}
                  sendRequest={() => apiClient.patch(path, { status: 'active' })}
                >
                  {t('contract.reactivate')}
                </RequestButton>
              )}
            </Group>
          </Card>
        </Section>
      </Stack>
    </Page>
  );
}
