import {
  drawAt,
  drawCylinder,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  getEllipsePath,
  type SceneContext,
} from '../svg';

// Every drink stands on the origin.

const BOTTLE_OUTLINES = [
  'M-19 0V-72Q-19 -88 -6 -96V-128H6V-96Q19 -88 19 -72V0Z',
  'M-25 0V-74Q-25 -82 -7 -85V-108H7V-85Q25 -82 25 -74V0Z',
  'M-17 0V-58Q-16 -82 -5 -108V-134H5V-108Q16 -82 17 -58V0Z',
  'M-20 0Q-42 -46 -7 -70V-98H7V-70Q42 -46 20 0Z',
];
const LIQUOR_COLORS = ['#7a2c08', '#b85c0c', '#14452a', '#611020', '#2a1408', '#d99a2b'];
const BEER_COLORS = ['#ffb81f', '#f59311', '#c9560e', '#ffcb3d', '#4a1c08'];

export function drawBottle({ palette, random }: SceneContext): string {
  const labelTop = random.getNumber(-56, -40);
  const labelColor = random.pickItem([palette.light, palette.shadow, palette.light]);
  return [
    drawCylinder(random.pickItem(BOTTLE_OUTLINES), random.pickItem(LIQUOR_COLORS)),
    drawShape(`M-14 -16V${labelTop}H14V-16Z`, labelColor, 0.8),
    drawShape(getEllipsePath(0, (labelTop - 16) / 2, 5), palette.primary),
  ].join('');
}

function drawGlass({ palette }: SceneContext, outline: string): string {
  return drawShape(outline, palette.light, 0.12) + drawStroke(outline, palette.light, 1.6, 0.8);
}

function drawStem({ palette }: SceneContext, height: number): string {
  const outline = `M-30 0Q-3 -4 -2 -16V${-height}H2V-16Q3 -4 30 0Z`;
  return drawShape(outline, palette.light, 0.75);
}

function drawBubbles({ palette, random }: SceneContext, height: number): string {
  return drawRepeated(22, () => {
    const x = random.getNumber(-24, 24);
    const bubble = getEllipsePath(x, random.getNumber(-height, -16), random.getNumber(0.5, 1.6));
    return drawShape(bubble, palette.light, 0.7);
  });
}

function drawCitrusSlice(color: string): string {
  const rind = getEllipsePath(0, 0, 23);
  const segments = drawRepeated(8, (index) =>
    drawRotated(index * 45, drawShape('M3 0L18 -6Q20 0 18 6Z', color)),
  );
  return drawShape(rind, '#fff8dc') + drawStroke(rind, color, 3) + segments;
}

export function drawCoupe(context: SceneContext): string {
  return [
    drawAt(52, -144, 0.9, drawCitrusSlice('#ff9a1f')),
    drawStem(context, 86),
    drawShape('M-56 -128Q-46 -90 0 -87Q46 -90 56 -128Z', 'url(#sun)'),
    drawGlass(context, 'M-60 -142Q-56 -88 0 -84Q56 -88 60 -142Z'),
    drawStroke('M-48 -128Q-42 -104 -22 -97', context.palette.light, 3, 0.8),
  ].join('');
}

export function drawHighball(context: SceneContext): string {
  const { palette, random } = context;
  const iceCube = drawShape('M-13 -13H13V13H-13Z', palette.light, 0.4);
  return [
    drawAt(-32, -160, 1, drawCitrusSlice('#7cc427')),
    drawStroke('M2 -30L24 -200', palette.shadow, 5),
    drawShape('M-33 -140L-29 -12H29L33 -140Z', 'url(#sun)', 0.92),
    drawRepeated(4, (index) =>
      drawAt(
        random.getNumber(-13, 13),
        -42 - index * 29,
        1,
        drawRotated(random.getNumber(0, 90), iceCube),
      ),
    ),
    drawBubbles(context, 136),
    drawGlass(context, 'M-36 -160L-32 0H32L36 -160Z'),
    drawStroke('M-27 -130L-24 -24', palette.light, 3, 0.6),
  ].join('');
}

export function drawWineGlass(context: SceneContext): string {
  return [
    drawStem(context, 70),
    drawShape('M-36 -112Q-34 -74 0 -71Q34 -74 36 -112Z', '#8f0f2b'),
    drawGlass(context, 'M-27 -160C-44 -116 -42 -74 0 -69C42 -74 44 -116 27 -160Z'),
    drawStroke('M-24 -144Q-33 -112 -24 -92', context.palette.light, 3, 0.7),
  ].join('');
}

export function drawPint(context: SceneContext): string {
  const { random } = context;
  const foam = drawRepeated(6, (index) =>
    drawShape(getEllipsePath(-30 + index * 12, -150, 11, random.getNumber(7, 13)), '#fff4dc'),
  );
  return [
    drawCylinder(
      'M-39 -130Q-38 -90 -30 -60L-27 -8H27L30 -60Q38 -90 39 -130Z',
      random.pickItem(BEER_COLORS),
    ),
    drawBubbles(context, 126),
    drawShape('M-40 -150H40V-128Q0 -122 -40 -128Z', '#fff4dc'),
    foam,
    drawGlass(context, 'M-41 -150Q-42 -96 -32 -60L-29 0H29L32 -60Q42 -96 41 -150Z'),
  ].join('');
}
