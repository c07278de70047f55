import { Share } from 'react-native';
import { share } from './share';

it('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(share.shareText('A gift for you')).resolves.toBeUndefined();
});

it('rejects when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(share.shareText('A gift for you')).rejects.toThrow('Failed to open');
});
