import { EMAIL_CODE_LIFETIME_MINUTES } from '@cocuyo/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { object } from 'yup';
import { useTranslation } from '../../hooks';
import { FormIntro } from '../auth/FormIntro';
import { createAccountRules } from '../auth/validation';
import { Column, DetailHeader, Form, FormScreen, SubmitButton } from '../ui';
import { CodeField } from './CodeField';

interface CodeEntryScreenProps {
  title: string;
  email: string;
  /** Replaces the default explanation. */
  message?: string;
  onSubmit: (code: string) => Promise<unknown>;
}

/** Asks for the code that was sent to `email`. `children` are secondary actions. */
export function CodeEntryScreen({
  title,
  email,
  message,
  onSubmit,
  children,
}: PropsWithChildren<CodeEntryScreenProps>): ReactNode {
  const { t } = useTranslation();
  const minutes = EMAIL_CODE_LIFETIME_MINUTES;
  return (
    <Form
      initialValues={{ code: '' }}
      validationSchema={object({ code: createAccountRules(t).code })}
      errorFields={{ invalid_email_code: 'code' }}
      onSubmit={({ code }) => onSubmit(code)}
    >
      <FormScreen
        header={<DetailHeader title={title} />}
        footer={<SubmitButton label={t('emailCodes.confirm')} />}
      >
        <FormIntro
          title={t('emailCodes.title')}
          message={message ?? t('emailCodes.message', { email, minutes })}
        />
        <CodeField completionAction="submit" />
        <Column gap="tiny">{children}</Column>
      </FormScreen>
    </Form>
  );
}
