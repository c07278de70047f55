import {
  drawAt,
  drawRepeated,
  drawRotated,
  drawShape,
  drawStroke,
  HEIGHT,
  type SceneContext,
  WIDTH,
} from '../svg';

/** Returns the path of a mountain range whose peaks rise up to `amplitude` above `baseY`. */
export function getRidgePath({ random }: SceneContext, baseY: number, amplitude: number): string {
  const phase = random.getNumber(0, 100);
  const points = drawRepeated(WIDTH / 15 + 1, (index) => {
    const peaks = 1 - Math.abs(Math.sin(index / 13 + phase));
    const foothills = 1 - Math.abs(Math.sin(index / 4.7 + 2 * phase));
    const elevation = 0.72 * peaks + 0.24 * foothills + random.getNumber(0, 0.04);
    return `L${index * 15} ${baseY - amplitude * elevation}`;
  });
  return `M0 ${HEIGHT}${points}V${HEIGHT}Z`;
}

function drawFrond(color: string): string {
  const leafletCount = 20;
  const leaflets = drawRepeated(leafletCount, (index) => {
    const progress = (index + 3) / (leafletCount + 2);
    const leaflet = drawShape('M0 0Q50 -13 110 4Q50 7 0 0Z', color);
    const heading = -25 + 55 * progress;
    const spread = 62 - 42 * progress;
    return drawAt(
      340 * progress,
      -160 * progress * (1 - progress),
      0.45 + 0.55 * Math.sin(progress * Math.PI),
      drawRotated(heading - spread, leaflet) + drawRotated(heading + spread, leaflet),
    );
  });
  return drawStroke('M0 0Q170 -80 340 0', color, 4) + leaflets;
}

/** Palm fronds that spread up and to the right from the origin. */
export function drawPalm({ palette, random }: SceneContext): string {
  return drawRepeated(4, (index) =>
    drawRotated(-100 + index * 27 + random.getNumber(-7, 7), drawFrond(palette.shadow)),
  );
}
