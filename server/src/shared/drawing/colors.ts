export type Tone = 'light' | 'dark';

/**
 * Amounts added to the red, green and blue channels, each from 0 to 255. Green moves the most,
 * which turns highlights toward yellow and shadows toward red.
 */
export const TONE_OFFSETS: Record<Tone, readonly [red: number, green: number, blue: number]> = {
  light: [30, 34, 26],
  dark: [-30, -42, -36],
};

/** `color` is `#RRGGBB`. */
export function shiftHexColor(color: string, tone: Tone): string {
  const channels = TONE_OFFSETS[tone].map((offset, index) => {
    const start = 1 + index * 2;
    const channel = parseInt(color.slice(start, start + 2), 16);
    return Math.min(255, Math.max(0, channel + offset));
  });
  return `rgb(${channels.join(',')})`;
}
