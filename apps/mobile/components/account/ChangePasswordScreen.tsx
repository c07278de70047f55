import type { User } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useCurrentUser, useTranslation } from '../../hooks';
import { useChangePasswordMutation } from '../../store/accountApi';
import { NewPasswordField } from '../auth/accountFields';
import { createAccountRules } from '../auth/validation';
import {
  Column,
  DetailHeader,
  Footnote,
  Form,
  FormScreen,
  Group,
  navigateBack,
  showToast,
  SubmitButton,
} from '../ui';
import {
  createProofRule,
  PROOF_ERROR_FIELDS,
  ReauthenticationField,
  toReauthentication,
} from './ReauthenticationField';

const INITIAL_VALUES = { proof: '', newPassword: '' };

export function ChangePasswordScreen(): ReactNode {
  const user = useCurrentUser();
  return user && <ChangePasswordForm user={user} />;
}

function ChangePasswordForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const title = t(user.hasPassword ? 'account.password.change' : 'account.password.create');
  const schema = object({
    proof: createProofRule(user, t),
    newPassword: createAccountRules(t).newPassword,
  });

  async function handleSubmit({ proof, newPassword }: typeof INITIAL_VALUES): Promise<void> {
    await changePassword({ ...toReauthentication(user, proof), newPassword }).unwrap();
    showToast('success', t('account.password.saved'));
    navigateBack();
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={schema}
      errorFields={PROOF_ERROR_FIELDS}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={title} />}
        footer={<SubmitButton label={t('account.password.save')} />}
      >
        <ReauthenticationField user={user} />
        <Column gap="small">
          <Group>
            <NewPasswordField
              name="newPassword"
              label={t('auth.fields.newPassword')}
              returnKeyType="done"
            />
          </Group>
          <Footnote>{t('account.password.hint')}</Footnote>
        </Column>
      </FormScreen>
    </Form>
  );
}
