import { drawHeapedBowl } from './bowlFoods';
import { BEAN, CHICKPEA } from './legumes';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawSeed, drawSphere } from './sharedShapes';

/** Spreads six copies of `markup`, which is about 28 long, over the canvas. */
function drawCluster(markup: string): string {
  return drawShape(
    markup,
    [-10, -19, -60, 0.82],
    [15, -16, 25, 0.82],
    [-20, 3, -25, 0.8],
    [19, 10, 70, 0.8],
    [1, -1, 40, 0.85],
    [-4, 20, 110, 0.8],
  );
}

const CHESTNUT = `
  <path d="M0-15C4-9 17-7 16 5 15 17-15 17-16 5-17-7-4-9 0-15z" fill="shade(tint)"/>
  <path d="M-15 8Q0 2 15 8C10 16-10 16-15 8z" fill="shade(#D9B27C)"/>
  <path d="M0-15v-2" stroke="#D9B27C" stroke-width="1.6"/>${drawHighlight(6, -3, 6)}`;

const BRAZIL_NUT_OUTLINE = 'M-2-24C14-18 16 14 0 24-10 20-12-14-2-24z';

const MAKHANA_PUFF = `
  <circle r="12" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-6-5l3-2M5 4l2-2M-3 6h.1M4-7h.1" stroke="#A8703F" stroke-width="2"/>
  <path d="M-8 1q4 2 7-1" stroke="dark(tint)"/>`;

const FLAT_BEAN = `
  <path d="M-13 2C-15-13 14-14 14 0 14 10 5 9 1 7-4 11-12 10-13 2z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-1 6h4" stroke="#F7F5DC" stroke-width="1.8"/>${drawHighlight(4, -3, 6)}`;

const SPLIT_PULSE = `
  <ellipse cy="1.5" rx="6" ry="5" fill="dark(tint)"/><ellipse rx="6" ry="4.4" fill="light(tint)"/>`;

