import { drawSurface } from '../parts/drawSurface';
import { drawPalm } from '../parts/landscape';
import { drawBokeh, drawSpotlight, drawStringLights } from '../parts/lights';
import { drawDancingCouple } from '../parts/people';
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
} from '../svg';

function drawSunburst({ palette }: SceneContext): string {
  const rays = drawRepeated(20, (index) =>
    drawRotated(index * 18, drawShape('M0 0L-80 1000H80Z', palette.primary, 0.28)),
  );
  return rays + drawGlow(0, 0, 520, 'accent') + drawShape(getEllipsePath(0, 0, 265), 'url(#sun)');
}

function drawMarqueeArches({ palette }: SceneContext): string {
  const arches = drawRepeated(5, (index) => {
    const radius = 620 - index * 72;
    return drawShape(getArchPath(0, -radius, radius, 300), palette.primary, 0.2);
  });
  const bulb =
    drawGlow(0, -300, 34, 'accent') + drawShape(getEllipsePath(0, -300, 7), palette.light);
  const bulbs = drawRepeated(19, (index) => drawRotated(-90 + index * 10, bulb));
  return arches + drawShape(getArchPath(0, -270, 270, 300), 'url(#sun)') + bulbs;
}

export function drawDanceScene(context: SceneContext): string {
  const { palette, random } = context;
  const centerX = random.getNumber(540, 660);
  const drawBackdrop = random.pickItem([drawSunburst, drawMarqueeArches]);
  const distantCouple = drawDancingCouple(context, palette.shadow, palette.primary);
  const dancers = [
    drawAt(centerX - 430, -45, 0.46, `<g transform="scale(-1 1)">${distantCouple}</g>`),
    drawAt(centerX + 440, -50, 0.42, distantCouple),
    drawAt(centerX, 0, 1.02, drawDancingCouple(context, palette.shadow, palette.base)),
  ];

  return [
    drawGlow(centerX, 400, 860, 'primary', 0.8),
    drawAt(centerX, 380, 1, drawBackdrop(context)),
    drawSurface(context, { top: 570, baseline: 635 }, dancers.join('')),
    drawStringLights(context, random.getNumber(0, 50), random.getNumber(0, 50), 40),
    drawBokeh(context, 60, 4),
  ].join('');
}

function drawConga({ palette }: SceneContext, color: string): string {
  const hoops = 'M-74 -300Q0 -272 74 -300M-50 -22Q0 -4 50 -22';
  const tuningLugs = 'M-62 -294L-68 -232M-22 -286L-24 -222M26 -286L28 -222M64 -294L70 -232';
  return [
    drawCylinder('M-70 -320C-106 -220 -78 -100 -48 -6Q0 12 48 -6C78 -100 106 -220 70 -320Z', color),
    drawStroke(
      'M-40 -290Q-58 -180 -26 -4M0 -286V0M40 -290Q58 -180 26 -4',
      palette.shadow,
      1.5,
      0.3,
    ),
    drawCylinder('M-71 -322L-75 -300Q0 -272 75 -300L71 -322Z', '#e2bd88'),
    drawShape(getEllipsePath(0, -322, 71, 16), '#ffedc9'),
    drawStroke(hoops + tuningLugs, palette.shadow, 9),
    drawStroke(hoops + tuningLugs, palette.light, 3.5, 0.85),
  ].join('');
}

function drawTrumpet(): string {
  const tubing = `M-190 -4H70a26 26 0 0 1 0 52H-10M40 -24H-110a33 33 0 0 0 0 66H-50
    M-52 -44V66M-26 -44V66M0 -44V66`;
  const buttons = 'M-52 -44V-64m-7 0h14M-26 -44V-58m-7 0h14M0 -44V-64m-7 0h14M-196 -13V5';
  return [
    drawStroke(buttons, '#ffe9a8', 5),
    drawStroke(tubing, '#7a440c', 16),
    drawStroke(tubing, '#eaa832', 11),
    drawAt(-1, -2, 1, drawStroke(tubing, '#fff3c4', 3)),
    drawShape('M30 -32C130 -34 176 -42 208 -88V40C176 -6 130 -14 30 -16Z', 'url(#brass)'),
    drawShape(getEllipsePath(208, -24, 14, 64), '#7a440c'),
    drawStroke(getEllipsePath(208, -24, 14, 64), '#ffe9a8', 4),
  ].join('');
}

