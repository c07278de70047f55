import type * as en from '../en';

export const common: typeof en.common = {
  actions: 'Acciones',
  amount: 'Valor',
  date: 'Fecha',
  details: 'Detalle',
  email: 'Correo',
  name: 'Nombre',
  status: 'Estado',
  total: 'Total',
  venue: 'Sitio',
  close: 'Cerrar',
  confirm: 'Confirmar',
  done: 'Listo',
  edit: 'Editar',
  goBack: 'Volver',
  goHome: 'Ir al inicio',
  reject: 'Rechazar',
  remove: 'Quitar',
  retry: 'Reintentar',
  save: 'Guardar cambios',
  showMore: 'Ver más',
  saved: 'Cambios guardados',
  unsavedChanges: 'Tienes cambios sin guardar',
  discardTitle: '¿Salir sin guardar los cambios?',
  discard: 'Descartar cambios',
  keepEditing: 'Seguir editando',
  bogotaTime: 'Hora de Bogotá',
  coins: { one: '%{amount} moneda', other: '%{amount} monedas' },
  fraction: '%{part} de %{total}',
  erasedAccount: 'Cuenta eliminada',
  uploading: 'Subiendo el archivo %{fileNumber} de %{fileCount}',
  fileTooLarge: 'El archivo pesa más de %{megabytes} MB.',
  loading: 'Cargando',
  loadFailed: 'No se pudo cargar',
  networkError: 'Cocuyo no respondió. Revisa tu conexión e intenta de nuevo.',
  staleData: 'Lo que ves puede estar desactualizado.',
  reloadHint: 'Vuelve a cargar la página para continuar.',
  notFoundTitle: 'Esta página no existe',
  notFound: 'Revisa la dirección o vuelve al inicio.',
};

export const roles: typeof en.roles = {
  guest: 'Cliente',
  staff: 'Personal',
  manager: 'Gerente',
  admin: 'Administrador',
};

export const navigation: typeof en.navigation = {
  menu: 'Menú',
  sales: 'Ventas',
  events: 'Eventos',
  reservations: 'Reservas',
  payments: 'Pagos',
  invoices: 'Facturas',
  claims: 'Reclamos de monedas',
  settlement: 'Liquidación',
  profile: 'Perfil del sitio',
  team: 'Equipo',
  apiKeys: 'Llaves de API',
  auditLog: 'Actividad',
  contract: 'Contrato',
  network: 'Red',
  allVenues: 'Todos los sitios',
  venues: 'Sitios',
  users: 'Usuarios',
  liabilities: 'Pasivos',
  refunds: 'Reembolsos fallidos',
  unconfirmedClaims: 'Reclamos sin confirmar',
};

export const account: typeof en.account = {
  language: 'Idioma',
  theme: 'Tema',
  themes: { auto: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  signOut: 'Cerrar sesión',
};

export const signIn: typeof en.signIn = {
  title: 'Panel de gestión',
  description: 'Entra con la cuenta que usas en la app de Cocuyo.',
  password: 'Contraseña',
  submit: 'Iniciar sesión',
  forgotPassword: '¿Olvidaste tu contraseña?',
  noAccessTitle: 'Solo para gerentes',
  noAccess:
    '%{email} no gestiona ningún sitio. Pídele a Cocuyo que te nombre gerente o entra con otra cuenta.',
};

export const passwordReset: typeof en.passwordReset = {
  title: 'Restablece tu contraseña',
  description:
    'Te enviaremos un código al correo. También sirve para crear una contraseña si entras con Google o Apple.',
  sendCode: 'Enviar código',
  resendCode: 'Enviar otro código',
  codeSent: 'Si %{email} tiene una cuenta, el código va en camino.',
  code: 'Código',
  newPassword: 'Nueva contraseña',
  submit: 'Guardar y entrar',
  back: 'Volver a iniciar sesión',
};

export const period: typeof en.period = {
  label: 'Periodo',
  from: 'Desde',
  to: 'Hasta',
  lastWeek: 'Últimas 7 noches',
  lastFourWeeks: 'Últimas 4 semanas',
  thisMonth: 'Este mes',
  previousMonth: 'Mes pasado',
  custom: 'Personalizado',
  invalid: 'Elige un inicio y un fin que abarquen de 1 a %{limit} noches.',
  night: 'Noche',
  tonight: 'Hoy',
  previousNight: 'Noche anterior',
  nextNight: 'Noche siguiente',
};
