import { formatClaimCode, type IdType, parseClaimCode } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useAppDispatch, useTranslation } from '../../hooks';
import { useSignUpMutation } from '../../store/authApi';
import { linkOpened } from '../../store/pendingLinkSlice';
import { startSession } from '../../store/sessionThunks';
import { ClaimCodeField, createClaimCodeRule } from '../gifts/ClaimCodeField';
import { usePendingClaimCode } from '../gifts/usePendingClaimCode';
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
  giftClaimCode: '',
  acceptedTerms: false,
};

export function SignUpScreen(): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const linkCode = usePendingClaimCode();
  const initialValues = {
    ...INITIAL_VALUES,
    giftClaimCode: linkCode ? formatClaimCode(linkCode) : '',
  };
  const [signUp] = useSignUpMutation();
  const { name, email, newPassword, phone, idNumber, acceptedTerms } = createAccountRules(t);
  const schema = object({
    name,
    email,
    password: newPassword,
    phone,
    idNumber,
    giftClaimCode: createClaimCodeRule(t),
    acceptedTerms,
  });

  async function handleSubmit(values: typeof INITIAL_VALUES): Promise<void> {
    const giftClaimCode = parseClaimCode(values.giftClaimCode) ?? undefined;
    const session = await signUp({
      ...values,
      giftClaimCode,
      acceptedTerms: true,
      language,
    }).unwrap();
    if (giftClaimCode === linkCode) dispatch(linkOpened());
    await dispatch(startSession(session));
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={schema}
      errorFields={{ email_taken: 'email' }}
      onSubmit={handleSubmit}
    >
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
        <Group>
          <ClaimCodeField name="giftClaimCode" label={t('gifts.optionalCode')} />
        </Group>
        <ConsentField />
      </FormScreen>
      <UnsavedChangesGuard />
    </Form>
  );
}
