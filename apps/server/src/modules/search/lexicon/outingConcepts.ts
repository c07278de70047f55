import type { Concept } from './concept';

export const ATMOSPHERE_CONCEPTS: Concept[] = [
  { synonyms: 'rooftop, roof top, azotea', related: 'terraza' },
  { synonyms: 'terraza, terrace', related: 'rooftop, aire libre, patio' },
  {
    synonyms: 'aire libre, outdoor, outside, open air',
    related: 'terraza, patio, jardín, rooftop',
  },
  { synonyms: 'jardín, garden', related: 'patio' },
  { synonyms: 'vista, view, mirador, panorámico, skyline, overlooking', related: 'rooftop' },
  {
    synonyms: 'atardecer, sunset, sundown, sundowner, golden hour, puesta de sol, tardear',
    related: 'rooftop',
  },
  { synonyms: 'piscina, pool, swimming pool' },
  { synonyms: 'playa, beach' },
  { synonyms: 'chimenea, fireplace' },
  {
    synonyms: 'romántico, romantic, cita, date, pareja, couple, aniversario, anniversary',
    related: 'íntimo, velas',
  },
  {
    synonyms: `tranquilo, tranqui, calmado, quiet, calm, chill, relajado, relaxed, laid back, low key,
      conversar, charlar, hablar, talk, chat, conversation`,
    related: 'íntimo, lounge',
  },
  { synonyms: 'íntimo, intimate, acogedor, cozy, cosy', related: 'tranquilo' },
  {
    synonyms:
      'económico, barato, cheap, budget, affordable, inexpensive, buen precio, poca plata, sin plata',
  },
  { synonyms: 'caro, costoso, expensive, pricey', related: 'elegante', antonym: 'económico' },
  { synonyms: 'ruido, ruidoso, bulla, loud, noise, noisy', related: 'club', antonym: 'tranquilo' },
  { synonyms: 'lleno, crowded, packed, animado, lively', related: 'club', antonym: 'tranquilo' },
  { synonyms: 'lejos, far', antonym: 'cerca' },
  { synonyms: 'gratis, sin cover, no cover, entrada libre, free entry', related: 'económico' },
  {
    synonyms: 'elegante, fancy, upscale, lujo, luxury, exclusivo, fine dining',
    related: 'de autor',
  },
  { synonyms: 'familiar, familia, family, niño, kids, children, hijo' },
  {
    synonyms: 'propose, proposal, pedir matrimonio, pedir la mano, honeymoon',
    related: 'romántico',
  },
  {
    synonyms: 'despedida de soltero, bachelor, bachelorette, stag, hen party',
    related: 'vip, cumpleaños, club',
  },
  { synonyms: 'cumpleaños, cumple, birthday, celebrar, celebrate, celebración, celebration' },
  { synonyms: 'vip, palco, bottle service' },
  { synonyms: 'lgbt, lgbtq, lgbti, lgbtiq, gay, queer, lesbian, lesbiana', related: 'drag' },
  { synonyms: 'pet friendly, pet, pets, mascota, perro, dog, dogs' },
  {
    synonyms: `fútbol, football, soccer, partido, el clásico, deporte, sports, the game, match,
      champions, libertadores, mundial, world cup, nba, nfl`,
    related: 'pantalla',
  },
  {
    synonyms:
      'hasta tarde, abierto hasta tarde, late, open late, after, after party, remate, rematar, amanecer, madrugada',
  },
  { synonyms: 'after office, after work, happy hour, hora feliz, 2x1', related: 'coctel, cerveza' },
  { synonyms: 'bohemio, bohemian, artsy' },
  { synonyms: 'underground, clandestino, speakeasy' },
  { synonyms: 'bodega, warehouse' },
];

export const AMENITY_CONCEPTS: Concept[] = [
  { synonyms: 'juegos de mesa, board games' },
  { synonyms: 'billar, billiards, pool table' },
  { synonyms: 'bolos, bowling' },
  { synonyms: 'dardos, darts' },
  { synonyms: 'videojuegos, video games, arcade' },
  { synonyms: 'trivia, quiz' },
  { synonyms: 'intercambio de idiomas, language exchange' },
  { synonyms: 'arte, art, galería de arte, gallery', related: 'bohemio' },
  { synonyms: 'poesía, poetry', related: 'bohemio' },
  { synonyms: 'cine, cinema, película, movie, film' },
  { synonyms: 'pantalla, screen, televisor, tv', related: 'fútbol' },
  { synonyms: 'barra libre, open bar, bottomless' },
  { synonyms: 'narguile, narguila, hookah, shisha' },
  { synonyms: 'fumar, fumadores, smoke, smoking' },
  { synonyms: 'parqueadero, parquear, estacionamiento, parking, valet' },
  { synonyms: 'silla de ruedas, wheelchair, accesible, accessible' },
  { synonyms: 'wifi, wi fi, coworking, laptop', related: 'café' },
];

/** These are not enough for a match when the question also has a more specific concept. */
export const GENERIC_CONCEPTS: Concept[] = [
  {
    synonyms: 'rumba, rumbear, rumbeadero, fiesta, farra, parranda, party, partying, nightlife',
    related: 'bailar, club',
  },
  { synonyms: 'bailar, baile, bailadero, azotar baldosa, dance, dancing', related: 'rumba, club' },
  {
    synonyms:
      'comida, comer, cocina, hambre, plato, food, eat, eats, cuisine, hungry, meal, dishes, bite',
    related: 'restaurant',
  },
  { synonyms: 'cena, cenar, dinner, dine', related: 'restaurant' },
  { synonyms: 'almuerzo, almorzar, lunch', related: 'restaurant' },
  {
    synonyms: 'trago, tomar, beber, bebida, copa, drink, drinking',
    related: 'bar, coctel, cerveza',
  },
  { synonyms: 'música, music', related: 'dj' },

  // Who comes along matters less than what is requested.
  { synonyms: 'amigos, friends, parche, parchar, parcero, grupo, group' },
  { synonyms: 'novio, girlfriend, boyfriend, esposo, wife, husband', related: 'romántico' },
  { synonyms: 'mamá, papá, suegro, mom, mum, dad, mother, father, parents', related: 'familiar' },
  {
    synonyms: 'abuelo, adulto mayor, gente mayor, grandparents, grandma, grandpa, older, seniors',
    related: 'viejoteca',
  },
];
