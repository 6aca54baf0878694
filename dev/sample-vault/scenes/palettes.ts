/** `0xRRGGBB` */
export type Color = number;

export interface Palette {
  readonly zenith: Color;
  readonly sky: Color;
  readonly horizon: Color;
  readonly light: Color;
  readonly farLand: Color;
  readonly nearLand: Color;
  readonly hasStars: boolean;
}

function createPalette(
  [zenith, sky, horizon, light, farLand, nearLand]: [Color, Color, Color, Color, Color, Color],
  hasStars = false,
): Palette {
  return { zenith, sky, horizon, light, farLand, nearLand, hasStars };
}

export const PALETTES = {
  dawn: createPalette([0x5c7fc4, 0xeab0c0, 0xffe3bd, 0xfff6dc, 0x9a8fc0, 0x27305a]),
  day: createPalette([0x1668c8, 0x6cb8f0, 0xe0f3fb, 0xfffdf0, 0x6a9fc0, 0x123f35]),
  spring: createPalette([0x4aa8dc, 0xb5e4e6, 0xfbf8cf, 0xfffbe0, 0x93c47a, 0x1c4d26]),
  mist: createPalette([0x5f9ea8, 0xb2d6cf, 0xf3f1dc, 0xfffef2, 0x76aca4, 0x0c3036]),
  golden: createPalette([0x4f8fb0, 0xf3cf94, 0xffc169, 0xfff4cc, 0xde9450, 0x4d2415]),
  sunset: createPalette([0x35296b, 0xe0567a, 0xffb454, 0xffecb3, 0xb04f70, 0x211234]),
  ember: createPalette([0x7a2140, 0xee6a3a, 0xffd37a, 0xfff3c4, 0xcf5630, 0x2e0f1a]),
  dusk: createPalette([0x0f1646, 0x54428f, 0xf59a8a, 0xffe2c4, 0x5a4a8c, 0x0d0f2b], true),
  night: createPalette([0x030718, 0x0d2450, 0x2f6490, 0xe6f0ff, 0x1f4470, 0x030812], true),
};

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return [16, 8, 0].reduce((color, shift) => {
    const channel = ((from >> shift) & 0xff) * (1 - fraction) + ((to >> shift) & 0xff) * fraction;
    return color | (Math.round(channel) << shift);
  }, 0);
}

export function formatColor(color: Color, alpha = 1): string {
  return `rgb(${color >> 16} ${(color >> 8) & 0xff} ${color & 0xff} / ${alpha})`;
}
