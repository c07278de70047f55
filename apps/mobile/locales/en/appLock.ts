export const appLock = {
  switch: 'Biometric unlock',
  prompt: 'Unlock Cocuyo',
  unlock: 'Unlock',
  lockedMessage: 'Unlock to see your tickets and balance.',
  offerTitle: 'Protect your tickets and balance',
  offerMessage:
    'Cocuyo will open only for you. It needs no signal, and your phone’s passcode works too.',
  enable: {
    faceId: 'Use Face ID',
    touchId: 'Use Touch ID',
    android: 'Use fingerprint or face',
  },
  decline: 'Not now',
};
