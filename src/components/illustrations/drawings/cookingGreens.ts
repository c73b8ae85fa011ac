import { drawRuffledLeaf } from './leafyVegetables';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf } from './sharedShapes';

/** A stalked leaf, 58 long. `outline` is the path data of a blade from y = 12 up to y = -28. */
function drawVeinedLeaf(outline: string, veinColor: string): string {
  return `
    ${drawTube('M0 8v20', 2.6, veinColor)}
    <path d="${outline}" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
    <path d="M0 12V-21M0 5-6-1M0 5 6-1M0-3-6-9M0-3 6-9M0-11-3-15M0-11 3-15" stroke="${veinColor}" stroke-width="1.1"/>`;
}

/** Three copies of an upright `sprig` whose stalks meet at the bottom. */
function drawBunch(sprig: string): string {
  return drawShape(sprig, [-12, 3, -28, 0.88], [12, 3, 28, 0.88], [0, 0]);
}

function drawFloweringStalk(stalkWidth: number, flowerColor: string): string {
  return `
    ${drawShape(drawLeaf('tint'), [-1, 4, -24, 1.4], [1, 0, 24, 1.3])}
    ${drawTube('M0 27V0', stalkWidth, '#9FD068')}${drawTube('M0 2V-21', 2.6, '#9FD068')}
    ${drawShape(drawTube(scatterSegments(8, 5, 4), 3.4, flowerColor), [0, -23])}`;
}

const NAPA_LEAF = `
  ${drawShape(drawRuffledLeaf('#FBFDEE'), [0, 0, 0, 0.72])}
  <path d="M0-14C2 0 10 8 9 23 7 32-7 32-9 23-10 8-2 0 0-14z" fill="shade(#F6F9E2)" stroke="#C5D69A" stroke-width=".7"/>
  <path d="M-2 8-4 25M2 8l2 17" stroke="#D9E3B8" stroke-width=".8"/>`;

const TREFOIL = drawShape(
  '<path d="M0 0C-7-7-4-13 0-13S7-7 0 0z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".4"/>',
  [0, 0, -65],
  [0, 0, 65],
  [0, 0],
);

const ROUND_LEAFLET = `
  <ellipse cy="-6" rx="6" ry="6.5" fill="shade(tint)"/>
  <path d="M0 0v-8" stroke="#A5DB8A" stroke-width=".8"/>`;

const ARROW_LEAF = `
  <path d="M0 0-6 3C-7-8-3-18 0-28 3-18 7-8 6 3z" fill="shade(tint)"/>
  <path d="M0 0v-20" stroke="#A5DB8A" stroke-width=".8"/>`;

export const COOKING_GREEN_DRAWINGS = {
  napa_cabbage: () => `
    <g transform="rotate(28)">
      ${drawShape(drawRuffledLeaf('#F1F8D8'), [0, -4], [-4, 2, -6, 0.85], [4, 2, 6, 0.85])}
      ${drawShape(NAPA_LEAF, [-7, 3, -4, 0.85], [7, 3, 4, 0.85], [0, 2])}
    </g>`,
  gai_lan: () => drawShape(drawFloweringStalk(7, '#DDEBC0'), [-8, 0, -12], [8, 1, 14]),
  choy_sum: () => drawBunch(drawFloweringStalk(4, '#FAD535')),
  water_spinach: () =>
    drawBunch(`
    ${drawTube('M0 28V-3M0 14 6 5', 2.8, '#9FD068')}
    ${drawShape(ARROW_LEAF, [6, 5, 20, 0.75], [0, -3, -4])}`),
  methi: () =>
    drawBunch(`
    ${drawTube('M0 28V-16M0 10-6 1M0 4 6-5', 1.7, '#9FD068')}
    ${drawShape(TREFOIL, [-6, 1, -40, 0.7], [6, -5, 40, 0.7], [0, -16])}`),
  collard_greens: () =>
    drawShape(
      drawVeinedLeaf('M0 12C-26 16-24-28 0-28S26 16 0 12z', '#D3EBC0'),
      [-9, 1, -18, 0.95],
      [8, 1, 16],
    ),
  mustard_greens: () => `
    ${drawBunch(drawRuffledLeaf('#DDF0B0') + drawTube('M0 10v18', 4, '#BFE08A'))}
    ${drawShape(drawTube('M0 0-13 11', 1.8, '#9FD068') + drawTube(scatterSegments(9, 6, 5), 4.2, '#FAD535'), [19, 16])}`,
  watercress: () =>
    drawBunch(`
    ${drawTube('M0 28V-16', 2.2, '#A5D578')}
    ${drawShape(ROUND_LEAFLET, [0, 6, -80, 0.7], [0, 6, 80, 0.7], [0, -6, -70, 0.9], [0, -6, 70, 0.9], [0, -14, 0, 1.25])}`),
  arugula: () =>
    drawBunch(`
    <path d="M0 16Q-11 12-8 8L-3 7Q-14 2-10-2L-3-2Q-14-9-9-12L-4-11Q-9-24 0-29 9-24 4-11L9-12Q14-9 3-2L10-2Q14 2 3 7L8 8Q11 12 0 16z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
    <path d="M0 29V-21" stroke="#A9D982" stroke-width="1.6"/>`),
  amaranth_leaves: () =>
    drawBunch(`
    ${drawVeinedLeaf('M0 13C-22 2-12-16 0-28 12-16 22 2 0 13z', '#C9577C')}
    <ellipse cy="-3" rx="9" ry="15" fill="glow(#A3245E)"/>`),
  jute_leaves: () =>
    drawBunch(
      drawVeinedLeaf(
        'M0 12Q-9 11-11 4l1-1-2-4 2-1-1-5h2l-1-5h2v-5h2l1-5h2L0-30l3 8h2l1 5h2v5h2L9-7h2l-1 5 2 1-2 4 1 1Q9 11 0 12z',
        '#A9D982',
      ),
    ),
  ugu: () => `
    ${drawTube('M0 8Q1 20-6 29', 2.8, '#86BE58')}
    <path d="M-1 21C8 30 22 29 21 22 20 17 13 19 16 23" stroke="#86BE58" stroke-width="1.5"/>
    ${drawShape(drawLeaf('tint'), [0, 9, -72, 1.6], [0, 9, 72, 1.6], [0, 9, 0, 1.95])}`,
  bitter_leaf: () => `
    ${drawTube('M-8 29Q0 10 3-10', 2.8, '#8F8F55')}
    ${drawShape(drawVeinedLeaf('M0 14C-13 4-11-16 0-28 11-16 13 4 0 14z', '#9CC48A'), [-16, 9, -52, 0.6], [12, 13, 72, 0.65], [-10, -8, -36, 0.65], [15, -5, 48, 0.65], [4, -14, 6, 0.6])}`,
};
