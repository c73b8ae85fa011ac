import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { HERB_GARNISH, PATTY, WEDGE } from './sharedShapes';
import { SIDE_VIEW_PLATE, TABLE_SHADOW } from './tableware';

const CRUMB_TEXTURE = `<path d="${scatterSegments(11, 10, 9, 0.8)}" stroke="dark(tint)" stroke-width="1.4"/>`;
const BROWNED_SPOT = '<ellipse rx="7" ry="4" fill="glow(#B8651F)"/>';

const MEATBALL = `<ellipse rx="13.5" ry="10.5" fill="shade(tint)"/>${drawTube(scatterSegments(16, 12, 9, 1), 3)}`;

const FINGER = `
  <rect x="-25" y="-5" width="50" height="14" rx="5" fill="dark(tint)"/>
  <rect x="-25" y="-7" width="50" height="11" rx="5" fill="shade(tint)"/>
  <ellipse cy="-1" rx="22" ry="4.5" fill="glow(#C97A2B)"/>
  <path d="M-18-2h1M-11 0h1M-5-4h1M2 0h1M9-3h1M17-1h1" stroke="light(tint)" stroke-width="1.5"/>`;

const PANCAKE = `
  <ellipse cy="4.5" rx="30" ry="12.5" fill="dark(tint)"/>
  <ellipse cy="3" rx="30.5" ry="12.5" fill="light(tint)"/>
  <ellipse rx="29" ry="11" fill="shade(tint)"/>
  <ellipse rx="28" ry="10.5" fill="glow(#B8651F)"/>`;

const FOLDED_CREPE = `
  <path d="M0 16-27-9Q0-31 27-9z" fill="light(tint)" stroke="dark(tint)"/>
  <path d="M0 16-26-6Q0-25 26-6z" fill="tint" stroke="dark(tint)"/>
  <path d="M0 17-25-3Q0-19 25-3z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".8"/>
  ${drawShape(BROWNED_SPOT, [-9, -2], [8, -4, 0, 0.8], [2, 6, 0, 0.8], [14, 0, 0, 0.5])}`;

const MUFFIN = `
  <path d="M-16 0-12 19Q0 24 12 19L16 0z" fill="cylinder(#FF9E7F)"/>
  <path d="M-10 4l2 15M-3.5 5l.7 15M3.5 5l-.7 15M10 4 8 19" stroke="#E5704B"/>
  <path d="M-17-7C-14-23 14-23 17-7 23 0 16 5 11 3Q6 7 0 5-6 7-11 3C-16 5-23 0-17-7z" fill="shade(tint)"/>
  ${drawShape(CRUMB_TEXTURE, [0, -7])}`;

const TOAST_OUTLINE = 'M-22-9C-34-24 34-24 24-9L30 14Q30 17 26 17H-26Q-30 17-29 14z';

const LOAF_SLICE = `
  <path d="M-14-7C-21-23 21-23 14-7V13Q14 15 12 15H-12Q-14 15-14 13z" fill="light(tint)" stroke="dark(tint)" stroke-width="2.6"/>
  ${drawShape(CRUMB_TEXTURE, [0, -1])}`;

const ICE_POP = `
  ${drawTube('M0 12v17', 6, '#EBC58F')}
  <path d="M-14-17C-14-36 14-36 14-17V11Q14 15 10 15H-10Q-14 15-14 11z" fill="shade(tint)"/>
  <path d="M-5-18V6M5-18V6" stroke="dark(tint)" stroke-width="3" opacity=".45"/>
  <path d="M4-27q6 2 7 9" stroke="#FFFFFF" stroke-width="1.8" opacity=".6"/>`;

