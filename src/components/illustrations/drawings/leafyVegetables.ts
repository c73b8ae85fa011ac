import { drawShape, drawTube } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

const VEIN_PATH = 'M0 10V-20M0 4-9-4M0 4 9-4M0-6-7-14M0-6 7-14';

const CABBAGE_HEAD = `
  ${drawShape(drawSphere(24), [0, -3])}
  <path d="M-17-19C0-20 14-6 14 14M12-23Q3-21-3-16" stroke="dark(tint)" stroke-width="1.4"/>
  <path d="M27-13C36 14 18 30-4 28-6 6 8-10 27-13z" fill="shade(tint)"/>
  <path d="M-27-12C-36 14-18 32 9 27 8 6-8-10-27-12z" fill="shade(tint)"/>
  <path d="M0 25Q-12 14-21-4M-9 15l-12-2M-9 15-7 3M-15 6l-9-2M11 19Q18 10 22-5M17 9l7 1M17 9 13 1" stroke="#E9F7C6" stroke-width="1.6"/>`;

const SPINACH_LEAF = `
  ${drawTube('M0 8v20', 3, '#86C857')}
  <path d="M0 12C-22 10-17-18 0-28 17-18 22 10 0 12z" fill="shade(tint)"/>
  <path d="${VEIN_PATH}" stroke="#93D367" stroke-width="1.3"/>`;

export function drawRuffledLeaf(veinColor: string): string {
  return `
    <path d="M0 15Q-11 17-12 9-20 6-16-2-21-10-14-15-15-25-6-25 0-32 6-25 15-25 14-15 21-10 16-2 20 6 12 9 11 17 0 15z" fill="shade(tint)"/>
    <path d="${VEIN_PATH}" stroke="${veinColor}" stroke-width="1.7"/>`;
}

const KALE_LEAF = `
  <ellipse cy="-6" rx="16" ry="21" stroke="dark(tint)" stroke-width="7" stroke-dasharray=".1 7"/>
  ${drawRuffledLeaf('#A5DBA5')}
  <ellipse cy="-6" rx="13.5" ry="18.5" stroke="light(tint)" stroke-width="3.5" stroke-dasharray=".6 6" opacity=".7"/>
  ${drawTube('M0 10v19', 3.6, '#9AD296')}`;

const CHARD_LEAF = drawRuffledLeaf('#F2506E') + drawTube('M0 8v20', 5, '#E83F62');

const BOK_CHOY_STALK = `
  <ellipse cy="-15" rx="13" ry="15" fill="shade(tint)"/>
  <path d="M0-23C2-4 10 8 9 21 8 32-8 32-9 21-10 8-2-4 0-23z" fill="shade(#E9F4CF)"/>
  <path d="M0-8-7-16M0-8 7-16" stroke="#D5EDB0" stroke-width="1.4"/>`;

const ENDIVE = `
  <path d="M0-30C14-18 17 14 8 26Q0 30-8 26C-17 14-14-18 0-30z" fill="shade(#D3E35F)"/>
  <path d="M9-17C15 0 14 18 8 26H-4C-6 10-1-6 9-17z" fill="shade(tint)"/>
  <path d="M-10-12C-15 4-13 18-8 26Q0 30 7 26C7 12 0-3-10-12z" fill="shade(#FAF7E0)" stroke="#D9E07E" stroke-width=".8"/>`;

const SPROUT = `
  ${drawTube('M0-14C-7 0 7 10-1 27', 3.6, '#F3EDD0')}
  ${drawShape(drawLeaf('tint'), [0, -13, -55, 0.62], [0, -13, 40, 0.68])}`;

const ARTICHOKE_BRACT = `
  <path d="M0-13C13-4 11 10 0 10S-13-4 0-13z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <ellipse cy="-7" rx="4.5" ry="6" fill="glow(#9A4F9E)"/>`;

export const LEAFY_VEGETABLE_DRAWINGS = {
  cabbage: () => CABBAGE_HEAD,
  brussels_sprouts: () =>
    drawShape(CABBAGE_HEAD, [0, -15, 10, 0.52], [-15, 12, -25, 0.52], [15, 13, 25, 0.52]),
  spinach: () => drawShape(SPINACH_LEAF, [-12, 2, -30, 0.88], [12, 2, 30, 0.88], [0, 0]),
  kale: () => drawShape(KALE_LEAF, [-10, 1, -22, 0.88], [8, 1, 18]),
  swiss_chard: () => drawShape(CHARD_LEAF, [-10, 1, -22, 0.92], [9, 1, 18]),
  lettuce: () => `
    ${drawShape(drawRuffledLeaf('light(tint)'), [0, -1], [-10, 7, -38, 0.92], [10, 7, 38, 0.92])}
    ${drawShape(drawRuffledLeaf('#EEF9CC'), [-8, 16, -62, 0.75], [8, 16, 62, 0.75], [0, 16, 0, 0.85])}`,
  bok_choy: () =>
    drawShape(BOK_CHOY_STALK, [0, -1], [-9, 2, -18, 0.92], [9, 2, 18, 0.92], [0, 8, 0, 0.78]),
  endive: () => drawShape(ENDIVE, [-11, -1, -14, 0.95], [11, 2, 22]),
  celery: () => `
    <g transform="translate(-3 2) rotate(35) scale(.96)">
      ${drawShape(drawLeaf('#55AE48'), [-9, -17, -60, 0.7], [9, -17, 60, 0.7], [-8, -18, -15, 0.8], [8, -18, 15, 0.8], [0, -20, 0, 0.8])}
      ${drawTube('M-10-16Q-5 6-6 27M10-16Q5 6 6 27', 8.5)}
      ${drawTube('M0-18V28', 9.5)}
      <path d="M-1.5-16v44M2-16v44" stroke="dark(tint)" stroke-width=".6"/>
    </g>`,
  sprouts: () => drawShape(SPROUT, [-15, 3, -20, 0.9], [15, 3, 22, 0.9], [0, -3], [4, 10, 8, 0.72]),
  artichoke: () => `
    ${drawTube('M0 18v9', 9)}
    ${drawShape(ARTICHOKE_BRACT, [0, -18], [-9, -13, -15], [9, -13, 15], [-16, -2, -25], [16, -2, 25], [0, -6], [-15, 10, -45], [15, 10, 45], [-7, 5, -10], [7, 5, 10], [0, 14, 0, 0.9])}`,
};
