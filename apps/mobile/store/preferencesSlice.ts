import type { Language } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../constants/theme';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** Settings of the installation. All but `isLockEnabled` are kept across sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  hasCompletedOnboarding: boolean;
  isLockEnabled: boolean;
  hasDeclinedLock: boolean;
}

const initialState: Preferences = {
  language: 'system',
  theme: 'system',
  hasCompletedOnboarding: false,
  isLockEnabled: false,
  hasDeclinedLock: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(sessionStarted, (state) => {
      state.hasCompletedOnboarding = true;
    });
    builder.addCase(sessionEnded, (state) => {
      state.isLockEnabled = false;
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
