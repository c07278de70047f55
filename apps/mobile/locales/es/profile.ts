import type * as en from '../en';
import type { Translation } from '../types';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en este celular?',
  signOutMessage:
    'Tus boletas siguen en tu cuenta, pero necesitarás conexión para volver a abrirlas aquí.',
  signOutConfirm: 'Sí, cerrar sesión',
};
