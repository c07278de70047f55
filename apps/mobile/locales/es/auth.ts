import type * as en from '../en';
import type { Translation } from '../types';

export const auth: Translation<typeof en.auth> = {
  onboarding: {
    title: 'Tu noche empieza aquí',
    cover: { title: 'Compra el cover antes', message: 'Sin pagar en la puerta' },
    offline: { title: 'Entra con tu QR', message: 'Abre aunque no tengas señal' },
    coins: { title: 'Gana monedas al pagar', message: 'Úsalas en toda la red' },
  },
  signIn: 'Ingresar',
  signInTitle: 'Qué bueno verte',
  signInSubtitle: 'Ingresa para ver tus boletas y tu saldo.',
  sessionExpired: 'Tu sesión terminó. Ingresa de nuevo.',
  orWithEmail: 'o con tu correo',
  signingIn: 'Ingresando…',
  forgotPassword: 'Olvidé mi contraseña',
  useAnotherAccount: 'Ingresar de otra forma',
  reset: {
    title: 'Nueva contraseña',
    emailTitle: '¿Cuál es tu correo?',
    emailMessage: 'Te enviaremos un código para que elijas una contraseña nueva.',
    codeMessage: 'Si %{email} tiene cuenta, va un código en camino. Dura %{minutes} minutos.',
    submit: 'Guardar e ingresar',
  },
  link: {
    title: 'Confirma que eres tú',
    message:
      '%{email} ya tiene cuenta en Cocuyo. Escribe el código que enviamos allí, solo por esta vez.',
  },
  complete: {
    title: 'Un último paso',
    message: 'Ingresaste como %{email}. Nos faltan unos datos antes de tu primera boleta.',
  },
  passwordHint: 'Mínimo %{length} caracteres',
  signUpTitle: 'Crear una cuenta',
  signUp: 'Crear cuenta',
  idHint: 'Tu documento va en tus facturas electrónicas.',
  terms:
    'Tengo 18 años o más, acepto los términos y autorizo a Cocuyo a tratar mis datos personales según la Ley 1581 de 2012.',
  fields: {
    name: 'Nombre completo',
    email: 'Correo',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    newEmail: 'Correo nuevo',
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
    code: 'Escribe los %{length} dígitos del código',
    minLength: 'Usa al menos %{length} caracteres',
    maxLength: 'Usa máximo %{length} caracteres',
    phone: 'Escribe un celular como 300 123 4567',
    idNumber: 'Escribe el número como aparece en tu documento',
    terms: 'Acepta para crear tu cuenta',
  },
  apiErrors: {
    invalid_identity_token: 'No pudimos confirmar tu cuenta. Ingresa de nuevo.',
    identity_email_missing: 'Esa cuenta no compartió un correo. Ingresa de otra forma.',
    identity_provider_not_configured: 'Esta forma de ingreso no está disponible.',
    identity_provider_unavailable: 'Google o Apple no respondió. Inténtalo de nuevo.',
    profile_incomplete: 'Primero completa tu documento y tu celular, y acepta los términos.',
    profile_already_complete: 'Tus datos ya están completos.',
    invalid_credentials: 'El correo o la contraseña no coinciden.',
    email_taken: 'Ya existe una cuenta con este correo.',
  },
};
