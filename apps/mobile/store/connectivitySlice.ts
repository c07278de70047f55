import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `isOnline` means that our API is reachable, not merely that the phone has a link. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<'online' | 'offline'>) {
      state.isOnline = payload === 'online';
    },
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
