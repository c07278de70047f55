import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// A smaller change is network jitter.
const MIN_OFFSET_CHANGE_MS = 1_000;

/** `offsetMs` is the server's time minus the phone's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) >= MIN_OFFSET_CHANGE_MS) state.offsetMs = offsetMs;
    },
  },
});

export const { clockOffsetMeasured } = clockSlice.actions;