function drawMicrophone({ palette }: SceneContext): string {
  return [
    drawStroke('M0 -340V-8M-48 0Q0 -22 48 0', palette.shadow, 9),
    drawStroke('M-2 -340V-16', palette.light, 2, 0.6),
    drawCylinder('M-28 -400a28 28 0 0 1 56 0v40a28 28 0 0 1 -56 0Z', '#e6dfd6'),
    drawRepeated(6, (index) =>
      drawStroke(`M-22 ${-405 + index * 10}h17m10 0h17`, palette.shadow, 3.5),
    ),
  ].join('');
}

export function drawBandstandScene(context: SceneContext): string {
  const { palette, random } = context;
  const shellColor = random.pickItem(['#d9731c', '#c9281f', '#e39b2d']);
  const curtain = drawRepeated(20, (index) =>
    drawCylinder(`M${index * 62 - random.getNumber(0, 18)} 0h80V600h-80Z`, palette.primary),
  );
  const instruments = [
    drawAt(235, -10, 1, drawMicrophone(context)),
    drawAt(400, -22, 1, drawConga(context, shellColor)),
    drawAt(730, -22, 1.04, drawConga(context, shellColor)),
    drawAt(562, 0, 1.2, drawConga(context, shellColor)),
    drawStroke('M950 -240V-50l-46 46m46 -46l46 46', palette.shadow, 8),
    drawAt(950, -265, 0.95, drawRotated(random.getNumber(-66, -48), drawTrumpet())),
  ];

  return [
    curtain,
    drawBand(0, HEIGHT, palette.base, 0.55),
    drawBand(0, 520, 'url(#fade-down-shadow)'),
    drawGlow(580, 330, 480, 'accent', 0.75),
    drawAt(220, -20, 1.2, drawSpotlight(context, -32)),
    drawAt(980, -20, 1.2, drawSpotlight(context, 32)),
    drawSurface(context, { top: 570, baseline: 640 }, instruments.join('')),
    drawStringLights(context, random.getNumber(20, 90), random.getNumber(20, 90), 60),
    drawBokeh(context, 40, 3),
  ].join('');
}

export function drawTurntableScene(context: SceneContext): string {
  const { palette, random } = context;
  const sheen = drawRepeated(7, (index) => {
    const spread = 20 + index * 16;
    const length = Math.sqrt(322 ** 2 - spread ** 2);
    const wedge = drawShape(
      `M0 0L${-spread} ${length}A322 322 0 0 0 ${spread} ${length}Z`,
      palette.accent,
      0.09,
    );
    return wedge + drawRotated(180, wedge);
  });
  const toneArm = 'M440 -290L400 20Q392 70 340 100L240 150';
  const turntable = [
    drawGlow(0, 0, 760, 'primary'),
    drawGlow(0, 0, 560, 'accent'),
    drawStroke(getEllipsePath(0, 0, 340), palette.accent, 6),
    drawShape(getEllipsePath(0, 0, 330), palette.shadow),
    drawRotated(random.getNumber(30, 70), sheen),
    drawRepeated(26, (index) =>
      drawStroke(
        getEllipsePath(0, 0, 124 + index * 7.7),
        palette.light,
        1,
        random.getNumber(0.04, 0.2),
      ),
    ),
    drawShape(getEllipsePath(0, 0, 108), 'url(#sun)'),
    drawRepeated(12, (index) =>
      drawRotated(index * 30, drawShape('M0 24Q18 60 0 92Q-18 60 0 24Z', palette.base, 0.8)),
    ),
    drawShape(getEllipsePath(0, 0, 8), palette.shadow),
    drawShape(getEllipsePath(430, -210, 62), palette.shadow),
    drawStroke(getEllipsePath(430, -210, 44), palette.accent, 3),
    drawAt(10, 14, 1, drawStroke(toneArm, palette.shadow, 16, 0.5)),
    drawStroke(toneArm, palette.light, 12),
    drawStroke('M256 142L206 167M441 -298L437 -268', palette.accent, 32),
  ];

  return [
    drawBokeh(context, 40, 44),
    drawAt(random.getNumber(540, 620), 385, 1, turntable.join('')),
    drawAt(-40, 790, 1.1, drawPalm(context)),
  ].join('');
}
