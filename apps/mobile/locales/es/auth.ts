import type * as en from '../en';
import type { Translation } from '../types';

export const auth: Translation<typeof en.auth> = {
  onboarding: {
    title: 'Tu noche empieza aquí',
    cover: 'Compra el cover antes de salir',
    offline: 'Entra con tu QR, aun sin señal',
    coins: 'Gana monedas en todos los sitios de la red',
  },
  signIn: 'Ingresar',
  signInTitle: 'Qué bueno verte',
  signInSubtitle: 'Ingresa para ver tus boletas y tu saldo.',
  sessionExpired: 'Tu sesión terminó. Ingresa de nuevo.',
  signUpTitle: 'Crear una cuenta',
  signUp: 'Crear cuenta',
  idHint: 'Los sitios necesitan tu documento para emitir facturas electrónicas a tu nombre.',
  terms:
    'Tengo 18 años o más y autorizo a Cocuyo a tratar mis datos personales según la Ley 1581 de 2012.',
  fields: {
    name: 'Nombre completo',
    email: 'Correo',
    password: 'Contraseña',
    phone: 'Celular',
    idType: 'Tipo de documento',
    idNumber: 'Número de documento',
  },
  idTypes: {
    CC: 'Cédula de ciudadanía (CC)',
    CE: 'Cédula de extranjería (CE)',
    PP: 'Pasaporte',
    NIT: 'NIT',
  },
  validation: {
    name: 'Escribe tu nombre',
    email: 'Escribe un correo como nombre@ejemplo.com',
    password: 'Escribe tu contraseña',
    minLength: 'Usa al menos %{length} caracteres',
    maxLength: 'Usa máximo %{length} caracteres',
    phone: 'Escribe un celular como 300 123 4567',
    idNumber: 'Escribe el número como aparece en tu documento',
    terms: 'Acepta para crear tu cuenta',
  },
  apiErrors: {
    invalid_credentials: 'El correo o la contraseña no coinciden.',
    email_taken: 'Ya existe una cuenta con este correo.',
  },
};
