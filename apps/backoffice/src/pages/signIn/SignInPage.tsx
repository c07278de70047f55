import type { Session } from '@cocuyo/core';
import { loginRequestSchema } from '@cocuyo/core/schemas';
import { Button, PasswordInput, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { setSessionToken } from '../../api/sessionToken';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { PublicLayout } from '../../layout/PublicLayout';
import { useTranslator } from '../../locales/useTranslator';
import { PasswordResetPage } from './PasswordResetPage';

export function SignInPage(): ReactNode {
  const { t } = useTranslator();
  const [isResettingPassword, passwordReset] = useDisclosure();
  const form = useApiForm({
    initialValues: { email: '', password: '' },
    schema: loginRequestSchema,
    sendRequest: (request) => apiClient.post<Session>('/auth/login', request),
    onSuccess: ({ token }) => setSessionToken(token),
  });

  if (isResettingPassword) {
    return (
      <PasswordResetPage initialEmail={form.fields.values.email} onBack={passwordReset.close} />
    );
  }
  return (
    <PublicLayout title={t('signIn.title')} description={t('signIn.description')}>
      <Form form={form} submitLabel={t('signIn.submit')}>
        <TextInput
          type="email"
          autoComplete="username"
          label={t('common.email')}
          {...form.fields.getInputProps('email')}
        />
        <PasswordInput
          autoComplete="current-password"
          label={t('signIn.password')}
          {...form.fields.getInputProps('password')}
        />
      </Form>
      <Button variant="transparent" onClick={passwordReset.open}>
        {t('signIn.forgotPassword')}
      </Button>
    </PublicLayout>
  );
}
