import {
  drawAt,
  drawGlow,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  getEllipsePath,
  type SceneContext,
  WIDTH,
} from '../svg';

/** A spotlight at the origin, turned by `degrees` from straight down. */
export function drawSpotlight({ palette, random }: SceneContext, degrees: number): string {
  const colorName = random.pickItem(['primary', 'accent', 'accent', 'light'] as const);
  const halfWidth = random.getNumber(70, 130);
  const beam = drawRepeated(4, (index) => {
    const spread = halfWidth * (1 - index * 0.2);
    return drawShape(`M-7 0H7L${spread} 760H${-spread}Z`, `url(#fade-down-${colorName})`, 0.2);
  });
  return (
    drawRotated(degrees, beam) +
    drawGlow(0, 0, 70, colorName) +
    drawShape(getEllipsePath(0, 0, 11), palette.light)
  );
}

export function drawStringLights(
  { palette }: SceneContext,
  leftY: number,
  rightY: number,
  sag: number,
): string {
  const bulbCount = 14;
  const cable = `M0 ${leftY}Q${WIDTH / 2} ${(leftY + rightY) / 2 + 2 * sag} ${WIDTH} ${rightY}`;
  const bulb =
    drawGlow(0, 16, 46, 'accent', 0.75) +
    drawStroke('M0 0V8', palette.shadow, 7) +
    drawShape(getEllipsePath(0, 17, 7, 9), palette.light);

  return (
    drawStroke(cable, palette.shadow, 2.5) +
    drawRepeated(bulbCount, (index) => {
      const progress = (index + 0.5) / bulbCount;
      const y = leftY + (rightY - leftY) * progress + 4 * sag * progress * (1 - progress);
      return drawAt(progress * WIDTH, y, 1, bulb);
    })
  );
}

export function drawBokeh(
  { palette, random }: SceneContext,
  count: number,
  maxRadius: number,
): string {
  return drawRepeated(count, () => {
    const radius = random.getNumber(maxRadius / 4, maxRadius);
    const disc = getEllipsePath(random.getNumber(0, WIDTH), random.getNumber(0, 540), radius);
    const color = random.pickItem([palette.primary, palette.accent, palette.accent, palette.light]);
    const opacity = random.getNumber(0.3, 1) * Math.min(0.9, 6 / radius);
    return drawShape(disc, color, opacity) + drawStroke(disc, color, 2, opacity / 2);
  });
}

/** A mirror ball of radius 100, centered on the origin. */
export function drawMirrorBall({ palette, random }: SceneContext): string {
  const { base, primary, accent, light, shadow } = palette;
  const tileCount = 12;

  function getCorner(row: number, column: number): string {
    const polarAngle = (row / tileCount) * Math.PI;
    const x = 100 * Math.sin(polarAngle) * Math.cos((column / tileCount) * Math.PI);
    return `${x} ${-100 * Math.cos(polarAngle)}`;
  }

  const tiles = drawRepeated(tileCount, (row) =>
    drawRepeated(tileCount, (column) => {
      const tile = `M${getCorner(row, column)}L${getCorner(row, column + 1)}
        L${getCorner(row + 1, column + 1)}L${getCorner(row + 1, column)}Z`;
      const colors = row <= column + 1 ? [light, light, accent, primary] : [base, primary, accent];
      return drawShape(tile, random.pickItem(colors)) + drawStroke(tile, shadow, 1.5, 0.5);
    }),
  );
  return drawGlow(0, 0, 300, 'accent', 0.7) + drawStroke('M0 -600V0', shadow, 5) + tiles;
}

/** A pendant lamp whose rim is centered on the origin. */
export function drawPendantLamp({ palette }: SceneContext): string {
  return [
    drawShape('M-60 0H60L230 430H-230Z', 'url(#fade-down-accent)', 0.4),
    drawGlow(0, 14, 170, 'accent', 0.8),
    drawStroke('M0 -500V-60', palette.shadow, 4),
    drawShape('M-68 0C-66 -38 -40 -56 -12 -60V-76H12V-60C40 -56 66 -38 68 0Z', palette.shadow),
    drawShape(getEllipsePath(0, 0, 68, 9), palette.accent),
    drawShape(getEllipsePath(0, 4, 22, 13), palette.light),
  ].join('');
}
