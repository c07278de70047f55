import type {
  AuthOptions,
  GoogleSignInRequest,
  IdentityProviderName,
  LoginRequest,
  PasswordResetRequest,
  ResetCodeRequest,
  Session,
  SessionRevocationRequest,
  SignUpRequest,
  User,
} from '@cocuyo/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { ProviderCredential } from '../services/device/identityProvider';
import { api } from './api';
import type { QueryResult, SendRequest } from './pagination';
import { userUpdated } from './sessionSlice';
import type { StoreDependencies } from './storeDependencies';

export interface ProviderSignInRequest extends GoogleSignInRequest, ProviderCredential {
  provider: IdentityProviderName;
}

type PostQueryFn<Result> = (
  body: object,
  queryApi: BaseQueryApi,
  options: unknown,
  sendRequest: SendRequest,
) => Promise<QueryResult<Result>>;

/** Returns a `queryFn` that adds the `deviceId` by which the API counts this phone's attempts. */
function createDevicePost<Result>(url: string): PostQueryFn<Result> {
  return async (fields, { extra }, _options, sendRequest) => {
    const body = { ...fields, deviceId: (extra as StoreDependencies).storage.getDeviceId() };
    return (await sendRequest({ url, method: 'POST', body })) as QueryResult<Result>;
  };
}

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<Session, LoginRequest>({
      queryFn: createDevicePost<Session>('/auth/login'),
    }),
    signUp: build.mutation<Session, SignUpRequest>({
      queryFn: createDevicePost<Session>('/auth/signup'),
    }),
    signInWithProvider: build.mutation<Session, ProviderSignInRequest>({
      query: ({ provider, ...body }) => ({ url: `/auth/${provider}`, method: 'POST', body }),
    }),
    requestResetCode: build.mutation<unknown, ResetCodeRequest>({
      queryFn: createDevicePost('/auth/password-reset/code'),
    }),
    resetPassword: build.mutation<Session, PasswordResetRequest>({
      queryFn: createDevicePost<Session>('/auth/password-reset'),
    }),
    revokeSession: build.mutation<unknown, SessionRevocationRequest>({
      query: (body) => ({ url: '/auth/revoke-session', method: 'POST', body }),
    }),
    getAuthOptions: build.query<AuthOptions, void>({
      query: () => ({ url: '/auth/options' }),
    }),
    getCurrentUser: build.query<User, void>({
      async queryFn(_argument, { dispatch }, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: '/me' });
        if (error) return { error };
        const user = data as User;
        dispatch(userUpdated(user));
        return { data: user };
      },
      providesTags: ['User'],
    }),
  }),
});

export const {
  useGetAuthOptionsQuery,
  useLazyGetAuthOptionsQuery,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useSignInWithProviderMutation,
  useSignInMutation,
  useSignUpMutation,
  useGetCurrentUserQuery,
} = authApi;
