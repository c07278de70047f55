import type { ErrorResponse, IdentityProviderName } from '@cocuyo/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAppDispatch, useServices, useTranslation } from '../../hooks';
import { hasErrorCode } from '../../services/api/requestError';
import { accountLinkStarted } from '../../store/accountLinkSlice';
import { type ProviderSignInRequest, useSignInWithProviderMutation } from '../../store/authApi';
import { startSession } from '../../store/sessionThunks';

interface ProviderSignIn {
  signIn: (provider: IdentityProviderName) => Promise<void>;
  isSigningIn: boolean;
  error: unknown;
}

export function useProviderSignIn(): ProviderSignIn {
  const { language } = useTranslation();
  const { identityProviders } = useServices();
  const dispatch = useAppDispatch();
  const [signInWithProvider] = useSignInWithProviderMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [error, setError] = useState<unknown>();

  async function submitCredential(request: ProviderSignInRequest): Promise<void> {
    const result = await signInWithProvider(request);
    if (result.data) {
      await dispatch(startSession(result.data));
    } else if (hasErrorCode(result.error, 'email_proof_required')) {
      const email = String((result.error as ErrorResponse).details?.email);
      dispatch(accountLinkStarted({ email, request }));
      router.navigate('/link-account');
    } else {
      setError(result.error);
    }
  }

  async function signIn(provider: IdentityProviderName): Promise<void> {
    if (isSigningIn) return;
    setIsSigningIn(true);
    setError(undefined);
    try {
      const credential = await identityProviders[provider].requestCredential();
      if (credential) await submitCredential({ ...credential, provider, language });
    } catch (deviceError) {
      setError(deviceError);
    } finally {
      setIsSigningIn(false);
    }
  }

  return { signIn, isSigningIn, error };
}
