import { drawPlatter, drawSlab, drawSpecks } from './preparedShapes';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawHighlight, drawLeaf, drawSphere, HERB_GARNISH } from './sharedShapes';

const NUGGET = `
  ${drawSlab('M-14-4C-13-14 0-9 7-11 18-11 17 6 8 8-2 11-16 9-14-4z', 4)}
  ${drawSpecks(18, [12, 7], 1.3, '#A85F1E')}`;

const MEATBALL = `
  ${drawSphere(12)}${drawSpecks(14, [10, 10], 1.6)}
  ${drawTube('M-6-8Q0-12 6-8M1-9v4', 5, '#DB4630')}`;

const RAVIOLO = `
  <path d="M-14-14h28v28h-28z" stroke="dark(tint)" stroke-width="4" stroke-dasharray=".1 4.57"/>
  <path d="M-14-14h28v28h-28z" fill="tint"/>
  <circle cx="-.6" cy="1" r="10" fill="dark(tint)"/>${drawSphere(9.5)}`;

const GNOCCO = `
  <rect x="-13" y="-9" width="26" height="18" rx="8.5" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-7-7q3 6 0 12M-2-8q3 7 0 14M3-8q3 7 0 14M8-6q2 5 0 10" stroke="dark(tint)" stroke-width="1.3"/>`;

const PIEROG = `
  <path d="M-17 5C-15-16 15-16 17 5" stroke="dark(tint)" stroke-width="6" stroke-dasharray=".1 5"/>
  <path d="M-17 5C-15-15 15-15 17 5Q0 12-17 5z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <ellipse cy="1" rx="11" ry="6" fill="glow(#D18A35)"/>`;

const IDLI = `
  <path d="M-17 0C-15-14 15-14 17 0 15 13-15 13-17 0z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-16 1Q0 9 16 1" stroke="dark(tint)"/>${drawShape(drawSpecks(16, [12, 5], 0.9), [0, -3])}`;

const DHOKLA = `
  ${drawCube()}${drawShape(drawSpecks(14, [10, 4], 1), [0, 4])}
  ${drawShape(drawSpecks(7, [7, 3], 1.4, '#3A2A22'), [0, -6])}`;

const BUN = `
  <path d="M-15 5C-17-17 17-17 15 5 13 12-13 12-15 5z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  ${drawHighlight(4, -5, 6)}`;

const FRITTER = `
  <path d="M-13 2C-16-8-6-13 1-12 8-15 16-5 13 3 13 13-9 15-13 2z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  ${drawSpecks(12, [10, 9], 1.6, 'light(tint)')}${drawSpecks(4, [9, 8], 1.6, '#B8321F')}`;

const COOKED_GREENS = drawTube(scatterSegments(20, 9, 5, 4), 3.6, '#3F9440');

export const SHAPED_FOOD_DRAWINGS = {
  chicken_nuggets: () => drawShape(NUGGET, [2, -16, 8], [-14, 7, -30], [14, 14, 14]),
  meatballs: () => `
    ${drawPlatter('#E9E4F0')}<ellipse cy="9" rx="24" ry="13" fill="shade(#DB4630)"/>
    ${drawShape(MEATBALL, [0, -9], [-12, 6], [12, 7])}${drawShape(HERB_GARNISH, [1, -18])}`,
  lasagna: () => `
    ${drawPlatter('#8FC4E0')}
    <path d="M-22-9-4 0 22-9V11L-4 21-22 11z" fill="#B8402A"/>
    ${drawShape(drawTube('M-22 0q4 0 6 3 5 0 6 3l6 3q5-4 9-3 4-4 9-3 3-3 8-3', 3.2), [0, 11], [0, 4], [0, -3])}
    ${drawSlab('M-22-11 3-20 22-11-4-2z', 2)}
    ${drawShape(drawSpecks(8, [14, 5], 3, '#C8602A') + HERB_GARNISH, [0, -11])}`,
  ravioli: () =>
    drawShape(RAVIOLO, [-11, -11, -14], [11, 10, 12]) + drawShape(HERB_GARNISH, [-17, 24, 0, 1.2]),
  gnocchi: () => drawShape(GNOCCO, [-12, -16, -20], [15, -9, 30], [-15, 8, 15], [10, 17, -18]),
  pierogi: () =>
    drawPlatter('#4F74C9') +
    drawShape(PIEROG, [-7, -6, -14], [11, 3, 16], [-7, 13, -4]) +
    drawSpecks(8, [16, 12], 1.5, '#3F9440'),
  idli: () =>
    drawPlatter('#5FAE4C') + drawShape(IDLI, [1, -8], [-12, 7, -8, 0.95], [12, 10, 8, 0.95]),
  dhokla: () =>
    drawPlatter('#BFC5D2') +
    drawShape(DHOKLA, [0, -10], [-12, 7], [13, 8]) +
    drawShape(HERB_GARNISH, [1, -16]),
  mantou: () => `
    <path d="M-30 2V15C-28 33 28 33 30 15V2z" fill="cylinder(#DDB36A)"/>
    <ellipse cy="2" rx="29" ry="14" fill="#A87A3E" stroke="#EBC987" stroke-width="2.6"/>
    <path d="M-30 9C-26 26 26 26 30 9" stroke="#A87A3E"/>
    ${drawShape(BUN, [0, -12, 0, 0.95], [-12, 3, 0, 0.9], [12, 3, 0, 0.9])}`,
  mochi: () => `
    ${drawShape(BUN.replaceAll('tint', '#B9D68E'), [-13, -8, 0, 1.1])}${drawShape(BUN, [13, -7, 0, 1.1])}
    ${drawShape(BUN.replaceAll('tint', '#FBF5EA'), [0, 14, 0, 1.2])}
    <ellipse cy="14" rx="11" ry="8" fill="shade(#74343A)"/>`,
  swallow: () => `
    ${drawPlatter('#4FA5A0')}
    <ellipse cx="10" cy="12" rx="17" ry="10" fill="shade(#DB6A2A)"/>
    ${drawShape(BUN, [-7, -3, 0, 1.35])}${drawShape(COOKED_GREENS, [14, 14, 0, 0.7])}`,
  ugali: () => `
    ${drawPlatter('#C8643C')}
    <path d="M-23 0C-23-30 19-30 19 0 12 10-16 10-23 0z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
    ${drawShape(drawSpecks(30, [17, 11], 0.9), [-2, -7])}
    ${drawSlab('M3 8-19 5Q-20 12-12 15z', 6)}
    ${drawShape(COOKED_GREENS, [15, 13])}`,
  moi_moi: () => `
    ${drawShape(drawLeaf('#4F9F45'), [-28, 22, 62, 3.2])}
    <path d="M-15-13-20 9C-18 20 18 20 20 9L15-13z" fill="cylinder(tint)"/>
    <ellipse cy="-13" rx="15" ry="7" fill="light(tint)"/>
    ${drawShape(drawSpecks(16, [16, 9], 1.3, '#B8401F'), [0, 4])}`,
  akara: () => drawPlatter('#EADFC8') + drawShape(FRITTER, [0, -10, 40], [-13, 7], [13, 8, -50]),
};
