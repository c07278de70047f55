import type { LoginRequest, Session, SignUpRequest, User } from '@cocuyo/core';
import { api } from './api';
import { userUpdated } from './sessionSlice';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<Session, LoginRequest>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    signUp: build.mutation<Session, SignUpRequest>({
      query: (body) => ({ url: '/auth/signup', method: 'POST', body }),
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

export const { useSignInMutation, useSignUpMutation, useGetCurrentUserQuery } = authApi;