export const PLATE_DISH_MARKUP = {
  patties: `
    ${SIDE_VIEW_PLATE}
    ${drawShape(PATTY, [-18, 6, 0, 1.05], [18, 7, 0, 1.05], [0, -9, -4, 1.1])}
    ${drawShape(HERB_GARNISH, [0, -13])}`,
  meatballs: `
    ${SIDE_VIEW_PLATE}
    ${drawShape(MEATBALL, [-12, -2], [13, -2], [1, -13], [-24, 8, 10], [24, 8, -10], [0, 12])}
    ${drawShape(HERB_GARNISH, [1, -20])}`,
  fingers: SIDE_VIEW_PLATE + drawShape(FINGER, [-8, -1, -10], [6, 12, -10], [2, -9, 14]),
  pancakes: SIDE_VIEW_PLATE + drawShape(PANCAKE, [0, 6], [-1, -2], [1, -10], [0, -18, -2, 0.96]),
  crepes: SIDE_VIEW_PLATE + drawShape(FOLDED_CREPE, [-13, -3, -18, 1.05], [13, 3, 14, 1.1]),
  muffins: SIDE_VIEW_PLATE + drawShape(MUFFIN, [0, -15], [-20, -1], [20, 0]),
  toast: `
    ${SIDE_VIEW_PLATE}
    <g transform="rotate(-7) scale(1.12)">
      ${extrudeShape(`<path d="${TOAST_OUTLINE}" fill="#F8DFAE" stroke="#DB9C52" stroke-width="2.5"/>`, 4, '#BD7A38')}
      ${extrudeShape('<path d="M-17-8C-24-19 24-19 18-8L23 8Q23 13 12 11 0 14-12 11-23 13-22 8z" fill="shade(tint)"/>', 1.5)}
      <path d="M-11-9q11-4 23-1M-13-2q13-4 27-1M-15 6q15-5 31-1" stroke="light(tint)" stroke-width="2.2"/>
    </g>`,
  omelet: `
    ${SIDE_VIEW_PLATE}
    <path d="M-37 9Q0-8 37 3C36 25-28 30-37 9z" fill="tint" stroke="dark(tint)"/>
    <path d="M-33 10 33 3C26 20-22 24-33 10z" fill="dark(tint)"/>
    <path d="M-37 8C-37-24 30-30 37 2 24 15-20 20-37 8z" fill="shade(tint)"/>
    ${drawShape(BROWNED_SPOT, [-19, 0, -20, 1.3], [14, -8, 10, 1.2], [4, 6], [23, 2, 0, 0.7], [-8, -11])}
    ${drawShape(HERB_GARNISH, [0, -6])}`,
  tart: `
    ${SIDE_VIEW_PLATE}
    <path d="M-40-4-36 10C-28 28 28 28 36 10L40-4z" fill="cylinder(#DFA257)"/>
    <path d="M-33 7l1 6M-24 11l1 7M-12 14v7M0 15v7M12 14v7M24 11l-1 7M33 7l-1 6" stroke="#BD7A38" stroke-width="1.8"/>
    <ellipse cy="-5" rx="38" ry="17" fill="shade(tint)" stroke="#E3A95E" stroke-width="4"/>
    <ellipse cy="-5.5" rx="38.5" ry="17.3" stroke="#F4C782" stroke-width="5" stroke-dasharray="1 5"/>
    <path d="M-34-5h68M-17-17 17 7M17-17-17 7" stroke="dark(tint)" opacity=".7"/>
    ${drawShape(BROWNED_SPOT, [-20, -10], [20, 0], [0, 3], [0, -14], [-20, 0], [20, -10])}`,
  loaf: `
    ${SIDE_VIEW_PLATE}
    <path d="M-36-14C-42-30-14-33-4-28L20-19 4 17-34 7Q-36 6-36 3z" fill="dark(tint)"/>
    <path d="M-36-14C-42-30-14-33-4-28L20-19-8-6z" fill="shade(tint)"/>
    <path d="M-27-25-6-19" stroke="light(tint)" stroke-width="2.5"/>
    ${drawShape(LOAF_SLICE, [6, -1, 0, 1.08], [22, 5, 12])}`,
  fillet_plate: `
    ${SIDE_VIEW_PLATE}
    ${extrudeShape('<path d="M-34 2C-28-16 8-24 28-16Q38-10 34-2C16 8-8 15-28 11Q-36 9-34 2z" fill="shade(tint)"/>', 7)}
    <path d="M-23-5q7 5 5 14M-12-11q9 7 7 18M0-15q9 7 8 19M13-16q8 6 7 16" stroke="light(tint)" stroke-width="2"/>
    ${drawShape(BROWNED_SPOT, [-12, 0, -20, 1.6], [16, -8, -15, 1.5])}
    ${drawShape(HERB_GARNISH, [26, 17, 20], [0, -9])}`,
  wedges:
    SIDE_VIEW_PLATE +
    drawShape(
      WEDGE,
      [-10, -10, -24, 0.95],
      [14, -5, 20, 0.95],
      [-15, 7, 10, 0.9],
      [13, 12, -14, 0.9],
    ),
  ice_pops: TABLE_SHADOW + drawShape(ICE_POP, [-16, -1, -12], [16, 0, 12]),
};
