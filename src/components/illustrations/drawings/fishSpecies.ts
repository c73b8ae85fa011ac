import { drawShape, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawFish, EYE, LEMON_SLICE } from './seafood';

const FORKED_TAIL = 'M19 0 31-14Q26 0 31 14z';

const SCALES = drawShape(
  '<path d="M0-8q3 2 0 4 3 2 0 4 3 2 0 4 3 2 0 4" stroke="dark(tint)" stroke-width=".8"/>',
  [-12, 0],
  [-7, -1],
  [-2, 0],
  [3, -1],
  [8, 0, 0, 0.8],
  [13, 0, 0, 0.6],
);

function drawFins(pathData: string, color = 'dark(tint)'): string {
  return `<path d="${pathData}" fill="${color}" stroke="${color}" stroke-width="1.6"/>`;
}

function drawSpots(count: number, radiusY: number, color: string, size: number): string {
  return `<path d="${scatterSegments(count, 14, radiusY)}" stroke="${color}" stroke-width="${size}"/>`;
}

/** Tilts a fish across the canvas and multiplies its height by `heightScale`. */
function tiltFish(heightScale: number, markup: string): string {
  return `<g transform="translate(-1.5 1) rotate(-20) scale(.92 ${heightScale})">${markup}</g>`;
}

/** A flatfish seen from above. `bodyPath` is drawn twice: enlarged, it is the fringe of fins. */
function drawFlatfish(bodyPath: string, markings: string): string {
  return tiltFish(
    1,
    `${drawFins('M18 0 31-9Q33 0 31 9z')}
    <path d="${bodyPath}" transform="scale(.9 1.36)" fill="light(tint)" stroke="dark(tint)" stroke-width="2" stroke-dasharray=".1 2.6"/>
    <path d="${bodyPath}" fill="shade(tint)"/>
    ${markings}${drawShape(EYE, [-24, 0], [-20, -5])}`,
  );
}

const OVAL_BODY = 'M-31 0C-28-21 10-21 24 0 10 21-28 21-31 0z';

const DRIED_FISH = `
  ${drawFins('M19 0 30-6 28 0 30 6zM-6-6 0-10 4-5zM8-4l5-4 3 5z')}
  <path d="M-29-8Q-4-9 22-2V2Q-4 8-29 8L-24 0z" fill="shade(tint)"/>
  <path d="M-24 2Q-8 1 4 4-12 8-28 7z" fill="#F0E0B8"/>
  <path d="M-20-4Q0-5 16-1M-16-1H8" stroke="dark(tint)"/>`;

