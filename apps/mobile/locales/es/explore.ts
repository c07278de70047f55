import type * as en from '../en';
import type { Translation } from '../types';

export const explore: Translation<typeof en.explore> = {
  title: 'Explorar',
  showMap: 'Ver mapa',
  showList: 'Ver lista',
  filters: {
    openNow: 'Abierto ahora',
    nearby: 'Cerca',
    tonight: 'Esta noche',
    thisWeek: 'Esta semana',
  },
  categories: {
    club: 'Discotecas',
    bar: 'Bares',
    restaurant: 'Restaurantes',
  },
  fromPrice: 'Desde %{amount}',
  emptyTitle: 'Aún no hay sitios',
  emptyMessage: 'Aquí verás las discotecas, bares y restaurantes que se unan.',
  noMatchTitle: 'Nada con estos filtros',
  noMatchMessage: 'Quita alguno o busca en otra ciudad.',
  clearFilters: 'Quitar filtros',
  clearSearch: 'Borrar búsqueda',
  allCities: 'Todo el país',
  citiesTitle: '¿Para dónde vas?',
  citiesSearch: 'Ciudad, barrio o dirección',
  venueCount: {
    one: '1 sitio',
    other: '%{count} sitios',
  },
  noAreaTitle: 'Aún no llegamos allá',
  noAreaMessage: 'Ningún sitio de Cocuyo tiene esa ciudad, barrio o dirección.',
  location: {
    title: 'Tu ubicación',
    turnOn: 'Activar ubicación',
    turnOnHint: 'Para ver los sitios cerca de ti',
    primerTitle: 'Mira qué hay cerca',
    reason: 'Cocuyo usa tu ubicación para mostrar distancias y sitios cercanos, y no la guarda.',
    unavailableTitle: 'No pudimos ubicarte',
    unavailableMessage: 'Revisa que la ubicación de tu celular esté encendida.',
  },
};
