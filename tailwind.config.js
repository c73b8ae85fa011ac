const { spacing } = require('tailwindcss/defaultTheme');
const { darkTheme, fontFamilies, lightTheme } = require('./src/lib/theme');

const POINTS_PER_REM = 16;

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(theme) {
  return mapEntries(theme.colors, ([token, color]) => [`--color-${token}`, color]);
}

function convertToRem(points) {
  return `${points / POINTS_PER_REM}rem`;
}

function createFontSize(size, lineHeight) {
  return [convertToRem(size), convertToRem(lineHeight)];
}

/**
 * Sets React Native's `boxShadow` style. NativeWind's own shadow classes use `elevation` on Android,
 * which also draws a view above the siblings that follow it.
 */
function createShadow(shadow) {
  return { 'box-shadow': shadow, '-rn-box-shadow': `"${shadow}"` };
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'src', 'dev/standIns'].map(
    (directory) => `${__dirname}/${directory}/**/*.{ts,tsx}`,
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(lightTheme.colors, ([token]) => [token, `var(--color-${token})`]),
    },
    // Only text is sized in rem, so a browser's font size acts like a phone's text size setting.
    spacing: mapEntries(spacing, ([step, length]) => [
      step,
      length.endsWith('rem') ? `${parseFloat(length) * POINTS_PER_REM}px` : length,
    ]),
    fontSize: {
      title: createFontSize(28, 35),
      headline: createFontSize(23, 29),
      section: createFontSize(19, 25),
      item: createFontSize(17, 22),
      body: createFontSize(15, 22),
      control: createFontSize(14, 19),
      caption: createFontSize(13, 18),
      overline: createFontSize(12, 16),
      // With a line height, iOS draws the text of a single-line input below its center.
      input: convertToRem(15),
      'code-input': convertToRem(28),
    },
    boxShadow: {},
    extend: {
      fontFamily: fontFamilies,
      borderRadius: { control: '14px', button: '16px', card: '20px', sheet: '28px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightTheme),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkTheme) },
      }),
    ({ addUtilities }) =>
      addUtilities({
        '.shadow-card': createShadow('0 2px 8px #5A461414'),
        '.shadow-floating': createShadow('0 6px 14px #C2410C47'),
      }),
  ],
};
