import type { Palette } from './palettes';

type GradientStop = [offset: number, color: string, opacity?: number];

function defineStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

function defineRadial(id: string, ...stops: GradientStop[]): string {
  return `<radialGradient id="${id}">${defineStops(stops)}</radialGradient>`;
}

function defineVertical(id: string, ...stops: GradientStop[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${defineStops(stops)}</linearGradient>`;
}

function defineHorizontal(id: string, ...stops: GradientStop[]): string {
  return `<linearGradient id="${id}">${defineStops(stops)}</linearGradient>`;
}

/** Defines the gradients that scenes use. SVG blur filters are avoided because they render slowly. */
export function defineGradients(palette: Palette): string {
  const { shadow, base, primary, accent, light } = palette;
  const colorGradients = Object.entries(palette).flatMap(([name, color]) => [
    defineRadial(
      `glow-${name}`,
      [0, color],
      [0.3, color, 0.55],
      [0.65, color, 0.15],
      [1, color, 0],
    ),
    defineVertical(`fade-down-${name}`, [0, color], [0.45, color, 0.36], [1, color, 0]),
    defineVertical(`fade-up-${name}`, [0, color, 0], [0.55, color, 0.36], [1, color]),
  ]);

  return [
    ...colorGradients,
    defineVertical('sky', [0, shadow], [0.28, base], [0.7, primary], [1, accent]),
    defineVertical('backlight', [0, base], [0.45, primary], [1, accent]),
    defineVertical('sun', [0, light], [0.4, accent], [1, primary]),
    defineVertical('brass', [0, '#b9741a'], [0.3, '#fff0b8'], [0.55, '#f0ae35'], [1, '#6e3c0a']),
    defineHorizontal(
      'cylinder',
      [0, shadow, 0.65],
      [0.16, shadow, 0.05],
      [0.28, light, 0.42],
      [0.44, light, 0],
      [0.5, shadow, 0.05],
      [0.88, shadow, 0.72],
      [1, shadow, 0.4],
    ),
    defineRadial('vignette', [0.5, shadow, 0], [1, shadow, 0.8]),
  ].join('');
}
