import type { GeocodeResult, Language } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../constants/theme';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** Settings of the installation. All but `isLockEnabled` are kept across sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  hasCompletedOnboarding: boolean;
  /** The city or neighbourhood in which to look for venues; `null` is everywhere. */
  area: GeocodeResult | null;
  isLockEnabled: boolean;
  hasDeclinedLock: boolean;
}

const initialState: Preferences = {
  language: 'system',
  theme: 'system',
  hasCompletedOnboarding: false,
  area: null,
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
