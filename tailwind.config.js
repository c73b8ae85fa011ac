const { spacing } = require('tailwindcss/defaultTheme');
const { darkTheme, fontFamilies, lightTheme } = require('./src/lib/theme');

const POINTS_PER_REM = 16;

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(theme) {
  return mapEntries(theme.colors, ([token, color]) => [`--color-${token}`, color]);
}

function createFontSize(size, lineHeight) {
  return [`${size / POINTS_PER_REM}rem`, `${lineHeight / POINTS_PER_REM}rem`];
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
    },
    extend: {
      fontFamily: fontFamilies,
      borderRadius: { control: '14px', button: '16px', card: '20px', sheet: '28px' },
      boxShadow: { card: '0 2px 8px #5A461414', floating: '0 6px 14px #C2410C47' },
      elevation: { card: 1, floating: 6 },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightTheme),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkTheme) },
      }),
  ],
};
