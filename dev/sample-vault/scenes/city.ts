import { createGradient, drawGlow, fillBelow, fillPolygon, type Scene } from './drawing';
import { formatColor, mixColors } from './palettes';
import { drawSunlitSky } from './sky';
import { drawReflection } from './water';

const WINDOW_COLORS = [0xffd27a, 0xffe9b8, 0xffb45c, 0xa8e0ff];
const STREET_LIGHT_COLORS = [0xffc257, 0xffc257, 0xff5f8f, 0x57d6ff];

function drawSkyline(scene: Scene, groundY: number, nearness: number): void {
  const { context, random, width, palette } = scene;
  const wall = formatColor(mixColors(palette.farLand, palette.nearLand, 0.15 + nearness * 0.85));
  for (let x = -20; x < width;) {
    const span = 14 * Math.round(random.getNumber(3, 8)) + 8;
    const centrality = 1.15 - Math.abs(x / width - 0.5) * 1.3;
    const top = groundY * (1 - random.getNumber(0.18, 0.66 - nearness * 0.22) * centrality);
    if (random.getNumber(0, 1) < 0.25) {
      const middle = x + span / 2;
      fillPolygon(
        scene,
        [
          [x + 6, top + 1],
          [middle - 3, top - 34],
          [middle, top - 110],
          [middle + 3, top - 34],
          [x + span - 6, top + 1],
        ],
        wall,
      );
      drawGlow(scene, [middle, top - 108], [13], 0xff4040, 1);
    }
    context.fillStyle = wall;
    context.fillRect(x, top, span, groundY - top);
    const light = random.getElement(WINDOW_COLORS);
    for (let y = top + 12; y < groundY - 10; y += 17) {
      const litFraction = random.getNumber(0.05, 0.8);
      for (let windowX = x + 7; windowX < x + span - 10; windowX += 14) {
        if (random.getNumber(0, 1) > litFraction) continue;
        context.fillStyle = formatColor(light, random.getNumber(0.5, 1) * (0.3 + nearness * 0.7));
        context.fillRect(windowX, y, 8, 9);
      }
    }
    x += span + random.getNumber(0, 6 + nearness * 30);
  }
  const haze = [
    formatColor(palette.horizon, 0),
    formatColor(palette.horizon, 0.45 * (1.2 - nearness)),
  ];
  fillBelow(scene, () => groundY - 320, createGradient(scene, [groundY - 320, groundY], haze));
}

export function drawCity(scene: Scene): void {
  const { random, width, height } = scene;
  const groundY = height * random.getNumber(0.62, 0.72);
  drawSunlitSky(scene, groundY * 0.85);
  for (const nearness of [0, 0.5, 1]) drawSkyline(scene, groundY, nearness);
  for (let x = 10; x < width; x += random.getNumber(24, 60)) {
    drawGlow(scene, [x, groundY - 12], [46], random.getElement(STREET_LIGHT_COLORS), 0.75);
    drawGlow(scene, [x, groundY - 12], [9], 0xffffff, 1);
  }
  drawReflection(scene, groundY);
}