export const FISH_SPECIES_DRAWINGS = {
  catfish: () =>
    tiltFish(
      1.1,
      `${drawFins('M19 0 31-9 28 0 31 9zM-12-9-7-18-1-8zM2 7 8 12 18 3z')}
    <path d="M-29 1C-29-14 0-11 23-2V2C0 11-29 13-29 1z" fill="shade(tint)"/>
    <path d="M-27 5Q0 6 21 2C0 11-22 12-27 5z" fill="#E8EFF2"/>
    <path d="M-28 2h6M-24 2Q-13 4-13 19M-27-2Q-31-12-21-18M-26 6q-3 5-1 10M-22 7q-1 5 1 9" stroke="dark(tint)" stroke-width="1.5"/>
    ${drawShape(EYE, [-21, -3])}`,
    ),
  rohu: () =>
    tiltFish(
      1.15,
      drawFish(SCALES) +
        drawFins('M-13 5-5 12-5 6zM3 10 9 14 11 7zM24-2 31-10Q27 0 31 10L24 2z', '#D9776A'),
    ),
  carp: () =>
    tiltFish(
      1.42,
      `${drawFins('M-8-10-4-16 15-9 16-4z')}${drawFish(SCALES)}<path d="M-29 2q-1 3 1 5" stroke="dark(tint)" stroke-width="1.3"/>`,
    ),
  milkfish: () =>
    tiltFish(
      0.92,
      drawFins('M18 0 32-18Q25 0 32 18z') +
        drawFish('<path d="M-15 0H18" stroke="#FFFFFF" stroke-width="4" opacity=".7"/>'),
    ),
  arctic_char: () =>
    tiltFish(
      1,
      drawFish(
        `<path d="M-18 4Q0 5 21 2C10 11-6 13-18 8z" fill="#F4824F"/>${drawShape(drawSpots(12, 5, '#FBD2C0', 1.7), [0, -3])}`,
      ),
    ),
  hake: () =>
    tiltFish(
      0.78,
      drawFins('M4-9 8-15 21-8 20-2zM6 8l4 6 11-6-1-6z') +
        drawFish('<path d="M-15-4Q2-4 20 0M-31 1l9 3" stroke="#4C5668" stroke-width="1.2"/>'),
    ),
  whiting: () =>
    tiltFish(
      0.88,
      drawFins('M-16-8-12-17-7-10zM10-7l6-6 3 10z') +
        drawFish(
          '<path d="M-14-5Q0-5 5-1H20" stroke="#C79C4A"/><circle cx="-12" r="2" fill="#4C4A44"/>',
        ),
    ),
  sea_bass: () =>
    tiltFish(
      1.05,
      drawFins('M-15-8l1-9 3 4 2-6 3 5 2-5 3 9zM9-7l5-7 4 10z') +
        drawFish('<path d="M-15-3Q2-5 20 0" stroke="dark(tint)"/>') +
        drawFins('M-14 3-4 2-7 7z', 'tint'),
    ),
  sea_bream: () =>
    tiltFish(
      1.5,
      drawFins('M-15-8l2-6 3 2 3-4 3 2 18 5 2 5z') +
        drawFish(
          '<path d="M-25-5.5l3 1" stroke="#F5C431" stroke-width="2.6"/><path d="M-10-6H6M-10-3H12M-10 0H15" stroke="light(tint)" stroke-width=".8"/><ellipse cx="-15" cy="-4" rx="2.6" ry="2.4" fill="#4C5668"/>',
        ),
    ),
  snapper: () => tiltFish(1.3, drawFins('M-16-8l2-7 3 3 3-5 3 3 19 3 3 7z') + drawFish(SCALES)),
  pomfret: () =>
    tiltFish(
      1,
      `${drawFins(`${FORKED_TAIL}M-6-17Q2-28 13-25 7-18 16-6zM-6 17Q2 28 13 25 7 18 16 6z`)}
    <path d="M-29 0C-25-23 4-27 22 0 4 27-25 23-29 0z" fill="shade(tint)"/>
    <ellipse cx="-5" cy="6" rx="19" ry="12" fill="glow(#FFFFFF)"/>
    <path d="M-17-7q5 7 0 14M-11 2 1-2" stroke="dark(tint)" stroke-width="1.4"/>
    ${drawShape(EYE, [-22, -3])}`,
    ),
  anchovy: () =>
    drawShape(
      `<g transform="scale(.8 .42)">${drawFish('<path d="M-16 0H20" stroke="#FFFFFF" stroke-width="3"/>')}</g>`,
      [-3, -20, 8],
      [4, -7, 4],
      [-4, 6, -2],
      [3, 19, -8],
    ),
  herring: () =>
    drawShape(
      `<g transform="scale(.9 .78)">${drawFish('<path d="M-15 1H16" stroke="#D5E4EE" stroke-width="6"/>')}</g>`,
      [-2, -10, -18],
      [0, 13, -18],
    ),
  flounder: () =>
    drawFlatfish(OVAL_BODY, drawSpots(7, 11, '#5E4E38', 5) + drawSpots(24, 12, '#E3D5B5', 1.3)),
  plaice: () => drawFlatfish(OVAL_BODY, drawSpots(12, 11, '#F58A34', 3.2)),
  halibut: () =>
    drawFlatfish(
      'M-32 0Q-18-12-3-15 10-9 24 0 10 9-3 15-18 12-32 0z',
      `${drawSpots(16, 8, 'light(tint)', 2)}<path d="M-15 0q5-7 10 0H21" stroke="dark(tint)"/>`,
    ),
  mahi_mahi: () =>
    tiltFish(
      1,
      `${drawFins('M-25-11Q-20-24 20-6V-1z', '#3583C9')}${drawFins(FORKED_TAIL, '#D9C53C')}
    <path d="M-30 3C-32-20-8-14 23 0 4 9-24 14-30 3z" fill="shade(tint)"/>
    <path d="M-30 3Q-4-1 22 0C4 9-24 14-30 3z" fill="#F2D84B"/>
    ${drawSpots(9, 5, '#3583C9', 1.3)}${drawFins('M-17 3-7 6-14 7z', '#3583C9')}${drawShape(EYE, [-24, 0])}`,
    ),
  king_mackerel: () =>
    tiltFish(
      0.74,
      drawFins('M18 0 31-21Q26 0 31 21zM11-6l2-4 1 5 3-3v5zM12 6l2 4 1-5 3 3V3z') +
        drawFish('<path d="M-15-5H0Q3 4 8 2T20 0" stroke="#2E4859" stroke-width="1.3"/>'),
    ),
  shark: () =>
    tiltFish(
      1,
      `${drawFins('M19 0Q24-12 32-17L27 0 30 9zM-9-8Q-4-20 5-22L5-7z', 'tint')}
    <path d="M-33-1C-20-13 6-12 24 0 6 11-20 12-33-1z" fill="shade(tint)"/>
    <path d="M-31 1Q0 4 21 2C4 11-20 11-31 1z" fill="#E8EFF2"/>${drawFins('M-11 6 2 18-1 6z')}
    <path d="M-16-3v6M-13-3v6M-10-3v6M-26 4l5 1" stroke="dark(tint)" stroke-width="1.1"/>${drawShape(EYE, [-23, -2, 0, 0.75])}`,
    ),
  marlin: () =>
    drawShape(
      drawFins(
        'M-27-3-48-1-27 2zM-18-8Q-16-24-9-24-4-13 16-8V-4zM18 0 33-19Q26 0 33 19zM-14 7-4 18-6 8z',
      ) +
        drawFish(
          '<path d="M-11-8V4M-5-9V5M1-8V5M7-6V4M13-4V3" stroke="#9AD6F7" stroke-width="1.6"/>',
        ),
      [5, -2, -32, 0.8],
    ),
  tuna_steak: () => `
    ${extrudeShape('<path d="M-28 6C-24-12-2-26 14-22 30-16 30 4 18 11 4 18-30 18-28 6z" fill="shade(tint)"/>', 8)}
    <path d="M-18 11Q-14-12 12-17M-8 12Q-4-6 21-10M3 11Q7 0 22-2" stroke="light(tint)" stroke-width="1.5"/>
    ${drawShape(LEMON_SLICE, [19, 20])}`,
  salt_cod: () => `
    <g transform="rotate(25)">
      ${drawFins('M0-18-8-29 0-27 8-29z', '#9A968A')}
      ${extrudeShape('<path d="M-3-21H3C6-4 18 6 22 20L8 17 0 22-8 17-22 20C-18 6-6-4-3-21z" fill="shade(tint)" stroke="dark(tint)"/>', 3, '#9A968A')}
      <path d="M0-16V19M0-2-6 3M0-2 6 3M0 6-11 12M0 6 11 12" stroke="dark(tint)"/>
      ${drawShape(drawSpots(26, 8, '#FFFFFF', 1.8), [0, 9])}
    </g>`,
  stockfish: () => `
    ${drawShape(DRIED_FISH, [-9, 2, -72, 0.95], [9, 2, -108, 0.95])}
    <path d="M-6-16H6" stroke="#C9563C" stroke-width="2.6"/>`,
};
