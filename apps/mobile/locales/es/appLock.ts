import type * as en from '../en';
import type { Translation } from '../types';

export const appLock: Translation<typeof en.appLock> = {
  switch: 'Huella o rostro',
  prompt: 'Desbloquear Cocuyo',
  unlock: 'Desbloquear',
  lockedMessage: 'Desbloquea para ver tus boletas y tu saldo.',
  offerTitle: 'Protege tus boletas y tu saldo',
  offerMessage:
    'Cocuyo se abrirá solo contigo. No necesita señal, y también sirve la clave de tu celular.',
  enable: {
    faceId: 'Usar Face ID',
    touchId: 'Usar Touch ID',
    android: 'Usar huella o rostro',
  },
  decline: 'Ahora no',
};
