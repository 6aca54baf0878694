import {
  createGradient,
  createNoise,
  drawGlow,
  fillBelow,
  fillEllipse,
  fillPolygon,
  type Point,
  type Scene,
  strokeCurve,
} from './drawing';
import { type Color, formatColor, mixColors } from './palettes';
import { drawSunlitSky } from './sky';

const PETAL_COLORS = [0xff5d9e, 0xffc21f, 0xf4402e, 0xfff8f0, 0xa571f0, 0xff8a3d];

export function drawForest(scene: Scene): void {
  const { width, height, random, palette } = scene;
  const sun: Point = [random.getNumber(0.3, 0.7) * width, height * 0.3];
  const air = [palette.farLand, palette.horizon, palette.sky].map((color) => formatColor(color));
  fillBelow(scene, () => 0, createGradient(scene, [0, height], air));
  for (let layer = 0; layer < 5; layer++) {
    const land = mixColors(palette.farLand, palette.nearLand, (layer / 4) ** 1.5);
    const color = mixColors(land, palette.horizon, layer === 0 ? 0.45 : 0);
    const groundY = height * (0.7 + layer * 0.055);
    for (
      let x = random.getNumber(0, 120);
      x < width;
      x += random.getNumber(40, 110) * (1 + layer ** 2 * 0.36)
    ) {
      const girth = random.getNumber(4, 8) * (1 + layer ** 2 * 0.3);
      const topX = x + random.getNumber(-45, 45);
      fillPolygon(
        scene,
        [
          [topX - girth * 0.6, 0],
          [topX + girth * 0.6, 0],
          [x + girth, groundY - 50],
          [x + girth * 1.7, groundY + 40],
          [x - girth * 1.7, groundY + 40],
          [x - girth, groundY - 50],
        ],
        formatColor(color),
      );
      const forkY = random.getNumber(0.25, 0.5) * groundY;
      const forkX = topX + ((x - topX) * forkY) / groundY;
      const reach = random.getElement([-1, 1]) * random.getNumber(80, 200);
      strokeCurve(
        scene,
        [
          [forkX, forkY],
          [forkX + reach * 0.8, forkY * 0.6],
          [forkX + reach, 0],
        ],
        girth * 0.45,
        formatColor(color),
      );
    }
    const getMound = createNoise(random, 300, 6);
    fillBelow(scene, (x) => groundY + getMound(x) * 34, formatColor(color));
    for (let leaf = 0; leaf < 2400; leaf++) {
      const x = random.getNumber(0, width);
      const canopyY =
        random.getNumber(0, 1) ** 1.6 * height * (0.36 - layer * 0.05 + getMound(x) * 0.2);
      const y = leaf % 4 ? canopyY : groundY + getMound(x) * 34 + random.getNumber(0, 130);
      const tint = mixColors(
        color,
        random.getElement([palette.farLand, palette.farLand, palette.horizon]),
        random.getNumber(0, 0.55),
      );
      fillEllipse(
        scene,
        [x, y],
        [7 + layer * 2.5, 3 + layer, random.getNumber(-1, 1)],
        formatColor(tint),
      );
    }
    drawGlow(scene, sun, [820 - layer * 110], palette.light, 0.6);
  }
  const rayStyle = createGradient(
    scene,
    [sun[1], height],
    [formatColor(palette.light, 0.17), formatColor(palette.light, 0)],
  );
  for (let ray = 0; ray < 16; ray++) {
    const x = random.getNumber(-0.5, 1.5) * width;
    fillPolygon(scene, [sun, [x, height], [x + random.getNumber(40, 170), height]], rayStyle);
  }
}

function drawBlossom(scene: Scene, [x, y]: Point, radius: number, color: Color): void {
  const { context, random, height } = scene;
  const sway = random.getNumber(-90, 90);
  strokeCurve(
    scene,
    [
      [x, y],
      [x + sway, (y + height) / 2],
      [x + sway / 2, height + 20],
    ],
    radius * 0.06,
    '#3f7a35',
  );
  context.save();
  context.translate(x, y);
  context.rotate(random.getNumber(-0.6, 0.6));
  context.scale(radius, radius * random.getNumber(0.72, 1));
  const petalCount = random.getElement([8, 10, 14]);
  for (const shade of [0.22, 0]) {
    const gradient = context.createRadialGradient(0, 0, 0.1, 0, 0, 1);
    gradient.addColorStop(0, formatColor(mixColors(color, 0x701040, 0.4 + shade)));
    gradient.addColorStop(0.4, formatColor(mixColors(color, 0x701040, shade)));
    gradient.addColorStop(1, formatColor(mixColors(color, 0xffffff, 0.4 - shade)));
    for (let petal = 0; petal < petalCount; petal++) {
      const angle =
        ((petal + (shade ? 0.5 : 0) + random.getNumber(-0.1, 0.1)) / petalCount) * 2 * Math.PI;
      const radii = [random.getNumber(0.42, 0.48), 1.55 / petalCount, angle] as const;
      fillEllipse(scene, [0.55 * Math.cos(angle), 0.55 * Math.sin(angle)], radii, gradient);
    }
  }
  fillEllipse(scene, [0, 0], [0.22], '#8a4a0c');
  for (let floret = 0; floret < 90; floret++) {
    const distance = 0.022 * Math.sqrt(floret);
    const center: Point = [distance * Math.cos(floret * 2.4), distance * Math.sin(floret * 2.4)];
    fillEllipse(scene, center, [0.018], formatColor(mixColors(0xd9820f, 0xffe04a, floret / 90)));
  }
  context.restore();
}

