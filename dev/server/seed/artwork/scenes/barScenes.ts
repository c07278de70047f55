import { drawSurface } from '../parts/drawSurface';
import { drawBottle, drawCoupe, drawHighball, drawPint } from '../parts/drinks';
import { drawPalm } from '../parts/landscape';
import { drawBokeh, drawPendantLamp, drawStringLights } from '../parts/lights';
import { drawPerson } from '../parts/people';
import {
  drawAt,
  drawBand,
  drawCylinder,
  drawGlow,
  drawRepeated,
  drawShape,
  drawStroke,
  getArchPath,
  getEllipsePath,
  HEIGHT,
  type SceneContext,
} from '../svg';

const COPPER = '#d9732e';

function drawBottleAlcove(context: SceneContext): string {
  const { palette, random } = context;
  const arch = getArchPath(0, 50, 160, 590);
  const shelves = drawRepeated(3, (row) => {
    const bottles = drawRepeated(5, (column) =>
      drawAt(-120 + column * 60, 0, random.getNumber(0.85, 1.02), drawBottle(context)),
    );
    const shelf =
      drawShape('M-160 -130H160V0H-160Z', 'url(#fade-up-accent)') +
      drawShape('M-160 -60H160V0H-160Z', 'url(#fade-up-light)', 0.8) +
      bottles +
      drawShape('M-160 0H160V10H-160Z', palette.shadow);
    return drawAt(0, 270 + row * 150, 1, shelf);
  });
  return [
    drawGlow(0, 330, 380, 'primary', 0.7),
    drawShape(arch, 'url(#backlight)'),
    shelves,
    drawStroke(arch, palette.shadow, 12),
    drawStroke(getArchPath(0, 38, 172, 590), palette.accent, 2.5, 0.8),
  ].join('');
}

function drawBartender(context: SceneContext): string {
  const { shadow, primary, light } = context.palette;
  const shirt = drawShape('M-15 38L0 100L15 38Q0 46 -15 38Z', light);
  const bowTie = drawShape('M-11 40L11 52V40L-11 52Z', primary);
  return drawPerson(context, shadow, []) + shirt + bowTie;
}

export function drawBackBarScene(context: SceneContext): string {
  const { palette, random } = context;
  const centerX = random.getNumber(560, 640);
  const drinks =
    drawAt(centerX - 250, 0, 0.8, drawCoupe(context)) +
    drawAt(centerX + 250, 0, 0.75, drawHighball(context));
  return [
    drawBand(0, HEIGHT, palette.shadow, 0.7),
    drawRepeated(3, (index) =>
      drawAt(centerX + (index - 1) * 390, 0, 1, drawBottleAlcove(context)),
    ),
    drawBand(400, 590, 'url(#fade-up-shadow)'),
    drawAt(centerX, 335, 1.55, drawBartender(context)),
    drawSurface(context, { top: 590, baseline: 655 }, drinks),
  ].join('');
}

export function drawCocktailScene(context: SceneContext): string {
  const { palette, random } = context;
  const centerX = random.getNumber(560, 700);
  const drinks =
    drawAt(centerX - 150, 0, 2.3, drawCoupe(context)) +
    drawAt(centerX + 180, 0, 2.2, drawHighball(context));
  return [
    drawBand(0, HEIGHT, palette.shadow, 0.5),
    drawGlow(centerX, 400, 700, 'primary', 0.85),
    drawBokeh(context, 60, 58),
    drawSurface(context, { top: 540, baseline: 605 }, drinks),
    drawAt(-60, 720, 1.3, drawPalm(context)),
  ].join('');
}

function drawBrewKettle({ palette }: SceneContext): string {
  return [
    drawCylinder('M-20 -700H20V-380H-20Z', COPPER),
    drawCylinder('M-150 -250C-146 -340 -40 -350 -20 -420H20C40 -350 146 -340 150 -250Z', COPPER),
    drawCylinder('M-150 -250H150V0H-150Z', COPPER),
    drawCylinder('M-156 -258H156V-238H-156Z', '#f5b04c'),
    drawRepeated(11, (index) =>
      drawShape(getEllipsePath(-140 + index * 28, -248, 3), palette.shadow, 0.6),
    ),
    drawShape(getEllipsePath(0, -180, 26), palette.light),
    drawStroke(`${getEllipsePath(0, -180, 28)}M0 -180l12 -14`, palette.shadow, 5),
  ].join('');
}

export function drawBreweryScene(context: SceneContext): string {
  const { palette, random } = context;
  const centerX = random.getNumber(540, 660);
  const pints =
    drawAt(centerX - 165, -12, 1.6, drawPint(context)) +
    drawAt(centerX + 165, -12, 1.6, drawPint(context)) +
    drawAt(centerX, 0, 2, drawPint(context));
  return [
    drawGlow(centerX, 380, 700, 'primary'),
    drawStroke('M0 110H1200M0 140H1200', palette.shadow, 12, 0.6),
    drawAt(centerX - 410, 570, random.getNumber(0.95, 1.15), drawBrewKettle(context)),
    drawAt(centerX + 410, 570, random.getNumber(0.95, 1.15), drawBrewKettle(context)),
    drawAt(centerX, 170, 1.1, drawPendantLamp(context)),
    drawSurface(context, { top: 560, baseline: 635 }, pints),
  ].join('');
}

export function drawBeerTapScene(context: SceneContext): string {
  const { palette, random } = context;
  const taps = drawRepeated(5, (index) => {
    const handleColor = random.pickItem([palette.primary, palette.accent, palette.light]);
    const handleTop = random.getNumber(-480, -440);
    const tap =
      drawCylinder(`M-7 -350L-18 ${handleTop}q18 -22 36 0L7 -350Z`, handleColor) +
      drawShape(getEllipsePath(0, -325, 28), 'url(#brass)') +
      drawCylinder('M-10 -352H10V-290L7 -266H-7L-10 -290Z', '#e6dfd6');
    return drawAt(260 + index * 170, 0, 1, tap + drawAt(0, 0, 1.4, drawPint(context)));
  });
  const tower =
    drawCylinder('M110 -330h44V-10h-44Z', '#e0a030') +
    drawCylinder('M1046 -330h44V-10h-44Z', '#e0a030') +
    drawShape('M110 -348H1090a23 23 0 0 1 0 46H110a23 23 0 0 1 0 -46Z', 'url(#brass)');
  return [
    drawBand(0, HEIGHT, palette.shadow, 0.5),
    drawGlow(600, 460, 760, 'primary', 0.9),
    drawBokeh(context, 40, 46),
    drawStringLights(context, 20, 40, 40),
    drawSurface(context, { top: 580, baseline: 635 }, tower + taps),
  ].join('');
}
