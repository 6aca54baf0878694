import {
  createGradient,
  createNoise,
  drawGlow,
  fillEllipse,
  type Point,
  type Scene,
  strokeCurve,
} from './drawing';
import { formatColor, mixColors } from './palettes';

function drawClouds(scene: Scene, horizonY: number): void {
  const { random, palette, width } = scene;
  for (let cloud = random.getNumber(3, 8); cloud > 0; cloud--) {
    const x = random.getNumber(0, width);
    const y = random.getNumber(0.08, 0.75) * horizonY;
    const span = random.getNumber(120, 340);
    for (let puff = 0; puff < 36; puff++) {
      const offset = random.getNumber(-1, 1);
      const depth = random.getNumber(0, 1);
      const center: Point = [x + offset * span, y + (depth - 0.7) * 70 * (1 - Math.abs(offset))];
      const color = mixColors(palette.light, palette.horizon, depth);
      const radii = [random.getNumber(70, 190), random.getNumber(10, 34)] as const;
      drawGlow(scene, center, radii, color, palette.hasStars ? 0.08 : 0.42);
    }
  }
}

export function drawSky(scene: Scene, horizonY: number): void {
  const { context, width, height, palette, random } = scene;
  const colors = [palette.zenith, palette.sky, palette.horizon].map((color) => formatColor(color));
  context.fillStyle = createGradient(scene, [0, horizonY], colors);
  context.fillRect(0, 0, width, height);
  for (let star = 0; palette.hasStars && star < 700; star++) {
    const y = random.getNumber(0, horizonY);
    const style = formatColor(0xffffff, random.getNumber(0.2, 1) * (1 - y / horizonY));
    fillEllipse(
      scene,
      [random.getNumber(0, width), y],
      [0.7 + random.getNumber(0, 1.2) ** 4],
      style,
    );
  }
}

/** Draws the sky with clouds and the sun or moon, and returns the position of that. */
export function drawSunlitSky(scene: Scene, horizonY: number): Point {
  const { random, palette, width } = scene;
  const sun: Point = [random.getNumber(0.2, 0.8) * width, random.getNumber(0.38, 0.72) * horizonY];
  drawSky(scene, horizonY);
  drawGlow(scene, sun, [750], palette.light, palette.hasStars ? 0.2 : 0.55);
  drawGlow(scene, sun, [190], palette.light, 0.9);
  fillEllipse(
    scene,
    sun,
    [random.getNumber(40, 66)],
    formatColor(mixColors(palette.light, 0xffffff, 0.5)),
  );
  drawClouds(scene, horizonY);
  return sun;
}

export function drawBirds(scene: Scene): void {
  const { random, width, height, palette } = scene;
  const flockX = random.getNumber(0.2, 0.8) * width;
  for (let bird = palette.hasStars ? 0 : random.getNumber(0, 8); bird > 0; bird--) {
    const x = flockX + random.getNumber(-170, 170);
    const y = height * 0.2 + random.getNumber(-70, 70);
    const size = random.getNumber(9, 19);
    for (const side of [-size, size]) {
      const wing = [
        [x, y],
        [x + side / 2, y - size * 0.7],
        [x + side, y - size * 0.35],
      ] as const;
      strokeCurve(scene, wing, 2.6, formatColor(palette.nearLand, 0.8));
    }
  }
}

export function drawAuroraCurtains(scene: Scene, horizonY: number): void {
  const { context, random, width } = scene;
  context.save();
  context.globalCompositeOperation = 'screen';
  for (const altitude of [0.36, 0.52, 0.66]) {
    const getFold = createNoise(random, 520, 3);
    const getRay = createNoise(random, 70, 4);
    const getIntensity = createNoise(random, 480, 2);
    const slope = random.getNumber(-0.28, 0.28);
    const fringe = random.getElement([0xb04cff, 0xff4fa3, 0x4f7dff]);
    for (let x = 0; x < width; x += 2) {
      const bottom = horizonY * altitude + getFold(x) * 170 + (x - width / 2) * slope;
      const length = 400 + getRay(x) * 110;
      const alpha = Math.max(0, 0.62 + getIntensity(x) * 0.6 + getRay(x) * 0.14);
      const gradient = createGradient(
        scene,
        [bottom - length, bottom],
        [
          formatColor(fringe, 0),
          formatColor(fringe, alpha * 0.22),
          formatColor(0x19e3a5, alpha * 0.45),
          formatColor(0x5cffb0, 0),
        ],
      );
      gradient.addColorStop(0.9, formatColor(0x6dffa8, alpha));
      context.fillStyle = gradient;
      context.fillRect(x, bottom - length, 2, length);
    }
  }
  context.restore();
}
