import type { IdType } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useAppDispatch, useTranslation } from '../../hooks';
import { useSignUpMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import {
  DetailHeader,
  EmailField,
  Form,
  FormScreen,
  Group,
  SubmitButton,
  UnsavedChangesGuard,
} from '../ui';
import { NameField, NewPasswordField } from './accountFields';
import { ConsentField } from './ConsentField';
import { IdentityFields } from './IdentityFields';
import { ProviderButtons } from './ProviderButtons';
import { createAccountRules } from './validation';

const INITIAL_VALUES = {
  name: '',
  email: '',
  password: '',
  phone: '',
  idType: 'CC' as IdType,
  idNumber: '',
  acceptedTerms: false,
};

export function SignUpScreen(): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const { name, email, newPassword, phone, idNumber, acceptedTerms } = createAccountRules(t);
  const schema = object({ name, email, password: newPassword, phone, idNumber, acceptedTerms });

  async function handleSubmit(values: typeof INITIAL_VALUES): Promise<void> {
    const session = await signUp({ ...values, acceptedTerms: true, language }).unwrap();
    await dispatch(startSession(session));
  }

  return (
    <Form initialValues={INITIAL_VALUES} validationSchema={schema} onSubmit={handleSubmit}>
      <FormScreen
        header={<DetailHeader title={t('auth.signUpTitle')} />}
        footer={<SubmitButton label={t('auth.signUp')} />}
      >
        <ProviderButtons />
        <Group>
          <NameField />
          <EmailField name="email" label={t('auth.fields.email')} />
          <NewPasswordField name="password" label={t('auth.fields.password')} />
        </Group>
        <IdentityFields />
        <ConsentField />
      </FormScreen>
      <UnsavedChangesGuard />
    </Form>
  );
}
