import { drawSurface } from '../parts/drawSurface';
import { drawBottle, drawWineGlass } from '../parts/drinks';
import { drawPalm, getRidgePath } from '../parts/landscape';
import { drawPendantLamp } from '../parts/lights';
import {
  drawAt,
  drawBand,
  drawCylinder,
  drawGlow,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  getArchPath,
  getEllipsePath,
  HEIGHT,
  type SceneContext,
  WIDTH,
} from '../svg';

const LEAF = 'M0 0Q16 -16 40 0Q16 16 0 0Z';
const HERB_COLORS = ['#3f8a2e', '#6cb33a', '#2b6b2a'];
const FOOD_COLORS = ['#d9381e', '#f28a1d', '#ffd24d', '#8a2d14', '#fff1cf'];

function drawCandle({ palette }: SceneContext): string {
  return [
    drawGlow(0, -150, 150, 'accent'),
    drawCylinder('M-11 -126H11V-30H-11Z', palette.light),
    drawShape('M-32 0Q-6 -8 -6 -22L-18 -34H18L6 -22Q6 -8 32 0Z', 'url(#brass)'),
    drawShape('M0 -128C-18 -138 -4 -158 1 -174C6 -156 16 -138 0 -128Z', '#fffbe8'),
  ].join('');
}

function drawServedPlate({ palette, random }: SceneContext): string {
  return [
    drawShape(getEllipsePath(0, -8, 135, 26), palette.light),
    drawStroke(getEllipsePath(0, -9, 96, 16), palette.shadow, 2, 0.2),
    drawRepeated(22, (index) => {
      const spread = 66 - index * 2.6;
      const piece = getEllipsePath(random.getNumber(-spread, spread), -12 - index * 1.6, 19, 10);
      return drawShape(piece, random.pickItem(FOOD_COLORS));
    }),
    drawRepeated(4, (index) =>
      drawAt(
        0,
        -50,
        0.8,
        drawRotated(-165 + index * 48, drawShape(LEAF, random.pickItem(HERB_COLORS))),
      ),
    ),
  ].join('');
}

export function drawDiningRoomScene(context: SceneContext): string {
  const { palette, random } = context;
  const windowCount = random.pickItem([2, 3, 4]);
  const spacing = WIDTH / windowCount;
  const windows = drawRepeated(windowCount, (index) =>
    getArchPath((index + 0.5) * spacing, 90, spacing * 0.34, 490),
  );
  // The outer rectangle runs counterclockwise, so the clockwise arches are holes in it.
  const wall = `M0 0V${HEIGHT}H${WIDTH}V0Z${windows}`;
  const tableware = [
    drawAt(665, -22, 2.1, drawBottle(context)),
    drawAt(560, -14, 1.2, drawCandle(context)),
    drawAt(440, -14, 1.25, drawWineGlass(context)),
    drawAt(785, -14, 1.25, drawWineGlass(context)),
    drawAt(265, 10, 1, drawServedPlate(context)),
    drawAt(950, 10, 1, drawServedPlate(context)),
  ];

  return [
    drawBand(0, 440, 'url(#sky)'),
    drawShape(getRidgePath(context, 420, 130), palette.base, 0.55),
    drawShape(getRidgePath(context, 460, 90), palette.base),
    drawShape(wall, palette.base),
    drawShape(wall, palette.shadow, 0.55),
    drawStroke(windows, palette.shadow, 10),
    drawRepeated(windowCount, (index) =>
      drawAt(
        (index + 0.5) * spacing,
        0,
        1,
        drawStroke(`M0 90V490M${-spacing * 0.34} 295H${spacing * 0.34}`, palette.shadow, 5),
      ),
    ),
    drawRepeated(windowCount + 1, (index) =>
      drawAt(index * spacing, 185, 0.95, drawPendantLamp(context)),
    ),
    drawAt(-50, 620, 1, drawPalm(context)),
    drawSurface(context, { top: 540, baseline: 615 }, tableware.join('')),
  ].join('');
}