export const PULSE_AND_KERNEL_DRAWINGS = {
  macadamia: () => `
    ${drawShape(drawSphere(16), [10, -13])}
    ${drawShape(`<circle r="18" fill="shade(tint)"/><circle r="14.5" fill="#5E3620"/>${drawSphere(12.5, '#F5E3BA')}`, [-12, 7])}
    ${drawShape(`${drawSphere(11, '#F0D9A6')}<path d="M-10 2Q0 6 10 2" stroke="#D9B97C"/>`, [18, 18])}`,
  brazil_nut: () =>
    drawShape(
      `<path d="${BRAZIL_NUT_OUTLINE}" fill="shade(tint)"/><path d="M-2-22Q5 0 0 22" stroke="light(tint)" stroke-width="1.6"/>`,
      [-14, -2, -14, 1.15],
    ) +
    drawShape(
      `<path d="${BRAZIL_NUT_OUTLINE}" fill="shade(#F0DDB4)"/><path d="M-2-24Q7-20 9-10L2-6-1-13-7-10Q-6-20-2-24zM-8 6-1 3 3 12 8 13Q5 21 0 24-6 21-8 6z" fill="#96603A"/>`,
      [12, 3, 22, 1.1],
    ),
  chestnut: () => drawShape(CHESTNUT, [-10, -9, -18, 1.2], [10, 11, 14, 1.2]),
  sunflower_seeds: () =>
    drawCluster(
      `<g transform="scale(.82 1)">${drawSeed()}<path d="M-1-12Q-9 1-5 10M0-8V12M1-12Q9 1 5 10" stroke="#E8E2D6" stroke-width="1.3"/></g>`,
    ),
  egusi: () => `
    ${drawShape(drawHeapedBowl('#B5603A', drawTube(scatterSegments(30, 21, 13, 3.6), 4.6)), [0, -7, 0, 0.95])}
    ${drawShape(drawSeed('#E8BE62'), [-20, 21, -60, 0.65], [20, 21, 50, 0.65])}`,
  ogbono: () =>
    drawCluster(`
    <ellipse rx="10" ry="14" fill="shade(tint)"/>
    <ellipse cx=".8" cy="-.6" rx="7.6" ry="11.6" fill="shade(#F2E2BC)"/>
    <path d="M1-8Q-2 0 1 7" stroke="#D9BE8C"/>`),
  poppy_seeds: () => `
    ${drawTube('M17 8 19-14', 2.4, '#9DB58A')}${drawShape(drawSphere(8, '#9DB58A'), [19, -18])}
    <path d="M14-29l2 3 3-4 3 4 3-3" stroke="#7A8F62" stroke-width="2"/>
    ${drawShape(drawHeapedBowl('#E8584F', drawTube(scatterSegments(100, 24, 15), 1.5)), [-3, 5, 0, 0.9])}`,
  makhana: () => drawCluster(MAKHANA_PUFF),
  split_dal: () =>
    drawHeapedBowl(
      '#B9BFCE',
      drawTube(scatterSegments(50, 23, 15), 4.6) +
        drawShape(SPLIT_PULSE, [-9, -6, -20, 0.6], [8, -9, 20, 0.6], [2, 3, 0, 0.6]),
    ),
  urad_dal: () =>
    drawHeapedBowl(
      '#D98A4A',
      `${drawTube(scatterSegments(50, 23, 15, 1.2), 4)}<path d="${scatterSegments(21, 21, 13, 1.4)}" stroke="#F5EEDC" stroke-width="2.4"/>`,
    ),
  chana_dal: () =>
    drawShape(
      drawHeapedBowl('#C2573F', drawTube(scatterSegments(30, 22, 14), 6.4)),
      [0, -7, 0, 0.95],
    ) + drawShape(SPLIT_PULSE, [-21, 22, -15], [21, 21, 20], [9, 25]),
  chickpea_flour: () =>
    drawShape(drawHeapedBowl('#5C8FD6', drawHighlight(4, -6, 11)), [-1, -6, 0, 0.95]) +
    drawShape(CHICKPEA, [22, 19, 30, 0.8], [8, 23, -20, 0.75]),
  black_eyed_peas: () =>
    drawCluster(
      `${BEAN}<ellipse cy="2" rx="4.4" ry="2.4" fill="#FFF9EA" stroke="#33292B" stroke-width="2.8"/>`,
    ),
  fava_beans: () => `
    ${drawTube('M20-20l7-6', 3, '#5E9E3E')}${drawTube('M-21 6Q-4-16 19-18', 16, '#6DAE45')}
    <path d="M-21 6Q-4-16 19-18" stroke="#EEF5D8" stroke-width="10"/>
    ${drawShape(FLAT_BEAN, [-17, 1, -45, 0.48], [-2, -10, -30, 0.48], [14, -17, -10, 0.48], [17, 7, 30, 0.85], [-2, 19, -10, 0.9])}`,
  lima_beans: () =>
    drawShape(FLAT_BEAN, [-13, -14, -25, 1.1], [16, -7, 55], [-15, 12, 30], [12, 18, -15, 1.1]),
  adzuki_beans: () =>
    drawCluster(
      `<ellipse rx="9" ry="12" fill="shade(tint)"/><path d="M-4-4v8" stroke="#FFF4E6" stroke-width="1.8"/>${drawHighlight(3, -4, 5)}`,
    ),
  lupini_beans: () =>
    drawCluster(`
    <rect x="-11" y="-12" width="22" height="24" rx="9.5" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
    <path d="M-7 6l2 2" stroke="#FFF6D8" stroke-width="2.6"/>${drawHighlight(3, -4, 6)}`),
  natto: () => `
    ${drawShape(drawHeapedBowl('#4A5F9E', drawTube(scatterSegments(28, 21, 13, 2), 5.6)), [0, 9, 0, 0.8])}
    <path d="M-4-20-9-2M-1-20V-4M2-20 8-2" stroke="#E8D5AE" stroke-width="1.1"/>
    ${drawTube('M-9-25 28-29M-9-20 29-22', 2.4, '#C9563C')}${drawTube('M-5-22h1M1-23l1 1', 5.4)}`,
};
