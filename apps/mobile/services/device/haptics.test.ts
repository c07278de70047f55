import { waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, notificationAsync: jest.fn() }));

it('logs a warning when haptics are unavailable', async () => {
  const error = new Error('Haptics are unavailable');
  notificationAsync.mockRejectedValue(error);
  jest.spyOn(console, 'warn').mockImplementation();

  haptics.playResult('success');

  await waitFor(() => expect(console.warn).toHaveBeenCalledWith(error));
});
