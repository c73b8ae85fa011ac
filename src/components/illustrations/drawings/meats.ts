import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, HERB_GARNISH } from './sharedShapes';

export const FAT_COLOR = '#FBE8D8';

const DUCK_SLICE = `
  <path d="M-12 5C-13-12 13-12 12 5Q0 10-12 5z" fill="shade(tint)" stroke="#B0605A"/>
  <path d="M-12 1C-9-11 9-11 12 1" stroke="${FAT_COLOR}" stroke-width="3"/>
  <path d="M-13 0C-9-13 9-13 13 0" stroke="#C27A38" stroke-width="1.8"/>`;

const LIVER_LOBE = `
  <path d="M-14 2C-14-12 6-12 16-3Q18 0 13 2C4 4-12 16-14 2z" fill="shade(tint)"/>
  ${drawHighlight(-2, -4, 5)}`;

const TURKEY_LEG = `
  ${drawTube('M0-8v-14M-2.5-24h.1M2.5-24h.1', 5, FAT_COLOR)}
  <path d="M-3-15H3C5-8 12-5 11 4 9 16-9 16-11 4-12-5-5-8-3-15z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>`;

export const MEAT_DRAWINGS = {
  chop: () => `
    ${extrudeShape(`<path d="M-26-8C-22-26 14-28 25-12 33 2 22 20 8 20-4 20-4 10-16 8Q-29 4-26-8z" fill="shade(tint)" stroke="${FAT_COLOR}" stroke-width="4"/>`, 6)}
    ${drawTube('M-21 0C-10 4-4 4 3 14M-6 4-2-5', 4.5, '#FFF7EA')}
    <path d="M4-15q9 2 13 10M8-3q6 3 7 10" stroke="light(tint)" stroke-width="1.6"/>`,
  lamb_chop: () => `
    ${drawTube('M-4 0Q10-10 23-25M21-27h.1M26-23h.1', 6.5, FAT_COLOR)}
    ${extrudeShape(`<path d="M8-13 13-8C6 0 10 12 0 20-14 30-33 16-26 2-20-9-4-4 8-13z" fill="shade(tint)" stroke="${FAT_COLOR}" stroke-width="3.4"/>`, 5)}
    <path d="M-9-3Q2 4-1 16M-19 8l6 3" stroke="${FAT_COLOR}" stroke-width="1.5" opacity=".8"/>`,
  cutlet: () => `
    ${drawShape(
      extrudeShape(
        `
      <path d="M-27 4C-26-12-8-11 3-14 20-18 30-7 25 3 19 13 4 10-8 14Q-26 18-27 4z" fill="shade(tint)" stroke="${FAT_COLOR}" stroke-width="1.4"/>
      <path d="M-17-1l5 9M-6-5 0 6M6-8l5 10M16-9l3 6" stroke="light(tint)" stroke-width="1.5"/>`,
        3.5,
      ),
      [-1, -11, -8],
      [2, 8, -8],
    )}
    ${drawShape(HERB_GARNISH, [19, 25, 0, 1.2])}`,
  duck_breast: () => `
    ${extrudeShape('<path d="M-29-2C-22-24 16-32 29-16 24 0-12 10-29-2z" fill="shade(#DB9448)"/>', 8)}
    <path d="M-16-13-6 1M-6-19 6-3M6-22 16-8M-19-3 2-21M-7 0 16-21M8-4l15-13" stroke="#A85E28" stroke-width="1.4"/>
    ${drawShape(DUCK_SLICE, [16, 12, 12], [1, 17, 4], [-14, 21, -6])}`,
  ground_meat: () => `
    <rect x="-31" y="2" width="62" height="23" rx="10" fill="shade(#E3E0EE)"/>
    <path d="M-24 12C-26-24 26-24 24 12Q0 24-24 12z" fill="dark(tint)"/>
    ${drawShape(drawTube(scatterSegments(44, 24, 10, 3.5), 4), [0, 9], [0, -3, 180, 0.85], [0, -10, 0, 0.6])}
    <path d="${scatterSegments(16, 21, 15, 1.2)}" stroke="${FAT_COLOR}" stroke-width="1.5"/>
    ${drawShape(HERB_GARNISH, [2, -14])}`,
  ham: () => `
    <path d="M-8-22C12-26 30-14 30 2 30 16 12 26-8 24z" fill="shade(#C9663F)"/>
    <path d="M8-18 26 6M14-4l8 18M20-14 14-4M27-4 13 14" stroke="#9E4628" stroke-width="1.3"/>
    <ellipse cx="-9" cy="1" rx="19.5" ry="21.5" fill="shade(tint)" stroke="${FAT_COLOR}" stroke-width="3.5"/>
    <path d="M-9 1-12-14M-9 1 4 8M-9 1-20 11" stroke="light(tint)" stroke-width="1.8"/>
    <circle cx="-9" cy="1" r="4" fill="#E3B9A0" stroke="#FFF7EA" stroke-width="2.6"/>`,
  liver: () => `
    <ellipse cy="5" rx="31" ry="23" fill="shade(#E3E0EE)"/>
    ${drawShape(LIVER_LOBE, [-8, -7, -5, 1.15], [12, 0, 50, 1.1], [-8, 11, 10, 1.15])}
    ${drawShape(HERB_GARNISH, [13, 23, 10, 1.1])}`,
  roast_turkey: () => `
    <ellipse cy="18" rx="31" ry="9" fill="shade(#E3E0EE)"/>
    ${drawShape(TURKEY_LEG, [6, -3, 25, 0.95])}
    <path d="M-26 10C-28-20 14-22 22 6 26 26-25 27-26 10z" fill="shade(tint)"/>
    ${drawHighlight(-7, -4, 9)}
    <path d="M-20 8q2 9 13 7" stroke="dark(tint)" stroke-width="2"/>
    ${drawShape(TURKEY_LEG, [8, 9, 48])}`,
};
