import { drawBottle } from './bottles';
import { drawHeapedBowl } from './bowlFoods';
import { drawJar, SUNFLOWER } from './jars';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawLeaf, drawSphere } from './sharedShapes';

const TOMATO_EMBLEM = `
  ${drawSphere(8.5, '#E8433A')}
  <path d="M0-7-4-5M0-7 4-5M0-7v-3M0-7v3" stroke="#4A9A45" stroke-width="1.8"/>`;

const KIMCHI_LEAF = `
  <path d="M-13-6Q-6-10 0-7T13-6Q16 0 12 6 5 9 0 6T-13 6Q-16 0-13-6z" fill="shade(#EE7238)" stroke="#C23A22" stroke-width=".8"/>
  <path d="M-11 0Q0-3 10 0" stroke="#FBDDA0" stroke-width="4"/>
  <path d="${scatterSegments(9, 11, 5, 0.8)}" stroke="#C22E1E" stroke-width="1.2"/>`;

export const CONDIMENT_DRAWINGS = {
  vinegar: () => `
    ${drawTube('M5-14C26-18 28 4 18 10', 3.4, '#CFE8F2')}
    <rect x="-4.5" y="-31" width="9" height="10" rx="2" fill="cylinder(#B9784A)"/>
    <path d="M-10-23H7L5-9C28 2 24 30 10 30H-10C-24 30-28 2-5-9V-17z" fill="cylinder(#CFE8F2)"/>
    <path d="M-16 4H16C22 14 18 28 9 28H-9C-18 28-22 14-16 4z" fill="shade(tint)"/>
    <ellipse cy="4" rx="16" ry="3" fill="light(tint)"/>
    <path d="M13 11q2 6-1 11" stroke="#FFFFFF" stroke-width="2" opacity=".5"/>`,
  coconut_oil: () =>
    drawJar(
      '#5BAE6A',
      `<path d="M-12-3C-12 15 12 15 12-3z" fill="shade(#8B5E4B)"/>
    <ellipse cy="-3" rx="11.5" ry="5.5" fill="#FFFFFF" stroke="#8B5E4B"/>
    <ellipse cy="-3" rx="8" ry="3.2" fill="#E6E0E3"/>`,
    ),
  sunflower_oil: () => drawBottle('#E9A426', drawShape(SUNFLOWER, [0, 0, 0, 0.9])),
  tomato_paste: () => `
    <g transform="translate(-3 -1) rotate(32)">
      <rect x="-6" y="-31" width="12" height="9" rx="2" fill="cylinder(#4A9A45)"/>
      <path d="M-12-17-5-23H5L12-17z" fill="cylinder(#C3C8D6)"/>
      <path d="M-12-17H12L15 24H-15z" fill="cylinder(tint)"/>
      <rect x="-15.5" y="23" width="31" height="5" rx="1" fill="cylinder(#C3C8D6)"/>
      <circle cy="4" r="11" fill="#FFF9EA"/>${drawShape(TOMATO_EMBLEM, [0, 5, 0, 0.85])}
    </g>
    ${drawTube('M14 26q3-8 6-3t7-2', 6)}`,
  ketchup: () => `
    <path d="M-5-24H5C6-10 15-6 15 4V25Q15 31 9 31H-9Q-15 31-15 25V4C-15-6-6-10-5-24z" fill="cylinder(tint)"/>
    <rect x="-6.5" y="-31" width="13" height="8" rx="2" fill="cylinder(#E9E6EE)"/>
    <circle cy="13" r="12" fill="#FFF9EA"/>${drawShape(TOMATO_EMBLEM, [0, 14, 0, 0.95])}`,
  salsa: () =>
    drawHeapedBowl(
      '#77747F',
      drawShape(
        drawCube(),
        [0, -12, 10, 0.42],
        [-12, -6, -20, 0.42],
        [12, -6, 30, 0.42],
        [-18, 4, 15, 0.4],
        [0, 2, -30, 0.45],
        [17, 4, 0, 0.4],
      ) +
        drawShape(
          drawCube('#F8F1E6'),
          [-5, -5, 20, 0.24],
          [9, 3, 0, 0.26],
          [-10, 6, 40, 0.24],
          [7, -12, 0, 0.2],
        ) +
        drawShape(
          drawLeaf('#4DA845'),
          [3, -4, 50, 0.4],
          [-13, 0, -60, 0.4],
          [-5, -11, -20, 0.4],
          [3, 10, 70, 0.35],
        ),
    ),
  mole: () =>
    drawHeapedBowl(
      '#D9773F',
      `<path d="M-19 1C-10 10 20 8 17-4" stroke="light(tint)" stroke-width="2.4"/>
    ${drawShape(`<path d="${scatterSegments(16, 11, 7, 1.3)}" stroke="#FAEBC4" stroke-width="1.5"/>`, [0, -7])}`,
    ),
  miso: () => `
    ${drawTube('M8-10 24-27', 5, '#DDB878')}
    ${drawHeapedBowl('#A8352F', `${drawTube('M-17 2Q-6-4 4 2M-9-8Q0-14 10-7M8 4q5-6 10-2', 4.5)}<path d="${scatterSegments(22, 21, 13)}" stroke="#F1D9A0" stroke-width="1.3"/>`)}
    ${drawShape(drawSphere(4.4, '#EBCF8E'), [-25, 25], [-17, 27], [24, 26])}`,
  kimchi: () =>
    drawHeapedBowl(
      '#8FBFB0',
      drawShape(KIMCHI_LEAF, [-12, 0, -35], [12, 0, 35], [0, -11, -8], [0, 5, 10]) +
        drawTube('M-5-5 3-3M10-10l5 4', 2.4, '#5BA043'),
    ),
  fish_sauce: () =>
    drawBottle(
      '#E9B23C',
      `<path d="M-10 0Q-3-9 5-1L10-5V5L5 1Q-3 9-10 0z" fill="shade(#4F94CF)"/>
    <circle cx="-6" cy="-1" r="1" fill="#FFFFFF"/>`,
    ),
  oyster_sauce: () =>
    drawBottle(
      '#D9483C',
      `<path d="M-8 9C-12 2-8-2-6-6Q-2-11 3-10 10-10 10-3 10 3 4 6z" fill="shade(#9A97A5)"/>
    <path d="M-5 6C-7 0-2-8 4-7 10-4 4 4-5 6z" fill="#F3E8D3"/>
    <ellipse cx="1" cy="-2" rx="3" ry="2.4" fill="#CDB48E"/>`,
    ),
};
