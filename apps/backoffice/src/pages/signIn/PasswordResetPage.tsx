import type { Session } from '@cocuyo/core';
import { passwordResetRequestSchema, resetCodeRequestSchema } from '@cocuyo/core/schemas';
import { Button, PasswordInput, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { apiClient } from '../../api/apiClient';
import { setSessionToken } from '../../api/sessionToken';
import { RequestButton } from '../../components/RequestButton';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { PublicLayout } from '../../layout/PublicLayout';
import { useTranslator } from '../../locales/useTranslator';

const RESET_CODE_PATH = '/auth/password-reset/code';

interface CodeRequestFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

function CodeRequestForm({ initialEmail, onSent }: CodeRequestFormProps): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: { email: initialEmail },
    schema: resetCodeRequestSchema,
    sendRequest: (request) => apiClient.post(RESET_CODE_PATH, request),
    onSuccess: (_result, { email }) => onSent(email),
  });

  return (
    <Form form={form} submitLabel={t('passwordReset.sendCode')}>
      <TextInput
        type="email"
        autoComplete="username"
        label={t('common.email')}
        {...form.fields.getInputProps('email')}
      />
    </Form>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslator();
  const form = useApiForm({
    initialValues: { email, code: '', newPassword: '' },
    schema: passwordResetRequestSchema,
    sendRequest: (request) => apiClient.post<Session>('/auth/password-reset', request),
    onSuccess: ({ token }) => setSessionToken(token),
  });

  return (
    <>
      <Form form={form} submitLabel={t('passwordReset.submit')}>
        <TextInput
          inputMode="numeric"
          autoComplete="one-time-code"
          label={t('passwordReset.code')}
          {...form.fields.getInputProps('code')}
        />
        <PasswordInput
          autoComplete="new-password"
          label={t('passwordReset.newPassword')}
          {...form.fields.getInputProps('newPassword')}
        />
      </Form>
      <RequestButton
        variant="default"
        successMessage={t('passwordReset.codeSent', { email })}
        sendRequest={() => apiClient.post(RESET_CODE_PATH, { email })}
      >
        {t('passwordReset.resendCode')}
      </RequestButton>
    </>
  );
}

interface PasswordResetPageProps {
  initialEmail: string;
  onBack: () => void;
}

export function PasswordResetPage({ initialEmail, onBack }: PasswordResetPageProps): ReactNode {
  const { t } = useTranslator();
  const [email, setEmail] = useState<string | null>(null);

  return (
    <PublicLayout
      title={t('passwordReset.title')}
      description={email ? t('passwordReset.codeSent', { email }) : t('passwordReset.description')}
    >
      {email ? (
        <NewPasswordForm email={email} />
      ) : (
        <CodeRequestForm initialEmail={initialEmail} onSent={setEmail} />
      )}
      <Button variant="transparent" onClick={onBack}>
        {t('passwordReset.back')}
      </Button>
    </PublicLayout>
  );
}
