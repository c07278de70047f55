import { MINUTE_MS } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BiometricKind } from '../services/device/biometrics';
import type { RootState } from './createStore';
import { sessionEnded } from './sessionSlice';

// Android reports `background` for any system dialog, including permission and passcode prompts.
const LOCK_AFTER_BACKGROUND_MS = 2 * MINUTE_MS;
// Longer than a card payment stays open.
const LOCK_DEFERRAL_MS = 20 * MINUTE_MS;

/** Never persisted, so that every launch starts locked. Times are the phone's own. */
interface AppLockState {
  isUnlocked: boolean;
  backgroundedAtMs: number | null;
  deferredUntilMs: number;
  /** Set from a sign-in until the user answers the offer of biometric unlock. */
  offeredKind: BiometricKind | null;
}

const initialState: AppLockState = {
  isUnlocked: false,
  backgroundedAtMs: null,
  deferredUntilMs: 0,
  offeredKind: null,
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appUnlocked: (): AppLockState => ({ ...initialState, isUnlocked: true }),
    appBackgrounded(state, { payload: timeMs }: PayloadAction<number>) {
      state.backgroundedAtMs ??= timeMs;
    },
    appForegrounded(state, { payload: timeMs }: PayloadAction<number>) {
      const backgroundMs = timeMs - (state.backgroundedAtMs ?? timeMs);
      const wasClockSetBack = backgroundMs < 0;
      const isDue = backgroundMs >= LOCK_AFTER_BACKGROUND_MS && timeMs >= state.deferredUntilMs;
      if (isDue || wasClockSetBack) state.isUnlocked = false;
      state.backgroundedAtMs = null;
    },
    lockDeferred(state, { payload: timeMs }: PayloadAction<number>) {
      state.deferredUntilMs = timeMs + LOCK_DEFERRAL_MS;
    },
    lockOfferChanged(state, { payload: kind }: PayloadAction<BiometricKind | null>) {
      state.offeredKind = kind;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { appUnlocked, appBackgrounded, appForegrounded, lockDeferred, lockOfferChanged } =
  appLockSlice.actions;

export function selectIsLocked({ preferences, appLock }: RootState): boolean {
  return preferences.isLockEnabled && !appLock.isUnlocked;
}
