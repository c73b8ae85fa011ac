import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf, drawSphere } from './sharedShapes';

const LEAF = drawLeaf('#5BB247');
const LEAF_TOP = drawShape(LEAF, [-1, -10, -42, 1.1], [1, -10, 42, 1.1], [0, -10, 0, 1.15]);

const TAPROOT = `
  <path d="M0-12C26-12 26 17 7 24Q2 26 0 34-2 26-7 24C-26 17-26-12 0-12z" fill="shade(tint)"/>
  ${drawHighlight(8, -2, 8)}`;

const RADISH = `
  ${LEAF_TOP}${TAPROOT}
  <path d="M-13 20Q0 14 13 20L7 24Q2 26 0 34-2 26-7 24z" fill="shade(#FCEDEA)"/>`;

const SHALLOT = `
  <path d="M-3 23-4 27M0 23v5M3 23l1 4" stroke="#D9B98A" stroke-width="1.5"/>
  <path d="M-2-28 3-27C3-14 15-8 14 7 13 29-14 29-14 7-14-8-2-14-2-28z" fill="shade(tint)"/>
  <path d="M0-16C-9 0-10 12-4 21M2-14C8 0 9 12 4 21M0-8v28" stroke="light(tint)"/>`;

export const ROOT_VEGETABLE_DRAWINGS = {
  beet: () => `
    <g transform="rotate(22)">
      ${LEAF_TOP}
      <path d="M0-9v-19M-1-10-12-22M1-10 12-22" stroke="light(tint)" stroke-width="2"/>
      ${TAPROOT}
      <path d="M-17 6q4 3 9 3M-11 16l6 2M9 13l6-3" stroke="dark(tint)" stroke-width="1.4"/>
    </g>`,
  turnip: () => `
    <g transform="rotate(-18) scale(.97)">
      ${LEAF_TOP}${TAPROOT}
      <path d="M-20.4 6C-22-18 22-18 20.4 6Q15 3 10 7 5 4 0 8-5 4-10 7-15 3-20.4 6z" fill="shade(#AE5CAD)"/>
      ${drawHighlight(8, -4, 7)}
    </g>`,
  radish: () => drawShape(RADISH, [-13, -3, -14, 0.78], [12, 3, 18, 0.84]),
  parsnip: () => `
    <g transform="rotate(40)">
      ${drawTube('M0-20v-13M-2-20-8-31M2-20 8-31', 4.5, '#7DBF48')}
      <path d="M0-23C20-23 14-6 9 6S3 30 0 38C-3 30-4 18-9 6S-20-23 0-23z" fill="shade(tint)"/>
      <path d="M-13-10h9M4-3h7M-8 6h7M1 15h4" stroke="#CDA96B" stroke-width="1.6"/>
    </g>`,
  celeriac: () => `
    ${drawTube('M0-10v-15M-6-10-11-23M6-10 11-23', 5, '#86C24A')}
    ${drawShape(LEAF, [-10, -21, -50, 0.6], [10, -21, 50, 0.6], [0, -21, 0, 0.52])}
    ${drawTube('M-14 20q-1 6-7 6M-5 24l-2 5M5 24l1 5M13 21q3 6 8 5', 4.5)}
    ${drawShape(drawSphere(21) + drawTube(scatterSegments(13, 21, 19, 2), 4), [0, 6])}
    <path d="M-14 8l4 2M2 18l5-1M-4-3h4M11 6l3-2" stroke="#A98655" stroke-width="1.5"/>`,
  taro: () => `
    <g transform="translate(-7 -3) rotate(30)">
      <path d="M-3-28H3C24-18 23 20 0 27-23 20-24-18-3-28z" fill="shade(tint)"/>
      <path d="M-11-18q11 4 22 0M-16-9q16 5 32 0M-17 1q17 5 34 0M-14 12q14 5 28 0" stroke="dark(tint)" stroke-width="1.7"/>
    </g>
    <g transform="translate(14 14)">
      <circle r="15" fill="shade(#F5EAF2)" stroke="tint" stroke-width="2.5"/>
      <path d="${scatterSegments(20, 11, 11, 1.5)}" stroke="#A877B8" stroke-width="1.1"/>
    </g>`,
  shallot: () => drawShape(SHALLOT, [-12, -1, -14], [13, 3, 22, 0.95]),
  fennel: () => `
    <path d="M-16-18l-9-4m9 4-5-10m5 10 2-10M0-21l-6-7m6 7v-9m0 9 6-7M16-18l9-4m-9 4 5-10m-5 10-2-10" stroke="#55AE48" stroke-width="2.2"/>
    ${drawTube('M-9 2-16-16M0 0v-19M9 2 16-16', 7, '#A5D45C')}
    <path d="M-13-4H13C32 14 20 30 0 30S-32 14-13-4z" fill="shade(tint)"/>
    <path d="M14-5C32 14 20 30 0 30-6 18 6 8 8-5z" fill="shade(#EAF3CE)"/>
    <path d="M-14-5C-32 14-18 33 8 29 8 16-6 10-8-5z" fill="shade(#F1F6DC)"/>
    <path d="M-14 5q-5 12 3 21M-9 9q0 9 6 17M15 6q4 9-1 18" stroke="#BFD68F"/>`,
  leek: () => `
    <g transform="translate(-2 1) rotate(40) scale(.96)">
      <path d="M-3 30-5 35M0 30v6M3 30l2 5" stroke="#D2B583" stroke-width="1.6"/>
      <path d="M-6 0-6-35 6-36 6 0z" fill="shade(#35904C)"/>
      <path d="M7 2Q8-14 18-28L9-33Q2-16-5-6z" fill="shade(#4BA84A)"/>
      <path d="M-7 2Q-8-14-18-28L-9-33Q-2-14 7-4V4z" fill="shade(#62B84B)"/>
      <path d="M-7 2H7L8 25C8 34-8 34-8 25z" fill="cylinder(#F4F3D8)"/>
      <path d="M-7-4 7 1V12L-7 7z" fill="cylinder(tint)"/>
      <ellipse cy="11" rx="7" ry="11" fill="glow(tint)"/>
    </g>`,
};
