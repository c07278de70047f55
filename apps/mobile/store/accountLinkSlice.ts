import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ProviderSignInRequest } from './authApi';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** A Google or Apple sign-in that waits for the code that was sent to `email`. */
interface PendingAccountLink {
  email: string;
  request: ProviderSignInRequest;
}

export const accountLinkSlice = createSlice({
  name: 'accountLink',
  initialState: null as PendingAccountLink | null,
  reducers: {
    accountLinkStarted: (_state, { payload }: PayloadAction<PendingAccountLink>) => payload,
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => null);
  },
});

export const { accountLinkStarted } = accountLinkSlice.actions;
