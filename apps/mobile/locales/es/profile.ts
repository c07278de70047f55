import type * as en from '../en';
import type { Translation } from '../types';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  language: 'Idioma',
  languages: { system: 'Automático', es: 'Español', en: 'English' },
  theme: 'Tema',
  themes: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  settings: 'Ajustes',
  dataPolicy: 'Política de datos',
  terms: 'Términos',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en este celular?',
  signOutMessage:
    'Tus boletas siguen en tu cuenta, pero necesitarás conexión para volver a abrirlas aquí.',
  signOutOffline: 'Estás sin conexión. No cierres sesión si aún debes mostrar una boleta.',
  signOutConfirm: 'Sí, cerrar sesión',
};
