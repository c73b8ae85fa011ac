export type Tone = 'light' | 'dark';

/**
 * Amounts added to the red, green and blue channels, each from 0 to 255. Green moves the most,
 * which turns highlights toward yellow and shadows toward red.
 */
export const TONE_OFFSETS: Record<Tone, readonly [red: number, green: number, blue: number]> = {
  light: [30, 34, 26],
  dark: [-30, -42, -36],
};

const CHANNEL_INDEXES = [0, 1, 2] as const;
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

/** `color` is `#RRGGBB`, as in all functions below. */
function getChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
}

export function shiftHexColor(color: string, tone: Tone): string {
  const channels = TONE_OFFSETS[tone].map((offset, index) =>
    Math.min(255, Math.max(0, getChannel(color, index) + offset)),
  );
  return `rgb(${channels.join(',')})`;
}

/** `ratio` is the share of `otherColor`, from 0 to 1. */
export function mixColors(color: string, otherColor: string, ratio: number): string {
  const digits = CHANNEL_INDEXES.map((index) =>
    Math.round(getChannel(color, index) * (1 - ratio) + getChannel(otherColor, index) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the perceived brightness, from 0 to 1. */
export function getLuma(color: string): number {
  return LUMA_WEIGHTS.reduce(
    (sum, weight, index) => sum + (weight * getChannel(color, index)) / 255,
    0,
  );
}

/** Returns the Euclidean distance in RGB space, from 0 to 442. */
export function getColorDistance(color: string, otherColor: string): number {
  return Math.hypot(
    ...CHANNEL_INDEXES.map((index) => getChannel(color, index) - getChannel(otherColor, index)),
  );
}