/** A round dish of radius 100, seen from above. */
function drawDish({ palette }: SceneContext, dishColor: string, contentColor: string): string {
  return [
    drawGlow(12, 16, 150, 'shadow'),
    drawShape(getEllipsePath(5, 7, 101), palette.shadow, 0.4),
    drawShape(getEllipsePath(0, 0, 100), dishColor),
    drawStroke(getEllipsePath(0, 0, 95), palette.accent, 1.2),
    drawShape(getEllipsePath(0, 0, 74), contentColor),
    drawStroke(getEllipsePath(0, 0, 74), palette.shadow, 3, 0.2),
    drawGlow(-22, -26, 56, 'light', 0.35),
  ].join('');
}

function drawGarnish({ palette, random }: SceneContext): string {
  const sliceCount = random.pickItem([7, 9, 12]);
  const slice = random.pickItem([getEllipsePath(42, 0, 19, 14), 'M18 0Q44 -30 66 2Q44 -6 18 0Z']);
  const sliceColor = random.pickItem(['#fff1cf', '#ffd9a0', '#b9d65a']);
  const slices = drawRepeated(sliceCount, (index) =>
    drawRotated(
      (index * 360) / sliceCount + random.getNumber(-6, 6),
      drawStroke(slice, palette.shadow, 3, 0.2) + drawShape(slice, sliceColor),
    ),
  );
  const toppings = drawRepeated(46, () => {
    const piece = getEllipsePath(random.getNumber(0, 66), 0, random.getNumber(1, 4));
    return drawRotated(
      random.getNumber(0, 360),
      drawShape(piece, random.pickItem([...FOOD_COLORS, ...HERB_COLORS])),
    );
  });
  const herbs = drawRepeated(6, (index) =>
    drawRotated(
      index * 60 + random.getNumber(0, 30),
      drawShape(LEAF, random.pickItem(HERB_COLORS)),
    ),
  );
  return slices + toppings + drawAt(0, 0, 0.6, herbs);
}

export function drawTableTopScene(context: SceneContext): string {
  const { palette, random } = context;
  const stewColor = random.pickItem(['#e8951c', '#c9451b', '#e3b23c']);
  const wovenStripes = drawRepeated(9, (index) =>
    drawStroke(
      `M-800 ${-160 + index * 40}${'l20 -14l20 14'.repeat(40)}`,
      index % 2 ? palette.accent : palette.base,
      5,
      0.6,
    ),
  );
  const tableRunner = drawShape('M-800 -200H800V190H-800Z', palette.primary, 0.8) + wovenStripes;
  const cutlery = 'M310 560V290M292 210v56q18 34 36 0v-56M310 210v80M890 560V210q30 70 6 170';
  const grillMarks = 'M-52 -22L22 -52M-56 8L48 -34M-44 36L58 -6M-18 56L52 26';

  return [
    drawRepeated(8, (index) =>
      drawBand(index * 96, index * 96 + 92, palette.shadow, random.getNumber(0.1, 0.45)),
    ),
    drawAt(600, 375, 1, drawRotated(random.getNumber(-24, 24), tableRunner)),
    drawGlow(600, 340, 640, 'accent', 0.45),
    drawAt(5, 7, 1, drawStroke(cutlery, palette.shadow, 12, 0.5)),
    drawStroke(cutlery, palette.light, 10),
    drawAt(
      600,
      375,
      2.4,
      drawDish(context, random.pickItem([palette.light, '#1d1512']), stewColor) +
        drawGarnish(context),
    ),
    drawAt(
      130,
      random.getNumber(170, 240),
      1.15,
      drawDish(context, '#1d1512', '#f5d27a') + drawStroke(grillMarks, '#8a4a14', 7, 0.75),
    ),
    drawAt(
      1075,
      random.getNumber(480, 560),
      1.25,
      drawDish(context, palette.light, '#4f8f2f') + drawGarnish(context),
    ),
    drawAt(160, 540, 0.62, drawDish(context, palette.light, '#c9281f')),
    drawAt(1030, 180, 0.55, drawDish(context, palette.accent, palette.light)),
    drawGlow(1030, 180, 190, 'accent', 0.8),
  ].join('');
}
