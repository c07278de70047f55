import * as LocalAuthentication from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } =
  LocalAuthentication;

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

it.each(['user_cancel', 'system_cancel', 'lockout', 'not_available'])(
  'does not confirm the owner when the prompt ends with %s',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.confirmOwner('Unlock')).toBe(false);
  },
);

it('reports no kind when nothing is enrolled or Face ID is denied', async () => {
  isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.getKind()).toBeNull();
});
