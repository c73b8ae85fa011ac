import { drawShape, drawTube, radiateSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf, drawSphere } from './sharedShapes';

const ASPARAGUS_SPEAR = `
  ${drawTube('M0-16V29', 7)}
  <path d="M0-33C7-26 7-18 3-14H-3C-7-18-7-26 0-33z" fill="shade(#5A9A48)"/>
  <path d="M-3-24 0-21 3-24M-3-19 0-16 3-19M-2-8 0-5M2 0 0 3M-2 20l2 3" stroke="#5F6B58" stroke-width="1.3"/>`;

const CHERRY_TOMATO = `
  ${drawSphere(12.5)}
  <path d="M0-11-6-9M0-11-2-6M0-11 4-7M0-11 7-11" stroke="#55A63F" stroke-width="2.2"/>`;

const BEAN_POD = `
  <path d="M-24 17l-5 1M22-17l3-6" stroke="dark(tint)" stroke-width="2"/>
  ${drawTube('M-22 16C-2 14 2-6 21-15', 7)}`;

const MUSHROOM = `
  <path d="M-7 0H7L9 19C9 26-9 26-9 19z" fill="cylinder(#F3E4CE)"/>
  <ellipse cy="3" rx="20" ry="4.5" fill="#7D563F"/>
  <path d="M-7 3H7L8 12H-8z" fill="cylinder(#F3E4CE)"/>
  <path d="M-23 0C-24-28 24-28 23 0Q22 5 16 3 0 0-16 3-22 5-23 0z" fill="shade(tint)"/>
  ${drawHighlight(8, -12, 8)}`;

const OKRA_POD = `
  ${drawTube('M0-22v-7', 4)}
  <path d="M-8-19C-10 4-5 20 3 32 7 16 10 0 8-19z" fill="shade(tint)"/>
  <path d="M-3-17Q-4 8 2 26M3-17Q5 4 3 22" stroke="light(tint)" stroke-width="1.3"/>
  <path d="M-8-18C-8-27 8-27 8-18z" fill="shade(#9BD05E)"/>`;

const SQUASH_OUTLINE = 'M0-26C13-26 9-10 11-3 23 12 16 27 0 27S-23 12-11-3C-9-10-13-26 0-26z';

export const VEGETABLE_DRAWINGS = {
  asparagus: () => `
    <g transform="translate(-2 2) rotate(35)">
      ${drawShape(ASPARAGUS_SPEAR, [-9, 1, -9, 0.95], [9, 1, 9, 0.95], [0, -1])}
      ${drawTube('M-10 12q10 3 20 0', 4, '#FF8A65')}
    </g>`,
  butternut_squash: () => `
    <g transform="translate(-11 0) rotate(-12)">
      ${drawTube('M0-25v-4', 4, '#7E9444')}
      <path d="${SQUASH_OUTLINE}" fill="shade(tint)"/>
    </g>
    <g transform="translate(13 4) rotate(14) scale(.92)">
      <path d="${SQUASH_OUTLINE}" fill="shade(#FF9C2E)" stroke="light(tint)" stroke-width="2"/>
      <ellipse cy="12" rx="7" ry="9" fill="#DB6B1A"/>
      <path d="M-3 8l1 1M3 8 2 9M-4 13h2M4 13H2M0 16v2" stroke="#FFEFC9" stroke-width="2"/>
    </g>`,
  cauliflower: () => `
    ${drawShape(drawLeaf('#3F9C50'), [-12, 14, -32, 1.7], [12, 14, 32, 1.7])}
    ${drawShape(drawSphere(10), [0, -18], [-12, -14], [12, -14], [-18, -3], [18, -3], [-6, -5], [7, -5], [-10, 7], [10, 7], [0, 8])}
    ${drawShape(drawLeaf('#62B84B'), [0, 27, -58, 1.6], [0, 27, 58, 1.6], [0, 30, 0, 0.95])}`,
  cherry_tomato: () => `
    ${drawTube('M-22-26Q2-26 18-14M-12-25q-5 6-5 15M1-22V6', 2.8, '#55A63F')}
    ${drawShape(CHERRY_TOMATO, [-17, 1], [18, -2], [1, 17])}`,
  green_beans: () => drawShape(BEAN_POD, [-2, -9, 2, 0.95], [1, 1], [3, 11, 4, 0.95]),
  mushroom: () => drawShape(MUSHROOM, [-6, -3, -12, 1.05], [16, 13, 18, 0.62]),
  okra: () => `
    ${drawShape(OKRA_POD, [-6, -2, 32, 1.05])}
    <g transform="translate(17 16)">
      <path d="M12 0 3.7 11.4-9.7 7V-7L3.7-11.4z" fill="#DDF0B0" stroke="tint" stroke-width="3"/>
      <path d="${radiateSegments(5, 5, 5.5)}" stroke="#8DB85A" stroke-width="5"/>
      <path d="${radiateSegments(5, 5, 5.2)}" stroke="#FFFBEA" stroke-width="3"/>
    </g>`,
  pumpkin: () => `
    ${drawTube('M0-15q-1-8 5-11', 6, '#6F9A3E')}
    ${drawShape('<ellipse rx="14" ry="21" fill="shade(tint)"/>', [-17, 5, 0, 0.95], [17, 5, 0, 0.95], [-8, 6], [8, 6])}
    <ellipse cy="6.5" rx="9" ry="21.5" fill="shade(tint)"/>`,
  zucchini: () => `
    <g transform="translate(-3 -3) rotate(45)">
      ${drawTube('M0-27v-6', 6, '#9DBB5A')}
      <path d="M-8-22C-8-32 8-32 8-22L11 21C11 37-11 37-11 21z" fill="shade(tint)"/>
      <path d="M-4-21-5 24M1-23V27M5-19 7 21" stroke="#9BD47A" stroke-dasharray="5 3" opacity=".7"/>
    </g>
    <g transform="translate(17 17)">
      <circle r="12" fill="shade(#F3F3C2)" stroke="tint" stroke-width="2.4"/>
      <path d="${radiateSegments(6, 3.5, 5.5)}" stroke="#C5CC7E" stroke-width="1.8"/>
    </g>`,
  olives: () => `
    ${drawTube('M-26-20Q0-26 22-18M-10-22-12-8M8-21l5 16', 2.4, '#8B6B45')}
    ${drawShape(drawLeaf('#6E9C62'), [10, -21, 72], [-14, -21, -125, 0.9])}
    <ellipse cx="14" cy="10" rx="14" ry="18" fill="shade(#5E4466)"/>
    <ellipse cx="-11" cy="9" rx="15" ry="19" fill="shade(tint)"/>
    ${drawHighlight(-6, 0, 7)}${drawHighlight(19, 2, 6)}`,
};
