import { drawHeapedBowl, SWIRL } from './bowlFoods';
import { BOARD } from './cheeses';
import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawHighlight, drawSphere, HERB_GARNISH } from './sharedShapes';

const EGG_OUTLINE = 'M0-15C12-15 18 14 0 14S-12-15 0-15z';
const EGG = `<path d="${EGG_OUTLINE}" fill="shade(tint)"/>${drawHighlight(3, -5, 6)}`;

const HALVED_EGG = `
  <path d="${EGG_OUTLINE}" fill="#FFFDF7" stroke="#E3D8C4"/>
  ${drawShape(drawSphere(7, '#FBB938'), [0, 3])}`;

const QUAIL_EGG = `
  ${EGG}<path d="${scatterSegments(14, 9, 12)}" stroke="#8A6240" stroke-width="1.2"/>
  <path d="M-4-7l2-1M5 0l1 2M-6 5l2 1M2 9h1" stroke="#5E4029" stroke-width="3.8"/>`;

const GRILLED_SLICE = `
  ${extrudeShape('<rect x="-21" y="-8" width="42" height="16" rx="5" fill="shade(tint)"/>', 5)}
  <path d="M-15 5-10-5M-6 5-1-5M3 5 8-5M12 5 16-4" stroke="#B06A2C" stroke-width="2.6"/>`;

const CHEESE_SQUARE = extrudeShape(
  '<path d="M-28 0-2-15 28-3 3 14z" fill="shade(tint)" stroke="tint" stroke-width="2"/>',
  2,
);

export const DAIRY_AND_EGG_DRAWINGS = {
  quail_eggs: () =>
    drawShape(QUAIL_EGG, [-14, -9, -20], [13, -13, 20]) + drawShape(HALVED_EGG, [2, 15, 10]),
  duck_egg: () => drawShape(EGG, [-9, -3, -10, 1.7]) + drawShape(HALVED_EGG, [15, 11, 20, 1.2]),
  labneh: () =>
    drawHeapedBowl(
      '#3E8FB0',
      `${SWIRL}<ellipse cy="-5" rx="10" ry="4.5" fill="#D9C03A"/>
    <path d="${scatterSegments(14, 15, 9)}" stroke="#6B8A3A" stroke-width="1.3"/>${drawShape(HERB_GARNISH, [2, -9])}`,
    ),
  cream_jug: () => `
    ${drawTube('M15-10C33-14 31 14 17 14', 5)}
    <path d="M-27-20H16C12-8 22 2 21 16 20 32-22 32-22 16-22 0-13-8-27-20z" fill="shade(tint)"/>
    <path d="M-27-20C-14-27 16-27 16-20S-14-12-27-20z" fill="#FFF9E6" stroke="light(tint)" stroke-width="2"/>
    <path d="M-21 9Q0 17 20 9V15Q0 23-22 15z" fill="#FFF9E6"/>
    ${drawTube('M-24-20q-4 2-4 9', 3.6, '#FBF1D6')}`,
  queso_fresco: () => `
    ${BOARD}
    <path d="M-24-9V8C-24 21 20 21 20 8V-9z" fill="cylinder(tint)"/>
    <ellipse cx="-2" cy="-9" rx="22" ry="10" fill="light(tint)" stroke="#E8DFD2"/>
    <path d="M-2-9-1 1V18L4 9 15 14V-3z" fill="#E8DCC6"/>
    ${drawShape(drawTube(scatterSegments(11, 10, 4, 0.8), 4.4), [14, 19])}${drawShape(HERB_GARNISH, [-18, 22])}`,
  halloumi: () =>
    BOARD +
    drawShape(GRILLED_SLICE, [-3, -11, -12], [1, 8, -8]) +
    drawShape(HERB_GARNISH, [20, 24, 20]),
  string_cheese: () => `
    <g transform="rotate(25)">
      ${drawTube('M-4 0Q-6-24-19-16M4 0Q6-24 19-18M-2 0Q-2-22-8-27M2 0Q1-20 6-28M5 4Q12-12 19-5', 4)}
      <rect x="-7" y="-5" width="14" height="32" rx="4" fill="cylinder(tint)"/>
      <path d="M-9 11-4 14 0 11 4 14 9 11V30H-9z" fill="cylinder(#58AEEA)"/>
      <circle cy="22" r="4" fill="#FFF9EA"/>
    </g>`,
  cheese_slices: () => `
    ${drawShape(CHEESE_SQUARE, [0, 10, 4], [0, 1, -4], [0, -8, 3])}
    <path d="M-8 1Q0-2 2-9 8-3 14-1L3 6z" fill="light(tint)" stroke="dark(tint)" stroke-width=".6"/>`,
  blue_cheese: () => `
    ${BOARD}
    <path d="M-26 2 25-6V15L-26 19z" fill="shade(tint)"/>
    <path d="M-26 2 8-23Q22-18 25-6z" fill="light(tint)" stroke="dark(tint)" stroke-width=".7"/>
    ${drawShape(`<path d="${scatterSegments(16, 21, 6, 2.4)}" stroke="#5B8794" stroke-width="1.8"/>`, [1, 8, -6], [5, -10, -20, 0.65])}
    ${drawShape(drawCube(), [19, 20, 10, 0.45])}`,
};
