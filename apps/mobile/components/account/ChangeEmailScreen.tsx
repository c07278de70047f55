import { type EmailChangeRequest, parseEmail, type User } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { object } from 'yup';
import { useCurrentUser, useTranslation } from '../../hooks';
import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../store/accountApi';
import { createAccountRules } from '../auth/validation';
import { CodeEntryScreen } from '../emailCodes/CodeEntryScreen';
import { SendCodeButton } from '../emailCodes/SendCodeButton';
import {
  Button,
  Column,
  DetailHeader,
  EmailField,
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

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const [sentRequest, setSentRequest] = useState<EmailChangeRequest>();

  async function sendCode(request: EmailChangeRequest): Promise<void> {
    await requestEmailChange(request).unwrap();
    setSentRequest(request);
  }

  async function submitCode(code: string): Promise<void> {
    await confirmEmailChange({ code }).unwrap();
    showToast('success', t('account.email.saved'));
    navigateBack();
  }

  if (!user) return null;
  if (!sentRequest) return <NewEmailForm user={user} onSubmit={sendCode} />;
  return (
    <CodeEntryScreen
      title={t('account.email.title')}
      email={sentRequest.newEmail}
      onSubmit={submitCode}
    >
      {/* An emailed proof works once, so only a password can repeat the request. */}
      {user.hasPassword && (
        <SendCodeButton
          variant="text"
          label={t('emailCodes.resend')}
          onSend={() => sendCode(sentRequest)}
        />
      )}
      <Button
        variant="text"
        label={t('account.email.useAnother')}
        onPress={() => setSentRequest(undefined)}
      />
    </CodeEntryScreen>
  );
}

interface NewEmailFormProps {
  user: User;
  onSubmit: (request: EmailChangeRequest) => Promise<void>;
}

function NewEmailForm({ user, onSubmit }: NewEmailFormProps): ReactNode {
  const { t } = useTranslation();
  const schema = object({
    proof: createProofRule(user, t),
    newEmail: createAccountRules(t).email.test(
      'changed',
      t('account.email.unchanged'),
      (text = '') => parseEmail(text) !== user.email,
    ),
  });

  return (
    <Form
      initialValues={{ proof: '', newEmail: '' }}
      validationSchema={schema}
      errorFields={PROOF_ERROR_FIELDS}
      onSubmit={({ proof, newEmail }) => onSubmit({ ...toReauthentication(user, proof), newEmail })}
    >
      <FormScreen
        header={<DetailHeader title={t('account.email.title')} />}
        footer={<SubmitButton label={t('common.continue')} />}
      >
        <ReauthenticationField user={user} />
        <Column gap="small">
          <Group>
            <EmailField name="newEmail" label={t('auth.fields.newEmail')} returnKeyType="go" />
          </Group>
          <Footnote>{t('account.email.hint', { email: user.email })}</Footnote>
        </Column>
      </FormScreen>
    </Form>
  );
}
