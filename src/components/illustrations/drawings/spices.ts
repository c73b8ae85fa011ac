import { drawHeapedBowl } from './bowlFoods';
import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

const CARDAMOM_POD = `
  <path d="M0-18C12-9 11 10 0 17-11 10-12-9 0-18z" fill="shade(tint)"/>
  <path d="M0-20V15M-2-13Q-8 0-2 13M2-13Q8 0 2 13" stroke="dark(tint)" stroke-width=".9"/>`;

const CORIANDER_SEED = `
  ${drawSphere(8)}
  <path d="M0-9V7M-1-7Q-8 0-1 7M1-7Q8 0 1 7" stroke="dark(tint)" stroke-width=".8"/>`;

const ALLSPICE_BERRY = `${drawSphere(9)}<circle cx="-2" cy="-3" r="2" fill="dark(tint)" stroke="#B58A62" stroke-width=".8"/>`;

const LEMONGRASS_STALK = `
  <path d="M-2 0-5-34-1-24 1-36 2-22 5-32 3 0z" fill="shade(#6BA848)"/>
  <path d="M-2.5-14H2.5L4 14H-4z" fill="cylinder(tint)"/>
  <path d="M-3.5 2 3.5 9C7 26 5 32 0 32S-7 26-3.5 2z" fill="cylinder(#EBE6B4)"/>`;

const STAR_ANISE = `
  ${drawShape('<path d="M0 0C-6-6-3-12 0-16 3-12 6-6 0 0C6 6 3 12 0 16-3 12-6 6 0 0z" fill="#74402A" stroke="#B9804E" stroke-width=".7"/>', [0, 0], [0, 0, 45], [0, 0, 90], [0, 0, 135])}
  <path d="${radiateSegments(8, 7, 9.5)}" stroke="#E6B068" stroke-width="2.2"/>`;

const BAY_LEAF = `
  <path d="M0 23C-16 12-13-14 0-29 13-14 16 12 0 23z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M0 29V-23M0 14-7 6M0 9 8 1M0 2-7-6M0-4 6-11" stroke="#CFD9A0" stroke-width="1.1"/>`;

export const SPICE_DRAWINGS = {
  cardamom: () =>
    drawShape(CARDAMOM_POD, [2, -16, 72], [-16, 8, -20], [11, 9, 32]) +
    drawTube('M22 24h.1M27 19h.1M16 28h.1', 4.4, '#5E4638'),
  coriander_seed: () =>
    drawShape(
      drawHeapedBowl('#52B8A5', drawTube(scatterSegments(40, 22, 14), 5.6)),
      [0, -7, 0, 0.92],
    ) + drawShape(CORIANDER_SEED, [-20, 21, -30], [21, 20, 30], [6, 23, 70, 0.9]),
  pepper_mill: () => `
    <g transform="translate(-8 0)">
      ${drawShape(drawSphere(3.2, '#C3C8D6'), [0, -28])}
      <path d="M-10-8H10C3 4 9 14 13 24V27Q0 33-13 27V24C-9 14-3 4-10-8z" fill="cylinder(tint)"/>
      <ellipse cy="-17" rx="11.5" ry="9.5" fill="shade(tint)"/>
      <rect x="-11" y="-10" width="22" height="4" rx="2" fill="cylinder(#C3C8D6)"/>
    </g>
    ${drawShape(drawSphere(4, '#54484A'), [19, 12], [15, 19], [23, 19], [11, 26], [19, 26], [27, 26])}`,
  lemongrass: () =>
    drawShape(LEMONGRASS_STALK, [-7, -3, 28, 0.92], [6, 6, 50, 0.92], [0, 1, 39, 1.05]),
  five_spice: () =>
    drawShape(
      drawHeapedBowl('#E2564A', drawTube(scatterSegments(50, 23, 14), 1.4)),
      [-2, -6, 0, 0.92],
    ) + drawShape(STAR_ANISE, [15, 15, 10]),
  allspice: () =>
    drawShape(drawLeaf('#4A8F50'), [-2, 0, -32, 1.5], [2, 0, 35, 1.6]) +
    drawShape(ALLSPICE_BERRY, [-9, 4], [9, 4, 80], [-19, 20, -50], [0, 21, 160], [19, 20, 40]),
  bay_leaf: () => drawShape(BAY_LEAF, [-10, 1, -22, 0.95], [9, 0, 24]),
  zaatar: () =>
    drawHeapedBowl(
      '#4F86CF',
      `<path d="${scatterSegments(47, 23, 14)}" stroke="#8F3538" stroke-width="1.6"/>
    <path d="${scatterSegments(30, 22, 14, 1.5)}" stroke="#FAEBC4" stroke-width="1.7"/>`,
    ),
  yeast_flakes: () =>
    drawHeapedBowl(
      '#6BAE6E',
      `<path d="${scatterSegments(48, 23, 14, 2)}" stroke="dark(tint)" stroke-width="3.2" stroke-linecap="square"/>
    <path d="${scatterSegments(48, 23, 14, 2)}" stroke="light(tint)" stroke-width="2.2" stroke-linecap="square"/>`,
    ),
  yeast_packet: () => `
    <g transform="translate(-5 -2) rotate(-10)">
      <rect x="-20" y="-25" width="40" height="50" rx="3" fill="shade(tint)"/>
      <path d="M-20-20H20V-15H-20zM-20 16H20V21H-20z" fill="#D9483C"/>
      <ellipse rx="16" ry="12" fill="#FFF9EA"/>
      <path d="M-12 5C-14-10 14-10 12 5Q0 8-12 5z" fill="shade(#CF8A45)"/>
      <path d="M-6 0-4-3M-1 0 1-4M4 1 6-2" stroke="#FBE6BC" stroke-width="1.5"/>
    </g>
    <path d="M4 29C10 24 13 15 18 15S25 24 31 29Q18 33 4 29z" fill="shade(#D9BC8C)"/>
    ${drawShape(`<path d="${scatterSegments(16, 7, 5, 0.8)}" stroke="#A9854E"/>`, [18, 25])}`,
  cocoa: () => `
    ${drawShape(drawHeapedBowl('#EDE3D6', drawTube(scatterSegments(40, 22, 14), 1.8)), [-2, -6, 0, 0.92])}
    <g transform="translate(14 18) rotate(62)">
      <path d="M0-18C13-10 13 9 0 18-13 9-13-10 0-18z" fill="shade(#D9772E)"/>
      <path d="M0-16V16M-2-14Q-10 0-2 14M2-14Q10 0 2 14" stroke="#9A4526" stroke-width="1.2"/>
    </g>`,
};
