const sharedColors = {
  primary: '#FF8A65',
  'on-primary': '#263238',
  emergency: '#B3261E',
  'on-emergency': '#FFFFFF',
  'hero-accent': '#7F2608',
  'hero-surface': '#FFFFFFB8',
  'switch-thumb': '#FFFFFF',
  backdrop: '#05080AA6',
};

const lightColors = {
  ...sharedColors,
  background: '#FFFBE6',
  surface: '#FFFFFF',
  border: '#EFE7D6',
  track: '#D9D0BA',
  text: '#263238',
  heading: '#455A64',
  muted: '#566972',
  link: '#C2410C',
  band: '#FFC4AB',
  'coral-tint': '#FFE6DC',
  coral: '#A8350F',
  'green-tint': '#E7F3D8',
  green: '#3B6B14',
  'blue-tint': '#DFF2FD',
  blue: '#0B5E8A',
  'yellow-tint': '#FFF5C7',
  yellow: '#755800',
  'purple-tint': '#EDE6F8',
  purple: '#5B3FA0',
  'red-tint': '#FDE3E1',
  red: '#B3261E',
  'gray-tint': '#F3EFDF',
  gray: '#566972',
};

export type ColorToken = keyof typeof lightColors;
type ColorPalette = Record<ColorToken, string>;

/** A hue that has a text token and a `-tint` background token. */
export type Tone = 'coral' | 'green' | 'blue' | 'yellow' | 'purple' | 'red' | 'gray';

const darkColors: ColorPalette = {
  ...sharedColors,
  background: '#171C1F',
  surface: '#232B2F',
  border: '#333D42',
  track: '#55636A',
  text: '#F5F1E8',
  heading: '#F5F1E8',
  muted: '#A9B6BC',
  link: '#FF9E7F',
  band: '#6B3826',
  'coral-tint': '#45291F',
  coral: '#FFB59C',
  'green-tint': '#27371C',
  green: '#BCE092',
  'blue-tint': '#173444',
  blue: '#9BDCFB',
  'yellow-tint': '#3D3512',
  yellow: '#F7E58A',
  'purple-tint': '#322A4A',
  purple: '#CDBCF0',
  'red-tint': '#4A2020',
  red: '#FFB4AB',
  'gray-tint': '#2E373C',
  gray: '#A9B6BC',
};

/** `hero` is light in both themes, so its text uses `on-primary` and `hero-accent`. */
export type GradientName = Tone | 'hero' | 'bluePurple' | 'purpleCoral';
type GradientPalette = Record<GradientName, readonly [string, string]>;

const lightGradients: GradientPalette = {
  hero: ['#FFBCA0', '#FFE7A8'],
  coral: ['#FFD9C9', '#FFF0C2'],
  green: ['#D5ECB6', '#F1F7E1'],
  blue: ['#C6E7FB', '#EAF6FD'],
  yellow: ['#FFEBA0', '#FFF7D6'],
  purple: ['#DDD2F5', '#F3EDF8'],
  red: ['#FBD2CE', '#FDECE6'],
  gray: ['#EBE4CC', '#F7F3E3'],
  bluePurple: ['#C4E6FB', '#E7DEF8'],
  purpleCoral: ['#DFD2F5', '#FFE4DA'],
};

const darkGradients: GradientPalette = {
  hero: lightGradients.hero,
  coral: ['#553023', '#3A321A'],
  green: ['#324822', '#222F1F'],
  blue: ['#1B4156', '#1A2B35'],
  yellow: ['#4C4114', '#302C18'],
  purple: ['#3D3260', '#29263A'],
  red: ['#562424', '#342021'],
  gray: ['#354046', '#252D31'],
  bluePurple: ['#1A3D51', '#362D52'],
  purpleCoral: ['#382E57', '#4A2B22'],
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ColorPalette;
  gradients: GradientPalette;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  gradients: lightGradients,
};
export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  gradients: darkGradients,
};

export const fontFamilies = {
  display: 'Quicksand_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};

export const tintClasses: Record<Tone, string> = {
  coral: 'bg-coral-tint',
  green: 'bg-green-tint',
  blue: 'bg-blue-tint',
  yellow: 'bg-yellow-tint',
  purple: 'bg-purple-tint',
  red: 'bg-red-tint',
  gray: 'bg-gray-tint',
};

/** Tints of the decorative dishes on screens that show no particular food. */
export const illustrationColors = { orangePuree: '#F59A45', greenPuree: '#93C55B' };
