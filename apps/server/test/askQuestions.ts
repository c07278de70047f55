// Model-labelled questions about the seeded venues, asked on a Friday at 21:00.

const CHAPINERO = { lat: 4.6486, lng: -74.0628 };
const EL_POBLADO = { lat: 6.2088, lng: -75.5679 };
const CENTRAL_CALI = { lat: 3.4516, lng: -76.532 };

const SALSA = ['La Tumbadora', 'Pachanga del Obrero', 'Clave y Campana', 'El Bongó de la 70'];
const REGGAETON = ['Mango Biche Club', 'Neón Chontaduro', 'Bajo Candela'];
const TECHNO = ['Sótano 2600', 'Subestación Norte', 'Telar Nueve'];
const ROOFTOPS = ['Terraza Frailejón', 'Brisa de las Cinco', 'Mirador Guayacán Alto'];
const BREWERIES = ['Cervecería El Copetón', 'Cervecería La Chicharra', 'Cervecería Loma Arriba'];

/** Each entry is the text, the expected venues and, optionally, the guest's coordinates. */
export const ASK_QUESTIONS = [
  ['¿Dónde puedo bailar salsa?', SALSA],
  ['salsa cerca de mí', ['La Tumbadora'], CHAPINERO],
  ['quiero perrear esta noche en Medellín', ['Bajo Candela']],
  ['una viejoteca para llevar a mis papás', ['Salón Azucena', 'Viejoteca Los Acetatos']],
  ['unas polas con los parceros', BREWERIES],
  ['dónde tomar guaro', ['Salón Azucena', 'El Bongó de la 70']],
  ['rumba en la zona t', ['Mango Biche Club']],
  ['REGUETON EN CALI', ['Neón Chontaduro']],
  ['musica electronica bogota', ['Sótano 2600']],
  ['un sitio con buena vista para ver el atardecer', ROOFTOPS],
  ['restaurante romántico para un aniversario', ['Brasa y Cubio']],
  ['algo tranqui para una primera cita', ['Botica Sereno', 'Musgo y Mezcal']],
  ['comida vegana', ['Huerta Curuba']],
  ['se me antoja un ajiaco', ['Fogón de Niebla']],
  ['bandeja paisa barata', ['La Arriera Mayor']],
  ['dónde ver el partido', ['Cervecería El Copetón', 'Cervecería La Chicharra']],
  ['un bar donde pueda ir con mi perro', ['Cervecería El Copetón', 'Cervecería Loma Arriba']],
  ['discoteca gay', ['Subestación Norte', 'Telar Nueve']],
  ['restaurantes abiertos en Usaquén', ['Fogón de Niebla']],
  ['cocteles en el poblado', ['Mirador Guayacán Alto']],
  ['serveza artesanal', BREWERIES],
  ['chanpeta', ['Picó La Marea']],
  ['ceviche y mariscos', ['Piangua y Coco']],
  ['quiero aprender a bailar', ['La Tumbadora', 'Clave y Campana']],
  ['música del pacífico en vivo', ['Marimba de Luna']],
  ['un vinito y tangos', ['Bandoneón de Arrabal']],
  ['qué hay hoy en la candelaria', ['El Zaguán Torcido']],
  ['tengo hambre, algo por aquí', ['Maíz Trueno'], EL_POBLADO],
  ['dónde rematar hasta el amanecer', ['Sótano 2600', 'Neón Chontaduro', 'Bajo Candela']],
  ['la tumbadora', ['La Tumbadora']],

  ['salsa nearby', ['Pachanga del Obrero', 'Clave y Campana'], CENTRAL_CALI],
  ['Where can I take salsa lessons?', ['La Tumbadora', 'Clave y Campana']],
  ['reggaeton club', REGGAETON],
  ['underground techno tonight', TECHNO],
  ['rooftop with a view', ROOFTOPS],
  ['rooftop pool', ['Mirador Guayacán Alto']],
  ['craft beer in Medellin', ['Cervecería Loma Arriba']],
  ["I'm looking for a quiet cocktail bar", ['Botica Sereno', 'Musgo y Mezcal']],
  ['live jazz', ['Botica Sereno']],
  ['steak and wine for dinner', ['Brasa y Cubio']],
  ['vegetarian brunch', ['Huerta Curuba']],
  ['seafood restaurant', ['Piangua y Coco']],
  ['Mexican food', ['Maíz Trueno']],
  ['traditional Colombian food with the kids', ['Fogón de Niebla', 'La Arriera Mayor']],
  ['somewhere to watch the football game', ['Cervecería El Copetón', 'Cervecería La Chicharra']],
  ['burgers open now', ['Cervecería El Copetón']],
  ['chicken wings and a beer', ['Cervecería La Chicharra']],
  ['dog friendly places in Bogotá', ['Cervecería El Copetón', 'Huerta Curuba']],
  ['queer friendly nightclub', ['Subestación Norte', 'Telar Nueve']],
  ['cheap live music', ['El Zaguán Torcido', 'El Bongó de la 70']],
  ['birthday party with a VIP table', ['Mango Biche Club', 'Bajo Candela']],
  ['cocktials near me', ['Mirador Guayacán Alto', 'Musgo y Mezcal'], EL_POBLADO],
  ['tehcno', TECHNO],
  ['dancing in Laureles', ['El Bongó de la 70']],
  ['bars in San Antonio', ['Marimba de Luna']],
  ['afrobeats and dancehall', ['Picó La Marea']],
  ['a bar that plays vinyl records', ['Musgo y Mezcal']],
  ['lunch by a fireplace', ['Fogón de Niebla']],
  ['sunset drinks in Cali', ['Brisa de las Cinco']],
  ['old-school boleros', ['Salón Azucena', 'Viejoteca Los Acetatos', 'Bandoneón de Arrabal']],
];

/** The lexicon and the weights are not tuned to these. Replace any question that guides a change. */
export const HELD_OUT_QUESTIONS = [
  ['unos coctelitos con vista a la ciudad', ROOFTOPS],
  ['dónde echar paso con orquesta en Cali', ['Clave y Campana']],
  ['hamburgesa y pola por la soledad', ['Cervecería El Copetón']],
  ['a dónde llevo a un gringo a probar comida típica', ['Fogón de Niebla', 'La Arriera Mayor']],
  ['un toque de bandas alternativas', ['Cervecería Loma Arriba']],
  ['tinto y algo de comer', ['Huerta Curuba']],
  ['farra costeña en bogotá', ['Picó La Marea']],
  ['dónde pasan el clásico de Millonarios', ['Cervecería El Copetón']],
  ['canelazos', ['El Zaguán Torcido']],
  ['discotecas que cierren tarde sin reguetón', ['Sótano 2600']],
  ['taquitos al pastor', ['Maíz Trueno']],
  ['terraces for a chilled afternoon', ROOFTOPS],
  ['deep house DJs in Cali', ['Subestación Norte']],
  ['nice spot to propose', ['Brasa y Cubio', 'Terraza Frailejón', 'Brisa de las Cinco']],
  ['Argentine tango show', ['Bandoneón de Arrabal']],
  ['grilled meats in Zona G', ['Brasa y Cubio']],
  ['gin and tonic by the pool', ['Mirador Guayacán Alto']],
  ['they play Bad Bunny', REGGAETON],
  ['vegitarian resturant', ['Huerta Curuba']],
  ['rock pub within walking distance', ['Cervecería El Copetón'], CHAPINERO],
];
