import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useTranslation } from '../../hooks';
import { useRequestResetCodeMutation } from '../../store/authApi';
import { DetailHeader, EmailField, Form, FormScreen, Group, SubmitButton } from '../ui';
import { FormIntro } from './FormIntro';
import { createAccountRules } from './validation';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email: typedEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestResetCode] = useRequestResetCodeMutation();

  async function handleSubmit({ email }: { email: string }): Promise<void> {
    await requestResetCode({ email }).unwrap();
    router.navigate({ pathname: '/reset-password', params: { email: email.trim() } });
  }

  return (
    <Form
      initialValues={{ email: typedEmail }}
      validationSchema={object({ email: createAccountRules(t).email })}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={t('auth.reset.title')} />}
        footer={<SubmitButton label={t('emailCodes.send')} />}
      >
        <FormIntro title={t('auth.reset.emailTitle')} message={t('auth.reset.emailMessage')} />
        <Group>
          <EmailField name="email" label={t('auth.fields.email')} returnKeyType="send" autoFocus />
        </Group>
      </FormScreen>
    </Form>
  );
}
