import {
  createGradient,
  createNoise,
  fillBelow,
  fillPolygon,
  type Point,
  type Profile,
  type Scene,
} from './drawing';
import { type Color, formatColor, mixColors } from './palettes';
import { drawAuroraCurtains, drawBirds, drawSky, drawSunlitSky } from './sky';
import { drawReflection, drawSailboat } from './water';

function drawPine(scene: Scene, [x, y]: Point, size: number, color: Color): void {
  const createEdge = (side: number): Point[] =>
    Array.from({ length: 22 }, (_, step) => {
      const reach = step % 2 ? scene.random.getNumber(0.19, 0.28) : 0.09;
      const drop = (Math.ceil(step / 2) / 11) * size;
      return [x + side * reach * drop, y - size + drop];
    });
  fillPolygon(
    scene,
    [...createEdge(1), [x, y + size * 0.2], ...createEdge(-1).reverse()],
    formatColor(color),
  );
}

function drawPines(scene: Scene, getGroundY: Profile, size: number, color: Color): void {
  const { random, width } = scene;
  const getDensity = createNoise(random, 330, 2);
  for (let x = 0; x < width; x += random.getNumber(0.06, 0.24) * size) {
    const scale = 0.2 + Math.abs(x / width - 0.5) * 1.3 + getDensity(x) * 0.45;
    if (scale < 0.22) continue;
    drawPine(
      scene,
      [x, getGroundY(x) + size * 0.06],
      size * scale * random.getNumber(0.7, 1.25),
      color,
    );
  }
}

function drawSnowyPeaks(scene: Scene, baseY: number, maxHeight: number): void {
  const { context, random, width, palette } = scene;
  const snow = mixColors(palette.light, palette.sky, palette.hasStars ? 0.5 : 0.05);
  const rock = mixColors(palette.farLand, palette.nearLand, 0.25);
  for (const position of [0.1, 0.9, 0.35, 0.65]) {
    const peakX = (position + random.getNumber(-0.12, 0.12)) * width;
    const rise = maxHeight * random.getNumber(0.55, 1);
    const getCrag = createNoise(random, 130, 5);
    const getGully = createNoise(random, 34, 3);
    const getRidgeY = (x: number): number =>
      baseY - rise * Math.exp(-Math.abs(x - peakX) / rise / 1.05) + getCrag(x) * 26;
    const haze = [rock, rock, mixColors(palette.farLand, palette.horizon, 0.5)].map((color) =>
      formatColor(color),
    );
    context.save();
    fillBelow(scene, getRidgeY, formatColor(snow));
    context.clip();
    fillBelow(
      scene,
      (x) => baseY - rise * 0.6 + getGully(x) * 44 + getCrag(x + 900) * 40,
      createGradient(scene, [baseY - rise, baseY], haze),
    );
    const spine = Array.from({ length: 40 }, (_, step): Point => [
      peakX + getCrag(step * 22 + 3000) * step * 4,
      baseY - rise - 30 + (step / 39) * (rise + 30),
    ]);
    const shadow = mixColors(palette.zenith, palette.nearLand, 0.5);
    fillPolygon(
      scene,
      [...spine, [width, baseY], [width, 0]],
      createGradient(
        scene,
        [baseY - rise, baseY],
        [formatColor(shadow, 0.5), formatColor(shadow, 0.08)],
      ),
    );
    context.restore();
  }
}

function drawWoodedShore(scene: Scene, shoreY: number): void {
  const { palette, random } = scene;
  for (const [size, shade] of [
    [80, 0.55],
    [210, 1],
  ] as const) {
    const getBank = createNoise(random, 400, 3);
    const getGroundY = (x: number): number => shoreY - 8 - (1 - shade) * 50 + getBank(x) * 9;
    const color = mixColors(palette.farLand, palette.nearLand, shade);
    fillBelow(scene, getGroundY, formatColor(color));
    drawPines(scene, getGroundY, size, color);
  }
}

export function drawRidges(scene: Scene): void {
  const { height, random, palette } = scene;
  drawSunlitSky(scene, height * 0.5);
  for (let layer = 0; layer < 6; layer++) {
    const nearness = layer / 5;
    const baseY = height * (0.45 + nearness * 0.47);
    const getRelief = createNoise(random, 330 + layer * 70, 6 - Math.floor(layer / 2));
    const getRidgeY = (x: number): number => baseY + getRelief(x) * (135 - layer * 10);
    const land = mixColors(palette.farLand, palette.nearLand, nearness ** 1.4);
    const color = mixColors(land, palette.horizon, Math.max(0, 0.4 - nearness));
    const haze = [color, mixColors(color, palette.horizon, 0.55 * (1 - nearness ** 3))];
    fillBelow(
      scene,
      getRidgeY,
      createGradient(
        scene,
        [baseY - 20, baseY + 230],
        haze.map((stop) => formatColor(stop)),
      ),
    );
    if (layer >= 3) drawPines(scene, getRidgeY, 50 * 2.5 ** (layer - 3), color);
  }
  drawBirds(scene);
}

/** Returns a function that redraws the water for a time, in seconds. */
export function drawLake(scene: Scene): (timeSec: number) => void {
  const shoreY = scene.height * scene.random.getNumber(0.56, 0.64);
  drawSunlitSky(scene, shoreY * 0.8);
  drawSnowyPeaks(scene, shoreY, shoreY * 0.68);
  drawWoodedShore(scene, shoreY);
  const drawWater = drawReflection(scene, shoreY);
  return (timeSec) => {
    drawWater(timeSec * 9);
    drawSailboat(scene, [scene.width * (0.2 + timeSec * 0.09), shoreY + 170], 150);
  };
}

export function drawAurora(scene: Scene): void {
  const shoreY = scene.height * scene.random.getNumber(0.7, 0.78);
  drawSky(scene, shoreY * 1.3);
  drawAuroraCurtains(scene, shoreY);
  drawSnowyPeaks(scene, shoreY, 270);
  drawWoodedShore(scene, shoreY);
  drawReflection(scene, shoreY);
}
