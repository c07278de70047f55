import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they compose accented letters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** With no `passwordHash` it does the same work, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
