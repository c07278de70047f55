import {
  drawAt,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  getEllipsePath,
  type SceneContext,
  WIDTH,
} from '../svg';

const SILHOUETTE = 'currentColor';
const TORSO = `M-9 15V31C-16 40 -42 38 -47 62L-38 150L-44 300H44L38 150L47 62C42 38 16 40 9 31V15Z`;
const HAIRSTYLES = [
  getEllipsePath(0, -8, 22, 20),
  getEllipsePath(0, -9, 31, 29),
  getEllipsePath(6, -31, 12),
  'M-23 -4C-24 -36 24 -36 23 -4C24 20 36 34 30 52H-30C-36 34 -24 20 -23 -4Z',
  'M-22 -7C-22 -36 20 -36 22 -14L44 -8V-5Z',
];

/** `side` is -1 for the left of the canvas and 1 for the right. */
function drawRaisedArm({ random }: SceneContext, side: number): string {
  const elbow = `${side * random.getNumber(56, 76)} ${random.getNumber(-8, 8)}`;
  const wristX = side * random.getNumber(36, 88);
  const wristY = random.getNumber(-68, -54);
  const fingers = random.pickItem([
    'M-5 -12L-10 -27M-1 -14L-3 -31M3 -14L4 -31M6 -12L10 -26M-5 -5L-15 -13',
    'M-3 -14L-4 -33',
    'M-5 -15H5',
  ]);
  const hand =
    drawShape(getEllipsePath(0, -9, 9, 11), SILHOUETTE) + drawStroke(fingers, SILHOUETTE, 5);
  return (
    drawStroke(`M${side * 34} 58L${elbow}`, SILHOUETTE, 21) +
    drawStroke(`M${elbow}L${wristX} ${wristY}`, SILHOUETTE, 14) +
    drawAt(wristX, wristY, 1, hand)
  );
}

/** Draws `silhouette` in `color`, with light on its upper edges. */
function drawBacklit({ palette }: SceneContext, silhouette: string, color: string): string {
  return `<g color="${palette.accent}" transform="translate(0.6 -1.6)">${silhouette}</g>
    <g color="${color}">${silhouette}</g>`;
}

/** A person from the hips up, with the head on the origin and an arm up on each of `raisedSides`. */
export function drawPerson(context: SceneContext, color: string, raisedSides: number[]): string {
  const { random } = context;
  const arms = [-1, 1].map((side) =>
    raisedSides.includes(side)
      ? drawRaisedArm(context, side)
      : drawStroke(`M${side * 38} 60L${side * 56} 128L${side * 40} 180`, SILHOUETTE, 20),
  );
  const body = [TORSO, getEllipsePath(0, 0, 20, 25), random.pickItem(HAIRSTYLES)].map((pathData) =>
    drawShape(pathData, SILHOUETTE),
  );
  const silhouette = drawRotated(random.getNumber(-7, 7), [...body, ...arms].join(''));
  return drawBacklit(context, silhouette, color);
}

export function drawCrowdRow(
  context: SceneContext,
  y: number,
  scale: number,
  color: string,
): string {
  const { random } = context;
  const spacing = 104 * scale;
  return drawRepeated(Math.ceil(WIDTH / spacing) + 1, (index) =>
    drawAt(
      (index + random.getNumber(-0.25, 0.25)) * spacing,
      y + random.getNumber(-18, 18) * scale,
      scale,
      drawPerson(context, color, random.pickItem([[], [], [], [-1], [1], [-1, 1]])),
    ),
  );
}

const LEADING_DANCER = [
  getEllipsePath(-104, -372, 21, 26),
  'M-146 -374Q-136 -384 -128 -385L-129 -408Q-108 -420 -88 -415L-82 -395L-62 -396Q-98 -378 -146 -374Z',
  `M-114 -352L-116 -338Q-146 -332 -154 -318L-200 -262Q-204 -254 -198 -248L-152 -208L-140 -218
   L-176 -256L-146 -284Q-134 -246 -140 -206Q-148 -160 -166 -116L-226 -34L-238 -22L-212 0H-186
   L-208 -22L-134 -100L-104 -160L-78 -108L-90 -18L-92 0H-34Q-38 -10 -64 -18L-42 -112Q-54 -170 -76 -214
   Q-70 -260 -62 -304L-16 -356L18 -432L6 -442L-34 -370L-74 -334L-94 -340L-94 -352Z`,
  getEllipsePath(15, -443, 11, 13),
];

const FOLLOWING_DANCER = [
  getEllipsePath(106, -352, 19, 23),
  'M92 -370C116 -392 134 -366 146 -356C160 -344 176 -350 188 -342C168 -314 128 -318 112 -340Z',
  `M96 -334L92 -320L76 -322L46 -366L24 -438L12 -434L30 -360L64 -300Q52 -282 64 -268Q76 -250 74 -228
   L116 -222Q118 -256 132 -288L182 -276L246 -300L270 -318L264 -324L240 -310L182 -293L134 -312
   L112 -318L113 -334Z`,
  'M62 -140Q62 -104 64 -88Q66 -56 76 -26L52 -4V0H70L86 -14V0H90L91 -28Q98 -66 90 -90L100 -140Z',
  'M108 -140L134 -88Q164 -62 196 -40L200 -8L208 -6L214 -36L226 -28L228 -32L206 -54Q186 -86 158 -102L146 -146Z',
];

const SKIRT = `M74 -232C54 -208 30 -170 -22 -150Q-4 -120 26 -130Q48 -102 82 -118Q116 -98 144 -124
  Q182 -114 198 -146Q234 -148 244 -186C190 -178 152 -196 116 -228Z`;

/** A couple in a turn, standing on the origin. */
export function drawDancingCouple(
  context: SceneContext,
  color: string,
  skirtColor: string,
): string {
  const dancers = [...LEADING_DANCER, ...FOLLOWING_DANCER]
    .map((pathData) => drawShape(pathData, SILHOUETTE))
    .join('');
  const pleats =
    'M82 -220Q60 -166 26 -132M92 -218Q90 -164 82 -120M102 -218Q120 -166 144 -126M110 -218Q150 -172 196 -148';
  return (
    drawBacklit(context, dancers, color) +
    drawShape(SKIRT, skirtColor) +
    drawStroke(pleats, color, 3, 0.5)
  );
}
