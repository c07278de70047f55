import type { Palette } from './palettes';
import type { SeededRandom } from './SeededRandom';

export const WIDTH = 1200;
export const HEIGHT = 750;

export interface SceneContext {
  palette: Palette;
  random: SeededRandom;
}

/** Returns SVG markup for the `WIDTH` × `HEIGHT` canvas. */
export type Scene = (context: SceneContext) => string;

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Moves the origin of `markup` to (`x`, `y`) and scales it there. */
export function drawAt(x: number, y: number, scale: number, markup: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}

export function drawRotated(degrees: number, markup: string): string {
  return `<g transform="rotate(${degrees})">${markup}</g>`;
}

export function drawShape(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills the canvas's whole width between `top` and `bottom`. */
export function drawBand(top: number, bottom: number, fill: string, opacity = 1): string {
  return drawShape(`M0 ${top}H${WIDTH}V${bottom}H0Z`, fill, opacity);
}

/** Fills `pathData` with `color`, shaded like an upright cylinder. */
export function drawCylinder(pathData: string, color: string): string {
  return drawShape(pathData, color) + drawShape(pathData, 'url(#cylinder)');
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function getArchPath(centerX: number, top: number, radius: number, bottom: number): string {
  return `M${centerX - radius} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}Z`;
}

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  colorName: keyof Palette,
  opacity = 1,
): string {
  return drawShape(getEllipsePath(x, y, radius), `url(#glow-${colorName})`, opacity);
}
