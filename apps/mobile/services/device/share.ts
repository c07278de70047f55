import { Share } from 'react-native';

export interface ShareSheet {
  /** Opens the system share sheet. Android does not report whether the user sent anything. */
  shareText(message: string): Promise<void>;
}

export const share: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
