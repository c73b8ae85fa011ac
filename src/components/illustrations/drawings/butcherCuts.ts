import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { BOARD } from './cheeses';
import { FAT_COLOR } from './meats';
import { drawCube, drawSphere, HERB_GARNISH } from './sharedShapes';

const BONE_IN_CUBE = `
  ${drawCube()}
  <ellipse cy="-6" rx="4" ry="2.4" fill="#D9A58C" stroke="#FFF7EA" stroke-width="1.8"/>
  <path d="M3 4 9 0M-9 1l5 4" stroke="${FAT_COLOR}"/>`;

const OXTAIL_JOINT = `
  ${extrudeShape(`<ellipse rx="16" ry="13" fill="shade(tint)" stroke="${FAT_COLOR}" stroke-width="2.6"/>`, 8, '#E3BFA8')}
  <path d="M0-10V10M-13 0H13" stroke="${FAT_COLOR}" stroke-width="1.4"/>
  <circle r="4.5" fill="#EBCDB5" stroke="#FFF7EA" stroke-width="2.4"/>`;

const MEDALLION = `
  ${extrudeShape('<ellipse rx="15" ry="10" fill="shade(tint)"/>', 8)}
  <path d="M-8-2l4 5M-2-5l5 8M5-5l4 5" stroke="light(tint)" stroke-width="1.1"/>`;

const SAUSAGE_LINK = `
  <path d="M-29-5-24-1M29-5 24-1" stroke="dark(tint)" stroke-width="3.4"/>
  ${drawTube('M-20 0Q0 12 20 0', 14)}
  <path d="M-12 1l-2 6M-3 3l-2 6M6 3 4 9M14 0l-1 6" stroke="#6E3620" stroke-width="1.8"/>`;

const FOLDED_SLICE = `
  <path d="M-21 6C-24-18 22-18 21 6Q12 11 4 7T-8 8-21 6z" fill="shade(tint)" stroke="#C98A55" stroke-width="1.2"/>
  <path d="M-18 3Q-12-1-6 3T6 2 18 3" stroke="dark(tint)" stroke-width="1.2"/>`;

const SALAMI_SLICE = `
  <circle r="12" fill="shade(tint)" stroke="dark(tint)" stroke-width="1.5"/>
  <path d="${scatterSegments(17, 10, 10, 0.6)}" stroke="${FAT_COLOR}" stroke-width="1.8"/>`;

export const BUTCHER_CUT_DRAWINGS = {
  goat_meat: () => BOARD + drawShape(BONE_IN_CUBE, [0, -11, 6], [-13, 8, -8], [13, 8, 10]),
  venison: () => `
    ${BOARD}${drawShape(MEDALLION, [9, -9, 8, 1.1], [-9, 4, -6, 1.1])}
    ${drawShape(HERB_GARNISH, [18, 19, 20])}${drawShape(drawSphere(2.6, '#4A5490'), [11, 21], [16, 22])}`,
  rabbit_leg: () => `
    ${drawTube('M16 8 25 21M23 24h.1M28 21h.1', 5, FAT_COLOR)}
    ${extrudeShape('<path d="M-27-6C-28-26 2-28 12-12Q17-3 23 12L17 16C10 6 4 6-6 10Q-25 12-27-6z" fill="shade(tint)"/>', 4)}
    <path d="M-17-13Q-2-16 6-3M-19-3Q-10-5-3 3" stroke="${FAT_COLOR}" stroke-width="1.4"/>
    ${drawShape(HERB_GARNISH, [-10, 27, 0, 1.2])}`,
  oxtail: () => drawShape(OXTAIL_JOINT, [-11, -15], [17, -2, 10, 0.75], [-5, 10, -5, 0.95]),
  sausage: () => drawShape(SAUSAGE_LINK, [-3, -12, -20, 0.95], [1, 8, -20, 0.95]),
  deli_meat: () => BOARD + drawShape(FOLDED_SLICE, [5, -9, 8], [0, 1], [-4, 12, -6]),
  salami: () => `
    <path d="M21-19l7-7" stroke="#C9A66B" stroke-width="2"/>
    ${drawTube('M-8 2 15-13', 24, '#9E4A48')}
    <path d="M-1-16Q9-12 11 3M8-21Q18-17 20-3" stroke="${FAT_COLOR}" stroke-width="1.2"/>
    ${drawShape(SALAMI_SLICE, [-11, 3], [-2, 17], [15, 17])}`,
};
