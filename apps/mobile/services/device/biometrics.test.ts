import * as LocalAuthentication from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = LocalAuthentication;

it('does not lock the owner out of a phone whose screen lock was removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  authenticateAsync.mockResolvedValue({ success: false, error: 'passcode_not_set' });

  expect(await biometrics.confirmOwner('Unlock')).toBe(true);
});

it('still requires the passcode when only the biometrics were removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.confirmOwner('Unlock')).toBe(false);
});
