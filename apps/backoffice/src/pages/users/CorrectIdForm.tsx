import { ID_TYPES, type User } from '@cocuyo/core';
import { correctIdRequestSchema } from '@cocuyo/core/schemas';
import { NativeSelect, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useTranslator } from '../../locales/useTranslator';

export function CorrectIdForm({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: { idType: user.idType ?? 'CC', idNumber: user.idNumber ?? '' },
    schema: correctIdRequestSchema,
    sendRequest: (request) => apiClient.patch(`/admin/users/${user.id}`, request),
    onSuccess() {
      showSuccess(t('common.saved'));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Text>{t('users.correctIdHint')}</Text>
      <NativeSelect
        label={t('users.idType')}
        data={ID_TYPES.map((value) => ({ value, label: t(`users.idTypes.${value}`) }))}
        {...form.fields.getInputProps('idType')}
      />
      <TextInput
        label={t('users.idNumber')}
        autoComplete="off"
        data-autofocus
        {...form.fields.getInputProps('idNumber')}
      />
    </Form>
  );
}
