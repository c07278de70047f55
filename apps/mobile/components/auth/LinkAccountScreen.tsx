import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { hasErrorCode } from '../../services/api/requestError';
import { type ProviderSignInRequest, useSignInWithProviderMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';
import { CodeEntryScreen } from '../emailCodes/CodeEntryScreen';
import { SendCodeButton } from '../emailCodes/SendCodeButton';

/** Proves the address of an existing account, when Google or Apple does not vouch for it. */
export function LinkAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountLink = useAppSelector((state) => state.accountLink);
  const [signInWithProvider] = useSignInWithProviderMutation();
  if (!accountLink) return <Redirect href="/sign-in" />;
  const { email, request } = accountLink;

  async function submitRequest(signInRequest: ProviderSignInRequest): Promise<void> {
    await dispatch(startSession(await signInWithProvider(signInRequest).unwrap()));
  }

  // The API mails a new code whenever it refuses a request that has none.
  function resendCode(): Promise<void> {
    return submitRequest(request).catch((error: unknown) => {
      if (!hasErrorCode(error, 'email_proof_required')) throw error;
    });
  }

  return (
    <CodeEntryScreen
      title={t('auth.link.title')}
      email={email}
      message={t('auth.link.message', { email })}
      onSubmit={(code) => submitRequest({ ...request, code })}
    >
      <SendCodeButton variant="text" label={t('emailCodes.resend')} onSend={resendCode} />
    </CodeEntryScreen>
  );
}
