import { PAYMENT_RETURN_URL } from '@cocuyo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const APP_LINK_PATTERN = /^cocuyo:\/+(\w.*)$/;

/** The route of the last link that the app has received and not opened yet. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null as string | null,
  reducers: {
    linkReceived(state, { payload: url }: PayloadAction<string>) {
      const path = APP_LINK_PATTERN.exec(url)?.[1];
      // The payment page's return link only brings the app forward, where the order is open.
      return path && !url.startsWith(PAYMENT_RETURN_URL) ? `/${path}` : state;
    },
    linkOpened: () => null,
  },
});

export const { linkReceived, linkOpened } = pendingLinkSlice.actions;
