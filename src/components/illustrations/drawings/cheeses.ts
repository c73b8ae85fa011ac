import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawLeaf, drawSphere, HERB_GARNISH } from './sharedShapes';

/** Keeps white cheeses visible on a light tile. */
export const BOARD = `
  <ellipse cy="17" rx="31" ry="12" fill="#B57A45"/>
  <ellipse cy="14" rx="31" ry="12" fill="shade(#DDA566)"/>`;

const CHEESE_ROUND = `
  <ellipse cx="3" cy="-1" rx="11" ry="13" fill="#E0D6C8"/>
  <ellipse rx="11" ry="13" fill="light(tint)" stroke="#EBDDBE" stroke-width="2"/>`;

export const CHEESE_DRAWINGS = {
  brie: () => `
    ${BOARD}
    <path d="M-26 3 26-2V14L-26 18z" fill="shade(tint)" stroke="#F5EFE6" stroke-width="3.4"/>
    <path d="M-27 2 9-20Q25-15 27-3z" fill="shade(#FBF7F0)" stroke="#E8DFD2" stroke-width="1.4"/>
    <path d="M-8-3 10-14M3-4l13-8" stroke="#E8DFD2" stroke-width="1.2"/>`,
  cheese_block: () => `
    <path d="M-28-9-12 0V21L-28 11z" fill="dark(tint)" stroke="dark(tint)" stroke-width="3"/>
    <path d="M-11 0 27-12V9L-11 21z" fill="shade(tint)" stroke="tint" stroke-width="3"/>
    <path d="M-28-10 10-21 27-13-11-1z" fill="light(tint)" stroke="light(tint)" stroke-width="3"/>
    ${drawShape(drawCube(), [19, 19, 0, 0.78])}`,
  cheese_log: () => `
    ${BOARD}
    <path d="M-5-12 16-20C30-21 33 1 22 5L1 14z" fill="shade(#F3EDE3)"/>
    ${drawShape(CHEESE_ROUND, [-2, 1], [-15, 8, -14, 0.92])}
    ${drawShape(HERB_GARNISH, [14, 21, 20, 1.1])}`,
  cheese_wheel: () => `
    <path d="M-30-8V10C-30 28 30 28 30 10V-8z" fill="cylinder(tint)"/>
    <ellipse cy="-8" rx="30" ry="14" fill="light(tint)"/>
    <path d="M0-9-6 6V23.5L0 10z" fill="#F0D288"/>
    <path d="M0-9 24 .5V18L0 10z" fill="shade(#FDE9AE)"/>
    <path d="M0 10 24 18Q12 24-6 23.5z" fill="dark(tint)"/>
    <path d="M7 1h.1M16 8h.1M18 2h.1" stroke="#E3C070" stroke-width="3"/>`,
  feta: () => `
    ${BOARD}
    ${drawShape(drawCube(), [-4, -2, 0, 1.7], [19, 13, 20, 0.5], [9, 20, -15, 0.36])}
    <path d="M-12-14h1M-2-17h1M3-12h1M-5-9h.1M3 1h1M11-2v1M8 8h.1M1 11h.1M-18 1h1M-11 9h.1M-10 1h.1" stroke="#CDBFA8" stroke-width="1.8"/>
    <ellipse cx="-19" cy="18" rx="6.5" ry="4.8" fill="shade(#6E4666)"/>`,
  mozzarella: () => `
    ${BOARD}
    ${drawShape(drawSphere(19), [-4, -22, 0, 0.28], [-6, -2])}
    ${drawShape(CHEESE_ROUND, [13, 8, 30, 0.95])}
    ${drawShape(drawLeaf('#4DB045'), [-8, 21, -65, 0.9], [-8, 21, 15, 0.8])}`,
  paneer: () => `
    ${BOARD}
    ${drawShape(`${drawCube()}<ellipse cy="-6" rx="10" ry="5" fill="glow(#E8A23C)"/>`, [-13, 8], [13, 8], [0, -10])}`,
  parmesan: () => `
    <path d="M-28 7 12-23Q26-19 28-7V16L-28 22z" fill="#D9A248" stroke="#D9A248" stroke-width="2"/>
    <path d="M-29 7 23-6V17.5L-29 23z" fill="shade(tint)"/>
    <path d="M-29 7 8-21Q21-17 23-6z" fill="#FBE9B4" stroke="dark(tint)" stroke-width=".5"/>
    ${drawShape(`<path d="${scatterSegments(22, 20, 7, 0.8)}" stroke="dark(tint)"/>`, [0, 10, -10])}
    ${drawTube('M4 27l6-2M15 24l5 3M24 23l4-1', 3)}`,
  ricotta: () => `
    ${BOARD}
    <path d="M-17-13-23 13C-20 25 20 25 23 13L17-13z" fill="cylinder(tint)"/>
    <path d="M-14-5-17 15M-7-3-9 19M0-3V20M7-3 9 19M14-5 17 15" stroke="#DDCFB8" stroke-width="1.6" stroke-dasharray="3 3"/>
    <ellipse cy="-13" rx="17" ry="7" fill="shade(tint)"/>
    ${drawShape(drawTube(scatterSegments(14, 14, 5), 3.6), [0, -14])}
    ${drawShape(HERB_GARNISH, [2, -15])}`,
};
