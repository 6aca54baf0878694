import {
  createGradient,
  createNoise,
  fillBelow,
  fillPolygon,
  type Point,
  type Scene,
  strokeCurve,
} from './drawing';
import { drawRidges } from './mountains';
import { formatColor, mixColors } from './palettes';
import { drawSunlitSky } from './sky';

const BALLOON_COLORS = [0xe8402f, 0xffb81f, 0x14919b, 0xf0628f, 0x3b5bc4];

export function drawDunes(scene: Scene): void {
  const { context, width, height, random, palette } = scene;
  drawSunlitSky(scene, height * 0.48);
  const sand = palette.hasStars ? 0x6f8cc8 : mixColors(0xf7923a, palette.farLand, 0.06);
  const shadow = palette.hasStars ? palette.zenith : mixColors(0x6e2012, palette.nearLand, 0.3);
  for (let layer = 0; layer < 7; layer++) {
    const baseY = height * (0.49 + (layer / 6) ** 1.5 * 0.55);
    const rise = 55 + layer * 42;
    const crestX = width * ((layer % 2 ? 0.68 : 0.28) + random.getNumber(-0.2, 0.2));
    const getSwell = createNoise(random, 520, 1);
    const getDuneY = (x: number): number =>
      baseY - rise * Math.exp(-Math.hypot(x - crestX, 24) / (rise * 2.2)) + getSwell(x) * 34;
    const extent = [baseY - rise, baseY + 150] as const;
    const lit = mixColors(sand, palette.horizon, 0.6 - layer * 0.07);
    context.save();
    fillBelow(
      scene,
      getDuneY,
      createGradient(scene, extent, [formatColor(lit), formatColor(mixColors(sand, shadow, 0.3))]),
    );
    context.clip();
    const crest = Array.from({ length: 60 }, (_, step): Point => [
      crestX + Math.sin(step / 7) * rise * 0.42 + step ** 2 * 0.1,
      getDuneY(crestX) - 2 + (step / 59) * (rise + 220),
    ]);
    const shade = [
      formatColor(shadow, 0.3 + layer * 0.07),
      formatColor(shadow, 0.2 + layer * 0.04),
    ];
    fillPolygon(
      scene,
      [...crest, [width, height], [width, 0]],
      createGradient(scene, extent, shade),
    );
    for (let ripple = 0; ripple < layer * 70; ripple++) {
      const [x, y] = [random.getNumber(0, width), random.getNumber(...extent)];
      strokeCurve(
        scene,
        [
          [x, y],
          [x + layer * 9, y - layer * 3],
          [x + layer * 22, y - layer * 2],
        ],
        layer * 0.4,
        formatColor(shadow, 0.08),
      );
    }
    context.restore();
  }
}

function drawBalloon(scene: Scene, [x, y]: Point, radius: number): void {
  const { context, random, palette } = scene;
  const color = random.getElement(BALLOON_COLORS);
  const shading = context.createLinearGradient(-1, -0.6, 1, 0.6);
  shading.addColorStop(0.3, formatColor(palette.nearLand, 0));
  shading.addColorStop(1, formatColor(palette.nearLand, 0.5));
  const fillEnvelope = (span: number, style: string | CanvasGradient): void => {
    context.beginPath();
    context.ellipse(0, 0, span, 1, 0, Math.PI, 0);
    context.bezierCurveTo(span, 0.55, span * 0.45, 0.9, span * 0.18, 1.3);
    context.lineTo(-span * 0.18, 1.3);
    context.bezierCurveTo(-span * 0.45, 0.9, -span, 0.55, -span, 0);
    context.fillStyle = style;
    context.fill();
  };
  context.save();
  context.transform(radius, 0, 0, radius, x, y);
  for (const side of [-1, 1]) {
    strokeCurve(
      scene,
      [
        [side * 0.17, 1.3],
        [side * 0.13, 1.4],
        [side * 0.1, 1.5],
      ],
      0.015,
      '#3a2418',
    );
  }
  fillPolygon(
    scene,
    [
      [-0.12, 1.47],
      [0.12, 1.47],
      [0.1, 1.64],
      [-0.1, 1.64],
    ],
    '#5a3620',
  );
  [1, 0.9, 0.7, 0.45, 0.16].forEach((span, index) =>
    fillEnvelope(span, formatColor(index % 2 ? 0xfff3dc : color)),
  );
  fillEnvelope(1, shading);
  context.restore();
}

export function drawBalloons(scene: Scene): void {
  const { random, width, height } = scene;
  drawRidges(scene);
  const phase = random.getNumber(0, 1);
  [22, 32, 48, 80, 165].forEach((radius, index) => {
    const x = width * (0.16 + ((phase + index * 0.4) % 1) * 0.68);
    drawBalloon(scene, [x, height * random.getNumber(0.18, 0.42)], radius);
  });
}
