import { createCanvasContext } from '../../adapters/canvas';
import {
  createGradient,
  createNoise,
  drawGlow,
  fillBelow,
  fillEllipse,
  fillPolygon,
  type Point,
  type Scene,
} from './drawing';
import { formatColor, mixColors } from './palettes';
import { drawBirds, drawSunlitSky } from './sky';

/**
 * Mirrors what is above `shoreY`, which is at least half the height, in rippled water. Returns a
 * function that redraws the water with its ripples shifted.
 */
export function drawReflection(scene: Scene, shoreY: number): (ripplePhase: number) => void {
  const { context, width, height, random, palette } = scene;
  const copy = createCanvasContext(width, height);
  copy.drawImage(context.canvas, 0, 0);
  const getRipple = createNoise(random, 7, 2);
  const top = Math.round(shoreY);
  const tint = [
    formatColor(palette.sky, 0.16),
    formatColor(mixColors(palette.zenith, palette.nearLand, 0.6), 0.6),
  ];

  function drawWater(ripplePhase: number): void {
    for (let depth = 0; depth < height - top; depth += 2) {
      const shift = getRipple(depth - ripplePhase) * Math.min(24, 2 + depth * 0.06);
      context.drawImage(
        copy.canvas,
        0,
        top - depth - 2,
        width,
        2,
        shift - 26,
        top + depth,
        width + 52,
        2,
      );
    }
    fillBelow(scene, () => top, createGradient(scene, [top, height], tint));
  }
  drawWater(0);
  return drawWater;
}

export function drawSailboat(scene: Scene, [x, y]: Point, size: number): void {
  const { context, palette } = scene;
  context.save();
  context.transform(size, 0, 0, size, x, y);
  drawGlow(scene, [0, 0.1], [0.7, 0.14], palette.nearLand, 0.8);
  fillPolygon(
    scene,
    [
      [-0.4, -0.04],
      [0.44, -0.06],
      [0.3, 0.07],
      [-0.33, 0.07],
    ],
    formatColor(palette.nearLand),
  );
  fillPolygon(
    scene,
    [
      [0, -1.05],
      [0, -0.09],
      [-0.38, -0.11],
    ],
    formatColor(palette.light),
  );
  fillPolygon(
    scene,
    [
      [0.03, -0.92],
      [0.4, -0.1],
      [0.03, -0.12],
    ],
    formatColor(mixColors(palette.light, palette.farLand, 0.35)),
  );
  context.restore();
}

export function drawSea(scene: Scene): void {
  const { width, height, random, palette } = scene;
  const horizonY = height * random.getNumber(0.5, 0.62);
  const [sunX] = drawSunlitSky(scene, horizonY);
  for (const [reach, shade] of [
    [0.55, 0.1],
    [0.34, 0.5],
  ] as const) {
    const getCliff = createNoise(random, 200, 5);
    const getInland = (x: number): number => reach - (sunX > width / 2 ? x : width - x) / width;
    fillBelow(
      scene,
      (x) => horizonY - Math.max(0, getInland(x)) ** 0.6 * (250 + getCliff(x) * 90),
      formatColor(mixColors(palette.farLand, palette.nearLand, shade)),
    );
  }
  const deepWater = mixColors(palette.zenith, 0x04263c, 0.6);
  const water = [
    mixColors(palette.sky, palette.zenith, 0.3),
    mixColors(palette.zenith, 0x0b6a86, 0.3),
    deepWater,
  ];
  fillBelow(
    scene,
    () => horizonY,
    createGradient(
      scene,
      [horizonY, height],
      water.map((color) => formatColor(color)),
    ),
  );
  for (let wave = 0; wave < 5000; wave++) {
    const nearness = random.getNumber(0, 1) ** 1.8;
    const isGlint = wave % 4 === 0;
    const spread = random.getNumber(-1, 1) * random.getNumber(0, 1) * (90 + nearness * 330);
    const x = isGlint ? sunX + spread : random.getNumber(0, width);
    const color = isGlint
      ? palette.light
      : random.getElement([palette.sky, palette.horizon, deepWater]);
    const radii = [
      random.getNumber(4, 14 + nearness * (isGlint ? 34 : 80)),
      0.7 + nearness * 2.6,
    ] as const;
    fillEllipse(
      scene,
      [x, horizonY + 1 + nearness * (height - horizonY)],
      radii,
      formatColor(color, isGlint ? 0.6 : 0.2),
    );
  }
  for (const size of [60, 170]) {
    drawSailboat(scene, [random.getNumber(0.15, 0.85) * width, horizonY + size * 0.7], size);
  }
  drawBirds(scene);
}

function drawParasol(scene: Scene, [x, y]: Point): void {
  const color = scene.random.getElement([0xf0503c, 0xffb81f, 0x1f8fd6, 0xf06c9b]);
  const getRib = (index: number): Point => [
    x + 52 * Math.cos((index * Math.PI) / 5),
    y + 52 * Math.sin((index * Math.PI) / 5),
  ];
  fillPolygon(
    scene,
    [
      [x - 85, y + 5],
      [x - 50, y - 2],
      [x - 34, y + 78],
      [x - 69, y + 85],
    ],
    formatColor(color, 0.8),
  );
  fillEllipse(scene, [x + 28, y + 22], [52], formatColor(0x6b4a2a, 0.28));
  for (let index = 0; index < 10; index++) {
    fillPolygon(
      scene,
      [[x, y], getRib(index), getRib(index + 1)],
      formatColor(index % 2 ? color : 0xfffaf0),
    );
  }
}

/** A shore seen from above. */
export function drawBeach(scene: Scene): void {
  const { width, height, random, palette } = scene;
  const slope = random.getNumber(-0.25, 0.25);
  const getBay = createNoise(random, 600, 2);
  const getShoreY = (x: number): number => height * 0.62 + (x - width / 2) * slope + getBay(x) * 90;
  const deepWater = mixColors(0x03527a, palette.zenith, 0.2);
  fillBelow(
    scene,
    () => 0,
    createGradient(scene, [0, height * 0.7], [formatColor(deepWater), '#0fb0bd', '#a2ecd9']),
  );
  for (let ripple = 0; ripple < 2200; ripple++) {
    const center: Point = [random.getNumber(0, width), random.getNumber(0, height * 0.8)];
    const style = formatColor(ripple % 2 ? 0xffffff : deepWater, 0.07);
    fillEllipse(scene, center, [random.getNumber(8, 44), random.getNumber(2, 5), slope], style);
  }
  fillBelow(scene, getShoreY, '#cdbb94');
  const sand = formatColor(mixColors(0xf6e0b5, palette.horizon, 0.15), 0.25);
  for (let offset = 30; offset < 120; offset += 8)
    fillBelow(scene, (x) => getShoreY(x) + offset, sand);
  for (const distance of [0, 90, 230]) {
    const getScallop = createNoise(random, 150, 4);
    for (let bubble = 0; bubble < 9000 - distance * 25; bubble++) {
      const x = random.getNumber(0, width);
      const y =
        getShoreY(x) + 16 - distance + getScallop(x) * 26 - random.getNumber(0, 1) ** 4 * 80;
      fillEllipse(scene, [x, y], [random.getNumber(1, 5)], 'rgb(255 255 255 / 0.4)');
    }
  }
  for (let x = random.getNumber(120, 260); x < width - 60; x += random.getNumber(200, 380)) {
    drawParasol(scene, [x, getShoreY(x) + random.getNumber(190, 320)]);
  }
}
