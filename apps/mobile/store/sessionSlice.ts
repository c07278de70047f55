import type { Session, User } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `expired`: signed out because the API rejected the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { status: 'restoring', token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>): SessionState => ({
      status: 'signedIn',
      token: payload.token,
      user: payload.user,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<'signedOut' | 'expired'>): SessionState => ({
      ...initialState,
      status: payload,
    }),
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
