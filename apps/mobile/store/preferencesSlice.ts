import type { Language } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../constants/theme';
import { sessionStarted } from './sessionSlice';

/** Settings of the installation. They are kept across sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  hasCompletedOnboarding: boolean;
}

const initialState: Preferences = {
  language: 'system',
  theme: 'system',
  hasCompletedOnboarding: false,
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
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
