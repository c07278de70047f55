import { drawPalm, getRidgePath } from '../parts/landscape';
import { drawStringLights } from '../parts/lights';
import { drawPerson } from '../parts/people';
import {
  drawAt,
  drawBand,
  drawGlow,
  drawRepeated,
  drawShape,
  drawStroke,
  getEllipsePath,
  HEIGHT,
  type SceneContext,
  WIDTH,
} from '../svg';

function drawBuilding({ palette, random }: SceneContext): string {
  const columnCount = random.pickItem([3, 4, 5]);
  const floorCount = random.pickItem([4, 5, 6, 7, 8, 10, 13, 17]);
  const outline = `M0 0V${-floorCount * 14 - 10}h${columnCount * 11 + 7}V0Z`;
  const windows = drawRepeated(floorCount, (floor) =>
    drawRepeated(columnCount, (column) =>
      drawShape(
        `M${6 + column * 11} ${-14 - floor * 14}h6v7h-6Z`,
        palette.accent,
        random.pickItem([0.08, 0.08, 0.15, 0.6, 1]),
      ),
    ),
  );
  const shade = drawShape(outline, palette.shadow, random.getNumber(0.3, 0.75));
  return drawShape(outline, palette.base) + shade + windows;
}

function drawLightPoints(
  { palette, random }: SceneContext,
  count: number,
  top: number,
  bottom: number,
): string {
  return drawRepeated(count, () => {
    const x = random.getNumber(0, WIDTH);
    const point = getEllipsePath(x, random.getNumber(top, bottom), random.getNumber(0.7, 1.9));
    return drawShape(point, palette.light, random.getNumber(0.3, 0.9));
  });
}

export function drawRooftopScene(context: SceneContext): string {
  const { palette, random } = context;
  const sunX = random.getNumber(420, 780);
  const coupleX = random.getNumber(800, 960);
  const farRidge = getRidgePath(context, 400, 150);

  return [
    drawBand(0, 420, 'url(#sky)'),
    drawLightPoints(context, 60, 0, 170),
    drawGlow(sunX, 280, 380, 'accent'),
    drawShape(getEllipsePath(sunX, 270, 78), palette.light),
    drawShape(farRidge, palette.primary),
    drawShape(farRidge, palette.base, 0.3),
    drawShape(getRidgePath(context, 450, 140), palette.base, 0.6),
    drawShape(getRidgePath(context, 490, 100), palette.base),
    drawLightPoints(context, 420, 470, 620),
    drawBand(470, 660, 'url(#fade-up-primary)', 0.8),
    drawRepeated(24, (index) =>
      drawAt(index * 52 - random.getNumber(0, 20), 660, 1, drawBuilding(context)),
    ),
    drawBand(590, 690, palette.primary, 0.16),
    drawBand(660, HEIGHT, palette.shadow),
    drawStroke(`M0 590H1200M40 590${'v90m160 -90'.repeat(8)}`, palette.shadow, 7),
    drawAt(coupleX, 385, 1.25, drawPerson(context, palette.shadow, [])),
    drawAt(coupleX + 112, 412, 1.14, drawPerson(context, palette.shadow, [])),
    drawAt(-20, 720, 1.15, drawPalm(context)),
    drawStringLights(context, random.getNumber(10, 60), random.getNumber(70, 140), 55),
  ].join('');
}
