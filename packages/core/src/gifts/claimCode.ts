/** Crockford's Base32, which omits I, L, O and U. */
export const CLAIM_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CLAIM_CODE_LENGTH = 10;

const CLAIM_CODE_PATTERN = new RegExp(`^[${CLAIM_CODE_ALPHABET}]{${CLAIM_CODE_LENGTH}}$`);
const CLAIM_URL_PATTERN = /\/g\/(\w+)/;

/**
 * Returns the canonical claim code, or `null` if `text` has none. It accepts any case, spaces,
 * dashes, letters mistaken for 0 and 1, and a pasted message that contains the claim URL.
 */
export function parseClaimCode(text: string): string | null {
  const claimCode = (CLAIM_URL_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[\s.–-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CLAIM_CODE_PATTERN.test(claimCode) ? claimCode : null;
}

/** `7K3MQ-9XW2B` */
export function formatClaimCode(claimCode: string): string {
  const groupLength = CLAIM_CODE_LENGTH / 2;
  return `${claimCode.slice(0, groupLength)}-${claimCode.slice(groupLength)}`;
}

/** The shared link is a web address, because chat apps do not make a custom scheme tappable. */
export function createClaimUrl(publicUrl: string, claimCode: string): string {
  return `${publicUrl}/g/${claimCode}`;
}

export function createClaimDeepLink(claimCode: string): string {
  return `cocuyo://g/${claimCode}`;
}
