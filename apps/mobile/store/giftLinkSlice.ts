import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { authApi } from './authApi';

const initialState = { claimCode: null as string | null };

/** Keeps the code of an opened gift link until the user has signed in or signed up. */
export const giftLinkSlice = createSlice({
  name: 'giftLink',
  initialState,
  reducers: {
    giftLinkOpened: (_state, { payload: claimCode }: PayloadAction<string | null>) => ({
      claimCode,
    }),
    giftLinkHandled: () => initialState,
  },
  extraReducers(builder) {
    // The sign-up form has already submitted the code.
    builder.addMatcher(authApi.endpoints.signUp.matchFulfilled, () => initialState);
  },
});

export const { giftLinkOpened, giftLinkHandled } = giftLinkSlice.actions;
