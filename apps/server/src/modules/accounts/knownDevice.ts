import { hashToken } from './sessions';
import type { UserRow } from './tables';

/** Returns the `knownDeviceHash` to store after a sign-in. A client without a `deviceId` keeps it. */
export function getKnownDeviceHash(deviceId: string | undefined, user?: UserRow): string | null {
  return deviceId ? hashToken(deviceId) : (user?.knownDeviceHash ?? null);
}

/**
 * Returns the subject of the rate limits on sign-in and password reset. The device that last signed
 * in to the account has its own, so that a stranger who knows `email` cannot use up its attempts.
 */
export function getAttemptSubject(
  user: UserRow | undefined,
  { email, deviceId }: { email: string; deviceId?: string },
): string {
  const isKnownDevice = deviceId !== undefined && hashToken(deviceId) === user?.knownDeviceHash;
  return isKnownDevice ? `${email} ${deviceId}` : email;
}
