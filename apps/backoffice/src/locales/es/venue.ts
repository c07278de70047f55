import type * as en from '../en';

export const profile: typeof en.profile = {
  description: 'Lo que los clientes ven del sitio en la app.',
  details: 'Datos',
  category: 'Categoría',
  categories: { club: 'Discoteca', bar: 'Bar', restaurant: 'Restaurante' },
  about: 'Descripción',
  tags: 'Etiquetas',
  tagsHint: 'Sepáralas con comas: salsa, terraza, música en vivo',
  acceptsReservations: 'Recibir reservas de mesa',
  location: 'Ubicación',
  address: 'Dirección',
  neighborhood: 'Barrio',
  city: 'Ciudad',
  coordinates: 'Coordenadas',
  coordinatesHint: 'Pégalas desde un mapa: 4.6486, -74.0628',
  arrivalNotes: 'Indicaciones de llegada',
  arrivalNotesHint: 'Cómo encontrar la entrada, parqueadero, código de vestuario',
  stampCard: 'Tarjeta de sellos',
  stampCardHint:
    'Cada cliente gana un sello por noche, al entrar o al pagar. Al llenar la tarjeta, el premio se suma a su bono y lo asume el sitio.',
  stampGoal: 'Sellos para llenar la tarjeta',
  stampReward: 'Premio',
  stampMinimum: 'Pago mínimo para un sello',
};

export const hours: typeof en.hours = {
  title: 'Horario',
  description: 'En hora de Bogotá. Un cierre anterior a la apertura cae al día siguiente.',
  weekdays: {
    monday: 'Lunes',
    tuesday: 'Martes',
    wednesday: 'Miércoles',
    thursday: 'Jueves',
    friday: 'Viernes',
    saturday: 'Sábado',
    sunday: 'Domingo',
  },
  open: 'Abre',
  close: 'Cierra',
  closed: 'Cerrado',
  addShift: 'Agregar turno',
  removeShift: 'Quitar turno',
};

export const photos: typeof en.photos = {
  title: 'Fotos',
  description: 'Hasta %{limit} fotos JPEG, PNG o WebP de máximo %{megabytes} MB cada una.',
  add: 'Agregar fotos',
  photo: 'Foto %{number}',
  cover: 'Portada',
  makeCover: 'Usar de portada',
  removeTitle: '¿Quitar esta foto?',
  removeMessage: 'Los clientes dejarán de verla.',
  removed: 'Foto eliminada',
  emptyTitle: 'Aún no hay fotos',
  empty: 'Agrega una: es lo primero que los clientes ven en Explorar.',
};

export const team: typeof en.team = {
  description:
    'El personal escanea boletas y cobra desde la app. Los gerentes también usan este panel.',
  role: 'Rol',
  addStaff: 'Agregar personal',
  appointManager: 'Nombrar gerente',
  add: 'Agregar al equipo',
  addHint: 'Cada persona primero se registra en la app de Cocuyo y verifica su correo.',
  added: '%{name} ya está en el equipo',
  removeTitle: '¿Quitar a %{name}?',
  removeMessage: 'Pierde el acceso a este sitio de inmediato y conserva su cuenta personal.',
  removed: '%{name} ya no tiene acceso',
  emptyTitle: 'Aún no hay nadie en el equipo',
};
