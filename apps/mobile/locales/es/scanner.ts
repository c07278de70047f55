import type * as en from '../en';
import type { Translation } from '../types';

export const scanner: Translation<typeof en.scanner> = {
  primerTitle: 'Permite usar la cámara',
  blocked: 'El permiso está desactivado. Puedes activarlo en Ajustes.',
  torchOn: 'Encender linterna',
  torchOff: 'Apagar linterna',
  failedTitle: 'La cámara no arrancó',
  failedMessage: 'Cierra otras apps que la usen e inténtalo de nuevo.',
};
