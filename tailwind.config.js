const defaultTheme = require('tailwindcss/defaultTheme');
const theme = require('./src/theme.ts');

const mapEntries = (record, mapEntry) => Object.fromEntries(Object.entries(record).map(mapEntry));

// NativeWind's rem is 14 on the phone and 16 in a browser, so every length is in pixels.
const convertToPixels = (length) =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...mapEntries(theme.colors.light, ([token]) => [
        theme.getColorClassName(token),
        `var(${theme.getColorVariableName(token)})`,
      ]),
    },
    spacing: {
      ...mapEntries(defaultTheme.spacing, ([step, length]) => [step, convertToPixels(length)]),
      4.5: '18px',
    },
    borderRadius: {
      none: '0px',
      ...mapEntries(theme.radii, ([name, radius]) => [name, `${radius}px`]),
    },
    fontSize: mapEntries(theme.typeScale, ([name, lengths]) => [
      name,
      lengths.map((length) => `${length}px`),
    ]),
    extend: { fontFamily: { mono: [theme.MONO_FONT_FAMILY] } },
  },
};
