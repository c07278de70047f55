import type * as en from '../en';
import type { Translation } from '../types';

export const account: Translation<typeof en.account> = {
  title: 'Mis datos',
  save: 'Guardar cambios',
  saved: 'Guardamos tus datos',
  idHint:
    'Tus facturas salen con este documento, así que solo el soporte de Cocuyo puede corregirlo.',
  proofMessage: 'Primero confirma que eres tú, con un código enviado a %{email}.',
  verification: {
    title: 'Verifica tu correo',
    hint: 'Para que te lleguen regalos',
    headline: '¿Este correo es tuyo?',
    message:
      'Enviaremos un código a %{email}. Cuando lo escribas, te llegarán los regalos enviados a ese correo.',
    hasCode: 'Ya tengo un código',
    done: 'Tu correo quedó verificado',
  },
  email: {
    title: 'Cambiar correo',
    hint: 'Tu cuenta sigue con %{email} hasta que escribas el código que enviaremos al correo nuevo.',
    unchanged: 'Este ya es tu correo',
    useAnother: 'Usar otro correo',
    saved: 'Cambiamos tu correo',
  },
  password: {
    change: 'Cambiar contraseña',
    create: 'Crear contraseña',
    hint: 'Al guardar, cerramos tu sesión en tus otros dispositivos.',
    save: 'Guardar contraseña',
    saved: 'Guardamos tu contraseña',
  },
  deletion: {
    title: 'Eliminar cuenta',
    holdings: 'Lo que aún tienes',
    balance: 'Saldo',
    coins: 'Monedas',
    vouchers: 'Bonos',
    tickets: 'Próximas boletas',
    valueWarning:
      'Gástalo antes. No se puede retirar, y no podrás usarlo cuando eliminemos tu cuenta.',
    consequences: 'Qué va a pasar',
    graceTitle: '%{days} días para arrepentirte',
    graceMessage:
      'Mientras tanto tu cuenta funciona. Si tienes boletas, esperamos a que termine tu último evento.',
    erasedTitle: 'Borramos tus datos',
    erasedMessage: 'Tu nombre, correo, celular y documento. No se puede deshacer.',
    keptTitle: 'Conservamos las facturas',
    keptMessage: 'Lo exige la ley tributaria. Los pagos quedan sin tu nombre.',
    request: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Puedes cancelar desde Perfil durante los próximos %{days} días.',
    confirm: 'Sí, eliminarla',
    pendingTitle: 'Vamos a eliminar tu cuenta',
    pendingHint: 'Aún puedes conservarla',
    cancel: 'Conservar mi cuenta',
    cancelled: 'No eliminaremos tu cuenta',
  },
  apiErrors: {
    wrong_password: 'La contraseña actual no coincide.',
    admin_cannot_be_deleted: 'Una cuenta de administrador no se puede eliminar.',
  },
};
