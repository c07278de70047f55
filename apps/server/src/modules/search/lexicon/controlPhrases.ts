/** The comma-separated phrases that switch on each filter. */
export const FILTER_PHRASES = {
  nearby: `nearby, near, nearest, closest, close by, close to, around here, around me,
    walking distance, cerca, cerquita, cercano, por aquí, por acá, a pie, caminando`,
  open_now: 'open, open now, right now, now, abierto, ahora, ahorita, ya mismo',
  tonight: 'tonight, tonite, this evening, today, esta noche, hoy',
  club: 'club, nightclub, night club, clubbing, discoteca, antro',
  bar: 'bar, bars, bares, barcito, pub, pubs, taberna',
  restaurant: 'restaurant',
};
export type FilterName = keyof typeof FILTER_PHRASES;

export const CITY_NICKNAMES = new Map([
  ['medallo', 'medellin'],
  ['quilla', 'barranquilla'],
  ['curramba', 'barranquilla'],
  ['villavo', 'villavicencio'],
]);

/** Each of these excludes the keyword that follows it. */
export const NEGATION_PHRASES = `no, not, nor, don't, dont, doesn't, doesnt, isn't, isnt, won't,
  nothing, without, except, anything but, hate, avoid, sin, nada, cero, excepto, todo menos, odio, ni`;

/** These can stand between a negation and its keyword: "que no pongan tanta música electrónica". */
export const NEGATION_LINK_PHRASES = `a, an, any, the, be, eat, have, into, like, play, want, much,
  really, so, too, very, music, food, de, el, la, un, una, como, come, haya, me gusta, ponga, pongan,
  queremos, quiero, sea, suene, tenga, quede, esté, demasiado, mucha, mucho, muy, tan, tanta, tanto,
  música, comida`;

/** Fillers of several words, each of which would otherwise be read as a filter or a keyword. */
export const FILLER_PHRASES = `por favor, me gusta, de verdad, fin de semana, night out, nothing but,
  nada más`;

export const FILLER_WORDS = `
  a about all also am an and any anything anywhere are area around at atmosphere be before best but by can
  city could cool d do does feel few find first for friendly from fun get give go going good
  grab great hang has have having hello here hey hi how i if in into is it its just kind know let
  like listen little ll look looking love m maybe me more most much my need nice night of on one or
  our out over people place plays play playing please really recommend s see serve serves serving
  should so some something somewhere spot still t take than thanks that the their them there these
  they thing this to too town try up us ve venue very vibe visit wanna want watch we what whats
  when where which who will with would you your
  actually again always as been book booking bring did else enjoy ever every everyone everything
  feeling got he her him his idea im kinda lot many never new nowhere off offer only option other
  person pls pretty reservation seeking she suggest suggestion table then those type was way
  were why two three four five six seven eight nine ten afternoon evening morning tomorrow week
  weekend monday tuesday wednesday thursday friday saturday sunday

  al algo algún alguna alguno ambiente antoja antojo aquí así bacano barrio bien bonito buen buena
  buscando buscar busco chévere chimba ciudad como con conocer cual dame de del donde dónde e el
  ella en encontrar encuentro es escuchar esa ese eso esta estar este esto estoy están favor ganas
  gente gracias gustaría ha hacer hasta hay haya hola ir la las le les lindo llevar lo los lugar más
  me mejor mi mis mucho muy necesito noche nos o oír pa para parce pasar pero plan poco podamos
  podemos ponen pongan por primera probar pueda puedo que queremos quiero quisiera rato recomienda
  recomiendas recomiéndame rico salir se sea ser si sirvan sitio sobre solo son su suene sus tal
  también te tenga tengan tengo tiene tienen tipo toda tu un una unas uno unos vamos vendan ver voy
  y ya yo zona
  acá ahí allá alguien antes cada cosa cualquier cuando desde después dnd echar entre esas esos estamos
  había invitar jugar llevo mesa mientras nuestro opción otra otro pasan persona porfa porque puede
  queda quede quién reserva reservar sabes sean somos súper tan tanto tener todo va vaya viendo xfa dos
  tres cuatro cinco seis siete ocho nueve diez mañana semana lunes martes miércoles jueves viernes
  sábado domingo`;
