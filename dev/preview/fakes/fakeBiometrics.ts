import type { Biometrics } from '@cocuyo/mobile/services/device/biometrics';

// `confirm` blocks rendering, so the screen behind it is drawn first.
const PROMPT_DELAY_MS = 300;

/** The browser's confirmation dialog stands in for the prompt: OK is a recognized fingerprint. */
export const fakeBiometrics: Biometrics = {
  getKind: async () => 'android',
  confirmOwner: (promptMessage) =>
    new Promise((resolve) => setTimeout(() => resolve(confirm(promptMessage)), PROMPT_DELAY_MS)),
};
