import { drawBand, drawShape, getEllipsePath, HEIGHT, type SceneContext } from '../svg';

/** A polished counter or floor from `top` down, with `objects` standing on it at `baseline`. */
export function drawSurface(
  { palette }: SceneContext,
  { top, baseline }: { top: number; baseline: number },
  objects: string,
): string {
  return [
    drawBand(top, HEIGHT, palette.shadow),
    drawBand(top, HEIGHT, 'url(#fade-down-primary)', 0.5),
    drawBand(top, top + 2, palette.accent, 0.7),
    drawShape(getEllipsePath(600, baseline, 620, baseline - top + 20), 'url(#glow-accent)', 0.6),
    `<g opacity="0.25" transform="translate(0 ${baseline}) scale(1 -0.7)">${objects}</g>`,
    drawBand(baseline, HEIGHT, 'url(#fade-up-shadow)'),
    `<g transform="translate(0 ${baseline})">${objects}</g>`,
  ].join('');
}
