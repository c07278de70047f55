import type { IdType } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useAppDispatch, useTranslation } from '../../hooks';
import { useSignUpMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import {
  CheckboxField,
  DetailHeader,
  EmailField,
  Form,
  FormScreen,
  Group,
  PasswordField,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
} from '../ui';
import { IdentityFields } from './IdentityFields';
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
        <Group>
          <TextField
            name="name"
            label={t('auth.fields.name')}
            icon="account-outline"
            autoComplete="name"
            autoCapitalize="words"
          />
          <EmailField name="email" label={t('auth.fields.email')} />
          <PasswordField
            name="password"
            label={t('auth.fields.password')}
            autoComplete="new-password"
          />
        </Group>
        <IdentityFields />
        <CheckboxField name="acceptedTerms" label={t('auth.terms')} />
      </FormScreen>
      <UnsavedChangesGuard />
    </Form>
  );
}
