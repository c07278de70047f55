import { drawBokeh, drawMirrorBall, drawSpotlight } from '../parts/lights';
import { drawCrowdRow, drawPerson } from '../parts/people';
import {
  drawAt,
  drawBand,
  drawGlow,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  getEllipsePath,
  HEIGHT,
  type SceneContext,
} from '../svg';

const LIGHT_FRAMES = [
  'M-150 -90H150V90H-150Z',
  'M0 -125L135 90H-135Z',
  'M-65 -110H65L130 0L65 110H-65L-130 0Z',
  getEllipsePath(0, 0, 115),
];

function drawCrowd(context: SceneContext): string {
  const { base, shadow } = context.palette;
  return [
    drawBand(330, 640, 'url(#fade-up-primary)', 0.85),
    drawCrowdRow(context, 535, 0.5, base),
    drawBand(480, HEIGHT, 'url(#fade-up-primary)', 0.55),
    drawCrowdRow(context, 615, 1.05, shadow),
    drawBand(660, HEIGHT, 'url(#fade-up-shadow)'),
  ].join('');
}

export function drawStageScene(context: SceneContext): string {
  const { palette, random } = context;
  const centerX = random.getNumber(480, 720);
  const equalizer = drawRepeated(30, (column) =>
    drawRepeated(Math.round(random.getNumber(4, 14)), (row) =>
      drawShape(
        `M${column * 40 + 5} ${470 - row * 20}h30v12h-30Z`,
        palette.primary,
        0.7 - row * 0.045,
      ),
    ),
  );
  const fanAngle = random.pickItem([-9, 8]);

  return [
    drawGlow(centerX, 330, 760, 'primary', 0.8),
    equalizer,
    drawGlow(centerX, 300, 380, 'accent'),
    drawShape(getEllipsePath(centerX, 310, 175), 'url(#sun)'),
    drawStroke(getEllipsePath(centerX, 310, 198), palette.light, 3, 0.7),
    drawStroke(`M0 24H1200M0 58H1200M0 58${'l20 -34l20 34'.repeat(30)}`, palette.shadow, 5),
    drawRepeated(8, (index) =>
      drawAt(75 + index * 150, 72, 1, drawSpotlight(context, (index - 3.5) * fanAngle)),
    ),
    drawAt(centerX, 300, 0.95, drawPerson(context, palette.shadow, [1])),
    drawAt(
      centerX,
      430,
      1,
      drawShape('M-190 0H-150V-14H-60V0H60V-14H150V0H190L170 200H-170Z', palette.shadow),
    ),
    drawCrowd(context),
    drawBokeh(context, 70, 4),
  ].join('');
}

function drawLaserFan(color: string, heading: number): string {
  return (
    drawRotated(heading, drawShape('M0 0L-490 1100H490Z', 'url(#fade-down-accent)', 0.22)) +
    drawRepeated(9, (index) =>
      drawRotated(
        heading + (index - 4) * 6,
        drawStroke('M0 0V1400', color, 7, 0.14) + drawStroke('M0 0V1400', color, 1.6, 0.85),
      ),
    ) +
    drawGlow(0, 0, 60, 'light')
  );
}

export function drawLaserScene(context: SceneContext): string {
  const { palette, random } = context;
  const frame = random.pickItem(LIGHT_FRAMES);
  const centerX = random.getNumber(500, 700);
  const tunnel = drawRepeated(7, (index) => {
    const scale = 0.55 * 1.42 ** index;
    const opacity = 1 - index * 0.13;
    const tube =
      drawStroke(frame, palette.primary, 30 / scale, opacity * 0.3) +
      drawStroke(frame, palette.accent, 10 / scale, opacity * 0.6) +
      drawStroke(frame, palette.light, 4 / scale, opacity);
    return drawAt(centerX, 330, scale, tube);
  });
  const heading = random.getNumber(108, 128);

  return [
    drawBand(0, HEIGHT, palette.shadow, 0.7),
    drawGlow(centerX, 340, 680, 'primary'),
    tunnel,
    drawGlow(centerX, 330, 190, 'light', 0.9),
    drawAt(90, 450, 1, drawLaserFan(palette.accent, -heading)),
    drawAt(1110, 450, 1, drawLaserFan(palette.accent, heading)),
    drawCrowd(context),
  ].join('');
}

export function drawMirrorBallScene(context: SceneContext): string {
  const { random } = context;
  const centerX = random.getNumber(420, 780);
  const rays = drawRepeated(44, (index) => {
    const spread = random.getNumber(6, 34);
    const fill = `url(#fade-down-${random.pickItem(['accent', 'light', 'primary'])})`;
    const ray = drawShape(`M0 0L${spread} 900H${-spread}Z`, fill, 0.55);
    return drawRotated(index * 8.2 + random.getNumber(-3, 3), ray);
  });

  return [
    drawGlow(centerX, 260, 800, 'primary', 0.75),
    drawAt(centerX, 260, 1, rays),
    drawBokeh(context, 110, 9),
    drawAt(centerX, 260, 1.35, drawMirrorBall(context)),
    drawGlow(centerX - 60, 200, 90, 'light'),
    drawCrowd(context),
  ].join('');
}
