import { EMAIL_CODE_LIFETIME_MINUTES } from '@cocuyo/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useAppDispatch, useTranslation } from '../../hooks';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import { CodeField } from '../emailCodes/CodeField';
import { SendCodeButton } from '../emailCodes/SendCodeButton';
import { DetailHeader, Form, FormScreen, Group, SubmitButton } from '../ui';
import { NewPasswordField } from './accountFields';
import { FormIntro } from './FormIntro';
import { createAccountRules } from './validation';

const INITIAL_VALUES = { code: '', newPassword: '' };

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestResetCode] = useRequestResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const { code, newPassword } = createAccountRules(t);
  if (!email) return <Redirect href="/forgot-password" />;

  async function handleSubmit(values: typeof INITIAL_VALUES): Promise<void> {
    await dispatch(startSession(await resetPassword({ ...values, email }).unwrap()));
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={object({ code, newPassword })}
      errorFields={{ invalid_email_code: 'code' }}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={t('auth.reset.title')} />}
        footer={<SubmitButton label={t('auth.reset.submit')} />}
      >
        <FormIntro
          title={t('emailCodes.title')}
          message={t('auth.reset.codeMessage', { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
        />
        <CodeField completionAction="focusNext" />
        <Group>
          <NewPasswordField
            name="newPassword"
            label={t('auth.fields.newPassword')}
            returnKeyType="go"
          />
        </Group>
        <SendCodeButton
          variant="text"
          label={t('emailCodes.resend')}
          onSend={() => requestResetCode({ email }).unwrap()}
        />
      </FormScreen>
    </Form>
  );
}
