import type { ShareSheet } from '@cocuyo/mobile/services/device/share';

export const fakeShare: ShareSheet = {
  async shareText(message) {
    prompt('Share sheet', message);
  },
};
