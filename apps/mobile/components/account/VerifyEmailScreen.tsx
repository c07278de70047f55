import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { useRequestVerificationCodeMutation, useVerifyEmailMutation } from '../../store/accountApi';
import { CodeEntryScreen } from '../emailCodes/CodeEntryScreen';
import { SendCodeButton } from '../emailCodes/SendCodeButton';
import { Button, DetailHeader, EmptyState, navigateBack, ScrollScreen, showToast } from '../ui';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useCurrentUser()?.email ?? '';
  const [requestCode] = useRequestVerificationCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  // Sending on mount would replace the code from sign-up, which the user may have just read.
  const [hasCode, setHasCode] = useState(false);
  const title = t('account.verification.title');

  async function sendCode(): Promise<void> {
    await requestCode().unwrap();
    setHasCode(true);
  }

  async function submitCode(code: string): Promise<void> {
    await verifyEmail({ code }).unwrap();
    showToast('success', t('account.verification.done'));
    navigateBack();
  }

  if (hasCode) {
    return (
      <CodeEntryScreen title={title} email={email} onSubmit={submitCode}>
        <SendCodeButton variant="text" label={t('emailCodes.resend')} onSend={sendCode} />
        <Button
          variant="text"
          label={t('account.email.useAnother')}
          onPress={() => router.replace('/account/email')}
        />
      </CodeEntryScreen>
    );
  }
  return (
    <ScrollScreen
      header={<DetailHeader title={title} />}
      footer={
        <>
          <SendCodeButton label={t('emailCodes.send')} onSend={sendCode} />
          <Button
            variant="secondary"
            label={t('account.verification.hasCode')}
            onPress={() => setHasCode(true)}
          />
        </>
      }
    >
      <EmptyState
        illustration="email"
        title={t('account.verification.headline')}
        message={t('account.verification.message', { email })}
      />
    </ScrollScreen>
  );
}
