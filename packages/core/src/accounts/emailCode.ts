export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const EMAIL_CODE_PATTERN = new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`);

/** Returns the code's digits without separators, or `null` if `text` is not a code. */
export function parseEmailCode(text: string): string | null {
  const code = text.replace(/[\s.-]/g, '');
  return EMAIL_CODE_PATTERN.test(code) ? code : null;
}
