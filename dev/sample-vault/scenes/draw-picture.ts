import { createCanvasContext } from '../../adapters/canvas';
import { createRandom } from '../../../test/support/random';
import { drawCity } from './city';
import { drawBalloons, drawDunes } from './desert';
import type { Scene } from './drawing';
import { drawAurora, drawLake, drawRidges } from './mountains';
import { PALETTES } from './palettes';
import { drawField, drawFlowers, drawForest } from './plants';
import { drawBeach, drawSea } from './water';

const SUBJECTS = {
  aurora: drawAurora,
  balloons: drawBalloons,
  beach: drawBeach,
  city: drawCity,
  dunes: drawDunes,
  flowers: drawFlowers,
  forest: drawForest,
  lake: drawLake,
  lavender: (scene: Scene): void => drawField(scene, [0x9468e0, 0x8258d6]),
  ridges: drawRidges,
  sea: drawSea,
  tulips: (scene: Scene): void => drawField(scene, [0xf5333f, 0xffc81f, 0xff7ab0, 0xff7a29]),
};

export interface Picture {
  readonly seed: string;
  readonly subject: keyof typeof SUBJECTS;
  readonly paletteName: keyof typeof PALETTES;
  readonly width: number;
  readonly height: number;
}

export function createScene({ seed, paletteName, width, height }: Omit<Picture, 'subject'>): Scene {
  const context = createCanvasContext(width, height);
  return { context, width, height, random: createRandom(seed), palette: PALETTES[paletteName] };
}

export function drawPicture(picture: Picture): Scene {
  const scene = createScene(picture);
  SUBJECTS[picture.subject](scene);
  return scene;
}
