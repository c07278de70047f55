import sharp from 'sharp';
import { defineGradients } from './gradients';
import {
  drawBand,
  drawShape,
  getEllipsePath,
  HEIGHT,
  type Scene,
  type SceneContext,
  WIDTH,
} from './svg';

/** Renders `drawScene` as a WebP image, mirrored at random. */
export function renderScene(drawScene: Scene, context: SceneContext): Promise<Buffer> {
  const transform = context.random.pickItem(['scale(1)', `translate(${WIDTH}) scale(-1 1)`]);
  const vignette = getEllipsePath(WIDTH / 2, HEIGHT / 2, WIDTH * 0.72, HEIGHT * 0.72);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>${defineGradients(context.palette)}</defs>
    ${drawBand(0, HEIGHT, context.palette.base)}
    <g transform="${transform}">${drawScene(context)}</g>
    ${drawShape(vignette, 'url(#vignette)')}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().webp({ quality: 84, effort: 1 }).toBuffer();
}
