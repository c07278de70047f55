import type {
  AccountHoldings,
  EmailChangeRequest,
  PasswordChangeRequest,
  ProfileCompletionRequest,
  ProfileUpdateRequest,
  Session,
  User,
} from '@cocuyo/core';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from './api';
import { TAGS_CHANGED_BY_GIFT } from './giftsApi';
import { userUpdated } from './sessionSlice';

interface UserMutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: User }>;
}

async function storeReturnedUser(
  _argument: unknown,
  { dispatch, queryFulfilled }: UserMutationLifecycle,
): Promise<void> {
  // The caller of the mutation reports a failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(userUpdated(result.data));
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    completeProfile: build.mutation<Session, ProfileCompletionRequest>({
      query: (body) => ({ url: '/me/complete-profile', method: 'POST', body }),
    }),
    updateProfile: build.mutation<User, ProfileUpdateRequest>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      onQueryStarted: storeReturnedUser,
    }),
    requestVerificationCode: build.mutation<unknown, void>({
      query: () => ({ url: '/me/email-verification/code', method: 'POST' }),
    }),
    verifyEmail: build.mutation<User, { code: string }>({
      query: (body) => ({ url: '/me/email-verification', method: 'POST', body }),
      invalidatesTags: TAGS_CHANGED_BY_GIFT,
      onQueryStarted: storeReturnedUser,
    }),
    requestReauthenticationCode: build.mutation<unknown, void>({
      query: () => ({ url: '/me/reauthentication/code', method: 'POST' }),
    }),
    changePassword: build.mutation<User, PasswordChangeRequest>({
      query: (body) => ({ url: '/me/password', method: 'POST', body }),
      // The server replaces the vouchers' secrets.
      invalidatesTags: ['Vouchers'],
      onQueryStarted: storeReturnedUser,
    }),
    requestEmailChange: build.mutation<unknown, EmailChangeRequest>({
      query: (body) => ({ url: '/me/email-change/code', method: 'POST', body }),
    }),
    confirmEmailChange: build.mutation<User, { code: string }>({
      query: (body) => ({ url: '/me/email-change', method: 'POST', body }),
      invalidatesTags: TAGS_CHANGED_BY_GIFT,
      onQueryStarted: storeReturnedUser,
    }),
    getAccountHoldings: build.query<AccountHoldings, void>({
      query: () => ({ url: '/me/holdings' }),
      keepUnusedDataFor: 0,
    }),
    requestDeletion: build.mutation<User, void>({
      query: () => ({ url: '/me/deletion', method: 'POST' }),
      onQueryStarted: storeReturnedUser,
    }),
    cancelDeletion: build.mutation<User, void>({
      query: () => ({ url: '/me/deletion', method: 'DELETE' }),
      onQueryStarted: storeReturnedUser,
    }),
  }),
});

export const {
  useCancelDeletionMutation,
  useChangePasswordMutation,
  useCompleteProfileMutation,
  useConfirmEmailChangeMutation,
  useGetAccountHoldingsQuery,
  useRequestDeletionMutation,
  useRequestEmailChangeMutation,
  useRequestReauthenticationCodeMutation,
  useRequestVerificationCodeMutation,
  useUpdateProfileMutation,
  useVerifyEmailMutation,
} = accountApi;
