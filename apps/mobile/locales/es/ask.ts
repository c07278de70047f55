import type * as en from '../en';
import type { Translation } from '../types';

export const ask: Translation<typeof en.ask> = {
  title: 'Preguntar',
  placeholder: '¿Qué se te antoja?',
  examplesTitle: 'Pregunta con tus palabras',
  examples: {
    salsa: 'Salsa cerca',
    rooftop: 'Una terraza con cocteles y vista',
    beer: 'Unas polas, abierto ahora',
    tonight: 'Dónde rumbear esta noche',
    dinner: 'Una cena romántica con vino',
  },
  noMatch: 'Ningún sitio coincide; prueba con menos palabras.',
  noMatchHint: 'Funciona bien un tipo de música, un plato o un barrio.',
  searchEverywhere: 'Buscar en todas las ciudades',
  reasons: {
    name: 'Coincide el nombre',
    description: 'Menciona «%{text}»',
    nearby: 'Cerca',
    open_now: 'Abierto ahora',
    open_tonight: 'Abre esta noche',
  },
};
