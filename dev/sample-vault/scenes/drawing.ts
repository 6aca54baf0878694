import type { CanvasContext } from '../../adapters/canvas';
import type { Random } from '../../../test/support/random';
import { type Color, formatColor, type Palette } from './palettes';

export interface Scene {
  readonly context: CanvasContext;
  readonly width: number;
  readonly height: number;
  readonly random: Random;
  readonly palette: Palette;
}

export type Point = readonly [x: number, y: number];
/** The y coordinate of an outline at `x`. */
export type Profile = (x: number) => number;

export function createGradient(
  { context }: Scene,
  [top, bottom]: readonly [number, number],
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Fractal value noise, roughly from -1 to 1. */
export function createNoise(random: Random, wavelength: number, octaveCount: number): Profile {
  const values = Array.from({ length: 512 }, () => random.getNumber(-1, 1));
  const getValue = (index: number): number => values[index & 511] ?? 0;
  return (x) => {
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave++) {
      const position = (x / wavelength) * 2.1 ** octave + octave * 37.3;
      const index = Math.floor(position);
      const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
      sum += (getValue(index) * (1 - weight) + getValue(index + 1) * weight) * 0.46 ** octave;
    }
    return sum * 0.7;
  };
}

export function fillPolygon(
  { context }: Scene,
  points: readonly Point[],
  style: string | CanvasGradient,
): void {
  context.beginPath();
  for (const [x, y] of points) context.lineTo(x, y);
  context.fillStyle = style;
  context.fill();
}

/** Leaves the filled outline as the current path, for clipping. */
export function fillBelow(scene: Scene, profile: Profile, style: string | CanvasGradient): void {
  const { width, height } = scene;
  const points = Array.from({ length: width / 4 + 1 }, (_, step): Point => [
    step * 4,
    profile(step * 4),
  ]);
  fillPolygon(scene, [...points, [width, height], [0, height]], style);
}

export function fillEllipse(
  { context }: Scene,
  [x, y]: Point,
  [radiusX, radiusY = radiusX, rotation = 0]: readonly [number, number?, number?],
  style: string | CanvasGradient,
): void {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fillStyle = style;
  context.fill();
}

/** An ellipse that fades from `alpha` at its centre to transparent. */
export function drawGlow(
  scene: Scene,
  [x, y]: Point,
  [radiusX, radiusY = radiusX]: readonly [number, number?],
  color: Color,
  alpha: number,
): void {
  const { context } = scene;
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (const offset of [0, 0.2, 0.4, 0.6, 0.8, 1]) {
    gradient.addColorStop(offset, formatColor(color, alpha * (1 - offset) ** 2));
  }
  context.save();
  context.transform(radiusX, 0, 0, radiusY, x, y);
  fillEllipse(scene, [0, 0], [1], gradient);
  context.restore();
}

export function strokeCurve(
  { context }: Scene,
  [start, control, end]: readonly [Point, Point, Point],
  lineWidth: number,
  style: string,
): void {
  context.beginPath();
  context.moveTo(...start);
  context.quadraticCurveTo(...control, ...end);
  Object.assign(context, { lineWidth, lineCap: 'round', strokeStyle: style });
  context.stroke();
}
