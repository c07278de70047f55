import type { CreatedVenueApiKey } from '@cocuyo/core';
import { createVenueApiKeyRequestSchema } from '@cocuyo/core/schemas';
import { Button, Code, CopyButton, Group, Stack, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { apiClient } from '../../api/apiClient';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

export function CreateApiKeyForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const venue = useVenue();
  const [createdKey, setCreatedKey] = useState<string | null>(null);
  const form = useApiForm({
    initialValues: { name: '' },
    schema: createVenueApiKeyRequestSchema,
    sendRequest: (request) =>
      apiClient.post<CreatedVenueApiKey>(`/manage/venues/${venue.id}/api-keys`, request),
    onSuccess: ({ key }) => setCreatedKey(key),
  });

  if (createdKey === null) {
    return (
      <Form form={form} submitLabel={t('apiKeys.create')}>
        <TextInput
          label={t('common.name')}
          description={t('apiKeys.nameHint')}
          data-autofocus
          {...form.fields.getInputProps('name')}
        />
      </Form>
    );
  }
  return (
    <Stack>
      <Text>{t('apiKeys.shownOnce')}</Text>
      <Code block>{createdKey}</Code>
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {t('common.done')}
        </Button>
        <CopyButton value={createdKey}>
          {({ copied, copy }) => (
            <Button onClick={copy}>{t(copied ? 'apiKeys.copied' : 'apiKeys.copy')}</Button>
          )}
        </CopyButton>
      </Group>
    </Stack>
  );
}
