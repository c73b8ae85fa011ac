/** Amounts added to the red, green and blue channels, each from 0 to 255. */
type ChannelOffsets = readonly [red: number, green: number, blue: number];

/** Green moves the most, which turns highlights toward yellow and shadows toward red. */
const LIGHT_OFFSETS: ChannelOffsets = [30, 34, 26];
const DARK_OFFSETS: ChannelOffsets = [-30, -42, -36];

function shiftColor(color: string, offsets: ChannelOffsets): string {
  if (color === 'currentColor') {
    const [red, green, blue] = offsets;
    return `rgb(from currentColor calc(r + ${red}) calc(g + ${green}) calc(b + ${blue}))`;
  }
  const channels = offsets.map((offset, index) => {
    const start = 1 + index * 2;
    const channel = parseInt(color.slice(start, start + 2), 16);
    return Math.min(255, Math.max(0, channel + offset));
  });
  return `rgb(${channels.join(',')})`;
}

/** `color` is `#RRGGBB`, or `currentColor`, whose result only a browser can resolve. */
export function lightenColor(color: string): string {
  return shiftColor(color, LIGHT_OFFSETS);
}

/** `color` is `#RRGGBB`, or `currentColor`, whose result only a browser can resolve. */
export function darkenColor(color: string): string {
  return shiftColor(color, DARK_OFFSETS);
}
