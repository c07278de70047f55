import type {
  AuthOptions,
  GoogleSignInRequest,
  IdentityProviderName,
  LoginRequest,
  PasswordResetRequest,
  Session,
  SignUpRequest,
  User,
} from '@cocuyo/core';
import type { ProviderCredential } from '../services/device/identityProvider';
import { api } from './api';
import { userUpdated } from './sessionSlice';

export interface ProviderSignInRequest extends GoogleSignInRequest, ProviderCredential {
  provider: IdentityProviderName;
}

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<Session, LoginRequest>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    signUp: build.mutation<Session, SignUpRequest>({
      query: (body) => ({ url: '/auth/signup', method: 'POST', body }),
    }),
    signInWithProvider: build.mutation<Session, ProviderSignInRequest>({
      query: ({ provider, ...body }) => ({ url: `/auth/${provider}`, method: 'POST', body }),
    }),
    requestResetCode: build.mutation<unknown, { email: string }>({
      query: (body) => ({ url: '/auth/password-reset/code', method: 'POST', body }),
    }),
    resetPassword: build.mutation<Session, PasswordResetRequest>({
      query: (body) => ({ url: '/auth/password-reset', method: 'POST', body }),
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
