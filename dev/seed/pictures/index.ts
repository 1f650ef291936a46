import sharp from 'sharp';

import type { Priority } from '@shared/schema/deficiency';

import { backdrop, moved, PAINTS } from './parts';
import { SCENES, type Scene } from './scenes';

export const PICTURE_SIZE = { width: 800, height: 600 };

const HARM = { repaired: 0, low: 0.4, medium: 0.7, high: 1 };
const CAMERAS = ['rotate(-3)', 'rotate(4) scale(-1.15 1.15)', 'rotate(1.5) scale(1.25)'];
export const VIEWPOINTS: number = CAMERAS.length;

export interface Picture {
  scene: Scene;
  state: Priority | 'repaired';
  viewpoint: number;
}

const drawn = new Map<string, Promise<Buffer>>();

/** A JPEG of a rack part. Findings that look alike share one drawing. */
export function drawPicture({ scene, state, viewpoint }: Picture): Promise<Buffer> {
  const view = moved(
    `translate(200 170) ${CAMERAS[viewpoint]} translate(-200 -170)`,
    backdrop(viewpoint * 23),
    ...SCENES[scene](HARM[state]),
  );
  const { width, height } = PICTURE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300"><defs>${PAINTS}</defs>${view}</svg>`;
  const jpeg = drawn.get(svg) ?? sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  drawn.set(svg, jpeg);
  return jpeg;
}
