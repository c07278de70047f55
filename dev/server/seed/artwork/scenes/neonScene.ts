import { drawPalm } from '../parts/landscape';
import {
  drawAt,
  drawGlow,
  drawRepeated,
  drawShape,
  drawStroke,
  getEllipsePath,
  type SceneContext,
  WIDTH,
} from '../svg';

const SIGNS = {
  lips: {
    primaryTubes: `M-210 0C-140 -50 -80 -130 0 -78C80 -130 140 -50 210 0C120 150 -120 150 -210 0Z
      M-170 2Q-70 -36 0 -16Q70 -36 170 2Q0 76 -170 2Z`,
    accentTubes:
      'M230 -170q6 44 46 50q-40 6 -46 50q-6 -44 -46 -50q40 -6 46 -50M-230 90v60m-30 -30h60',
  },
  flame: {
    primaryTubes: `M0 190C-170 180 -180 30 -110 -60Q-100 -10 -70 0C-90 -100 -30 -170 30 -210
      C10 -110 90 -90 92 -20Q120 -40 124 -74C190 40 160 184 0 190Z`,
    accentTubes: 'M0 150C-90 140 -70 60 -4 -20C0 40 90 70 56 124Q40 150 0 150Z',
  },
  heart: {
    primaryTubes: 'M0 190C-330 -20 -150 -270 0 -100C150 -270 330 -20 0 190Z',
    accentTubes:
      'M24 -60L-56 44H-6L-24 124L60 14H8ZM-270 -120l-44 -26M-284 -40h-50M270 -120l44 -26M284 -40h50',
  },
  musicNotes: {
    primaryTubes: getEllipsePath(0, 0, 215),
    accentTubes: `M-40 90V-100L110 -134V56M-40 -56L110 -90
      ${getEllipsePath(-82, 92, 42, 32)}${getEllipsePath(68, 58, 42, 32)}`,
  },
};

function drawNeonTubes({ palette }: SceneContext, tubes: string, color: string): string {
  return [
    drawAt(8, 12, 1, drawStroke(tubes, palette.shadow, 11, 0.5)),
    drawRepeated(7, (index) => drawStroke(tubes, color, 84 - index * 10, 0.035 + index * 0.012)),
    drawStroke(tubes, color, 15),
    drawStroke(tubes, palette.light, 6),
  ].join('');
}

export function drawNeonScene(context: SceneContext): string {
  const { palette, random } = context;
  const { primaryTubes, accentTubes } = random.pickItem(Object.values(SIGNS));
  const centerX = random.getNumber(560, 680);
  const bricks = drawRepeated(18, (row) =>
    drawRepeated(12, (column) => {
      const brick = `M${column * 112 - (row % 2) * 56} ${row * 42}h112v42h-112Z`;
      return (
        drawShape(brick, palette.shadow, random.getNumber(0.25, 0.55)) +
        drawStroke(brick, palette.shadow, 4, 0.5)
      );
    }),
  );
  const sign =
    drawNeonTubes(context, primaryTubes, palette.primary) +
    drawNeonTubes(context, accentTubes, palette.accent);

  return [
    drawGlow(centerX, 360, 720, 'primary'),
    drawGlow(centerX, 360, 980, 'primary', 0.7),
    bricks,
    drawGlow(centerX, 360, 420, 'accent', 0.3),
    drawAt(centerX, 365, 1.05, sign),
    drawAt(-30, 800, 1.4, drawPalm(context)),
    `<g transform="translate(${WIDTH + 50} 820) scale(-1.1 1.1)">${drawPalm(context)}</g>`,
  ].join('');
}