export function drawFlowers(scene: Scene): void {
  const { context, width, height, random, palette } = scene;
  const colors = [random.getElement(PETAL_COLORS), random.getElement(PETAL_COLORS)];
  const backdrop = [formatColor(palette.sky), formatColor(palette.horizon), '#6fa552', '#173f22'];
  fillBelow(scene, () => 0, createGradient(scene, [0, height], backdrop));
  for (const [count, radius, blurPixels] of [
    [60, 50, 12],
    [14, 95, 5],
    [5, 200, 0],
  ] as const) {
    for (let blade = 0; blade < count * 4; blade++) {
      const x = random.getNumber(0, width);
      const tip: Point = [x + random.getNumber(-160, 160), height * random.getNumber(0.5, 0.85)];
      strokeCurve(
        scene,
        [[x, height], [x, tip[1] + 90], tip],
        6,
        formatColor(mixColors(0x1f5a2a, 0xa5cf62, random.getNumber(0, 1))),
      );
    }
    for (let index = 0; index < count; index++) {
      const center: Point = [
        ((index + random.getNumber(0.3, 0.7)) / count) * width,
        height * ((index % 2 ? 0.36 : 0.68) + random.getNumber(-0.13, 0.15)),
      ];
      drawBlossom(scene, center, radius * random.getNumber(0.7, 1.2), random.getElement(colors));
    }
    if (blurPixels === 0) continue;
    context.filter = `blur(${blurPixels}px)`;
    context.drawImage(context.canvas, 0, 0);
    context.filter = 'none';
  }
}

/** Rows of flowers that converge on the horizon; `rowColors` repeats across them. */
export function drawField(scene: Scene, rowColors: readonly Color[]): void {
  const { width, height, random, palette } = scene;
  const horizonY = height * random.getNumber(0.42, 0.5);
  const vanishingX = width * random.getNumber(0.35, 0.65);
  drawSunlitSky(scene, horizonY);
  for (const shade of [0, 0.45]) {
    const getHill = createNoise(random, 460, 3);
    fillBelow(
      scene,
      (x) => horizonY - 70 + shade * 100 + getHill(x) * 46,
      formatColor(mixColors(palette.farLand, palette.nearLand, shade)),
    );
  }
  for (let tree = 0; tree < 9; tree++) {
    const size = random.getNumber(30, 75);
    fillEllipse(
      scene,
      [random.getNumber(0, width), horizonY - size * 0.6],
      [size * 0.2, size],
      formatColor(palette.nearLand),
    );
  }
  fillBelow(
    scene,
    () => horizonY,
    createGradient(scene, [horizonY, height], ['#5c6e3c', '#1a2a16']),
  );
  const budCount = 26_000;
  for (let bud = 0; bud < budCount; bud++) {
    const nearness = (bud / budCount) ** 2.2;
    const x = random.getNumber(0, width);
    const row = (x - vanishingX) / (22 + nearness * 480) + 300;
    const crown = Math.sin((row % 1) * Math.PI);
    if (crown < 0.5) continue;
    const petal = rowColors[Math.floor(row) % rowColors.length] ?? 0;
    const shaded = mixColors(
      palette.nearLand,
      petal,
      Math.min(1, crown * random.getNumber(0.8, 1.3)),
    );
    const color = mixColors(
      shaded,
      palette.horizon,
      random.getNumber(0, 0.2) + (1 - nearness) ** 6 * 0.25,
    );
    const y = horizonY + nearness * (height - horizonY + 70 - crown * 60);
    fillEllipse(scene, [x, y], [1.8 + nearness * 9, 2 + nearness * 17], formatColor(color));
  }
}
