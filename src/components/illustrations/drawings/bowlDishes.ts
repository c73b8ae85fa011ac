import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { FUSILLI, HERB_GARNISH } from './sharedShapes';
import { FILLED_BOWL, PUREE_BOWL, TABLE_SHADOW } from './tableware';

const CHUNK = `
  <ellipse cy="2" rx="6.4" ry="4" fill="dark(tint)" opacity=".6"/>
  <rect x="-5.5" y="-4.5" width="11" height="8.5" rx="3.6" fill="shade(tint)"/>
  <path d="M-2-2.4h4" stroke="light(tint)" stroke-width="2"/>`;
const CHUNKS = drawShape(
  CHUNK,
  [-10, -23, 20],
  [9, -24, -15],
  [-25, -17, -20],
  [24, -17, 25],
  [-13, -11, 10],
  [13, -10, -25],
  [0, -15],
);

export const BOWL_DISH_MARKUP = {
  puree_bowl: PUREE_BOWL,
  chunky_bowl: `
    ${FILLED_BOWL}
    ${drawShape(drawTube(scatterSegments(20, 35, 11, 0.8), 3.2), [0, -15])}
    ${CHUNKS}`,
  porridge: `
    ${FILLED_BOWL}
    ${drawTube('M22-16 40-34', 6, '#5CBFD6')}
    <ellipse rx="10" ry="6.5" transform="translate(20 -16) rotate(-35)" fill="shade(#5CBFD6)"/>
    <path d="M-30-14C-24-31 6-32 14-18Q22-15 27-10C12-2-20-3-30-14z" fill="tint"/>
    ${drawShape(drawTube(scatterSegments(30, 27, 10, 1.6), 3), [-7, -15])}
    ${drawShape(`<path d="${scatterSegments(16, 22, 9, 1.8)}" stroke="light(tint)" stroke-width="2.2"/>`, [-5, -17, 180])}`,
  grain_bowl: `
    ${FILLED_BOWL}
    <path d="M-36-14C-26-40 26-40 36-14 24 0-24 0-36-14z" fill="shade(tint)"/>
    ${drawShape(drawTube(scatterSegments(60, 37, 11, 2), 2.8), [0, -14])}
    ${drawShape(drawTube(scatterSegments(46, 25, 11, 2), 2.8), [0, -22])}
    ${drawShape(HERB_GARNISH, [2, -26])}`,
  pasta: `
    ${FILLED_BOWL}
    <ellipse cy="-15" rx="37" ry="12" fill="dark(tint)"/>
    ${drawShape(drawShape(FUSILLI, [0, 0, 0, 0.85]), [-16, -25, -20], [15, -26, 20], [-27, -16, -25], [27, -16, 30], [0, -27, -5], [-11, -10, 15], [13, -9, -12], [-6, -19, 25], [10, -19, -30])}
    ${drawShape(HERB_GARNISH, [2, -26])}`,
  stew_pot: `
    ${TABLE_SHADOW}
    ${drawTube('M-37-9C-51-12-50 2-37 2M37-9C51-12 50 2 37 2', 4.5, '#F2764F')}
    <path d="M-40-16-38 16C-36 37 36 37 38 16L40-16z" fill="cylinder(#FF8A65)"/>
    <ellipse cy="-14" rx="41" ry="16" fill="#E0623E"/>
    <ellipse cy="-17" rx="41.5" ry="16" fill="#FFF6E9" stroke="#FFA385" stroke-width="1.5"/>
    <ellipse cy="-15.5" rx="36.5" ry="12.3" fill="shade(tint)"/>
    <path d="M29 4v12" stroke="#FFFFFF" stroke-width="3" opacity=".4"/>
    ${CHUNKS}
    ${drawShape(HERB_GARNISH, [1, -19])}`,
  baking_dish: `
    ${TABLE_SHADOW}
    ${drawTube('M-40-9q-10 1-6 11l5 1M40-9q10 1 6 11l-5 1', 4, '#55B3CE')}
    <path d="M-44 5H44L41 22Q40 30 30 30H-30Q-40 30-41 22z" fill="cylinder(#55B3CE)"/>
    <path d="M-29-23H29Q37-23 39-16L45 4Q46 13 36 13H-36Q-46 13-45 4L-39-16Q-37-23-29-23z" fill="#A5E0EE"/>
    <path d="M-28-19H28Q34-19 35-14L40 3Q41 9 34 9H-34Q-41 9-40 3L-35-14Q-34-19-28-19z" fill="shade(tint)"/>
    ${drawShape(drawTube('M-29 1q5-6 12 0M-14 1q5-6 12 0M1 1q5-6 12 0M16 1q5-6 12 0', 3.6), [0, -13, 0, 0.95], [1, -5, 0, 1.05], [0, 3, 0, 1.15])}
    ${drawShape('<ellipse rx="10" ry="5" fill="glow(#B8651F)"/>', [-20, -9], [9, -13], [23, -1], [-6, 1], [-28, 3, 0, 0.7])}
    ${drawShape(HERB_GARNISH, [1, -6])}`,
  ramekin: `
    ${TABLE_SHADOW}
    <path d="M-36-10-33 21C-30 36 30 36 33 21L36-10z" fill="cylinder(#F8F2E9)"/>
    <path d="M-29 5l1 17M-20 8l1 18M-10 10v18M0 10v19M10 10v18M20 8l-1 18M29 5l-1 17" stroke="#E3D5C5" stroke-width="2.4"/>
    <ellipse cy="-9" rx="38" ry="15" fill="cylinder(#FF8A65)"/>
    <ellipse cy="-12" rx="38" ry="14.5" fill="#FFFFFF" stroke="#EFE7DA" stroke-width=".6"/>
    <path d="M-33-12C-32-30 32-30 33-12 31 3-31 3-33-12z" fill="shade(tint)"/>
    <path d="M-21-11Q-2-2 20-11M-13-16q12 5 26-1" stroke="light(tint)" stroke-width="2.4"/>
    ${drawShape(HERB_GARNISH, [0, -17, 0, 1.1])}`,
  cup: `
    ${TABLE_SHADOW}
    <path d="M-30-17-25 23C-23 36 23 36 25 23L30-17z" fill="cylinder(#CFEAF5)"/>
    <ellipse cy="-17" rx="30" ry="10" fill="#B5DDEE" stroke="#F0FAFE" stroke-width="1.8"/>
    <path d="M-27-13-22.5 21C-20 32 20 32 22.5 21L27-13z" fill="cylinder(tint)"/>
    <ellipse cy="-14" rx="27" ry="8" fill="tint"/>
    ${drawTube('M13-16 25-34', 6, '#FF8A65')}
    <path d="M-23-13C-21-24-8-22-3-32 6-28 19-23 22-13 12-5-12-5-23-13z" fill="shade(tint)"/>
    <path d="M-14-16Q0-10 13-18M-7-23q6 2 12-2" stroke="light(tint)" stroke-width="2.2"/>
    <path d="M-30-17C-29-3.5 29-3.5 30-17" stroke="#F0FAFE" stroke-width="2.2"/>
    <path d="M20 0 18 19" stroke="#FFFFFF" stroke-width="3" opacity=".5"/>`,
};
