import { drawHeapedBowl } from './bowlFoods';
import { drawPlatter, drawSoupBowl, drawSpecks } from './preparedShapes';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawLeaf, HERB_GARNISH } from './sharedShapes';

const STEEL_COLOR = '#B8BFCE';
const CLAY_COLOR = '#C8643C';

const RICE_GRAINS = drawTube(scatterSegments(64, 23, 15, 3), 2.8);
const PEAS = drawTube('M-14-3h.1M-2-11h.1M12-5h.1M4 4h.1', 5, '#6DBE3F');
const CARROT_DICE = drawShape(
  drawCube('#F58A33'),
  [-7, 1, 0, 0.24],
  [6, -9, 20, 0.24],
  [17, 3, 0, 0.24],
);
const CARROT_SLICE =
  '<ellipse rx="5" ry="3.2" fill="#FFB066" stroke="#F07F2A" stroke-width="1.8"/>';
const SCALLION_RING = '<ellipse rx="2.6" ry="1.8" stroke="#55AE45" stroke-width="1.5"/>';
const SCALLIONS = drawShape(SCALLION_RING, [-7, -2], [0, 2, 20], [-1, -4, -20], [-8, 4]);
const RIPPLE =
  '<path d="M-18 1C-10 9 18 7 17-2 14-9-10-9-10-2-8 3 6 2 6-2" stroke="dark(tint)" stroke-width="1.8" opacity=".55"/>';
const HOMINY_KERNEL = `
  <path d="M-5.5-1C-7-8 7-8 5.5-1 4 8-4 8-5.5-1z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M0 1v3" stroke="#E3BC62" stroke-width="2"/>`;
const ELBOW =
  drawTube('M-5 3C-5-5 5-5 5 3', 5.6) + '<ellipse cx="5" cy="3.6" rx="1.4" ry="1" fill="#B9791C"/>';

export const STAPLE_BOWL_DRAWINGS = {
  macaroni_and_cheese: () =>
    drawHeapedBowl(
      '#5C9FE0',
      drawShape(
        ELBOW,
        [-3, -13, -10],
        [10, -10, 60],
        [-14, -6, -60],
        [0, -4, 170],
        [19, 0, 40],
        [-20, 3, 10],
        [9, 3, -30],
        [-7, 5, 80],
      ),
    ),
  baked_beans: () => drawSoupBowl('#3FB0B0', drawTube(scatterSegments(26, 22, 10, 3), 5.4)),
  vegetable_broth: () =>
    drawSoupBowl(
      '#7DBF48',
      drawShape(CARROT_SLICE, [-14, 0], [4, 6]) +
        drawTube('M-5-6q3-4 7-1M13 3q4-3 7 0', 3, '#9CCB5B') +
        drawShape(HERB_GARNISH, [11, -3]),
    ),
  chicken_broth: () =>
    drawSoupBowl(
      '#E8584F',
      `${drawTube('M6-6 18-18M17-21h.1M21-17h.1', 5, '#FBF3E2')}
    <path d="M-13 4C-16-10 0-14 10-10 13-2 8 7-13 4z" fill="shade(#D99A55)"/>
    ${drawShape(CARROT_SLICE, [15, 4, 0, 0.85])}${drawShape(HERB_GARNISH, [-17, 6, 0, 0.8])}`,
    ),
  baba_ghanoush: () =>
    drawShape(
      drawSoupBowl(
        '#52B8A5',
        `${RIPPLE}<ellipse cy="-1" rx="7" ry="3" fill="#D9B52E"/>${drawSpecks(12, [21, 9], 1.4, '#C8452F')}`,
      ),
      [-2, -6, 0, 0.93],
    ) +
    drawShape(
      `<path d="M-4-13C-5-4-10 0-9 8-7 18 9 17 8 6 7-2 5-6 4-13z" fill="shade(#74449C)"/>
      <path d="M-5-8-3-14H3L6-8 1-10 0-7-2-10zM0-14v-3" fill="#62B447" stroke="#62B447" stroke-width="2"/>`,
      [15, 17, 55],
    ),
  sambar: () =>
    drawSoupBowl(
      STEEL_COLOR,
      drawSpecks(22, [23, 10], 1.3, '#4E2E1E') +
        drawTube('M-17 1l10-5M6 6l10-2', 5, '#8FA845') +
        drawShape(drawCube('#E04E34'), [-4, 5, 0, 0.32], [17, -3, 0, 0.3]) +
        drawShape(drawLeaf('#2F8440'), [0, -2, 55, 0.65]),
    ),
  upma: () =>
    drawHeapedBowl(
      STEEL_COLOR,
      drawTube(scatterSegments(70, 24, 15), 2.2) +
        drawSpecks(14, [20, 12], 1.2, '#4E2E1E') +
        PEAS +
        CARROT_DICE,
    ),
  khichdi: () =>
    drawSoupBowl(
      STEEL_COLOR,
      `${drawTube(scatterSegments(54, 24, 11, 2), 3)}${drawSpecks(10, [20, 9], 1.2, '#7A4A30')}
    <ellipse rx="7" ry="3.6" fill="shade(#F7B52E)"/>${drawShape(HERB_GARNISH, [3, -1])}`,
    ),
  poha: () =>
    drawHeapedBowl(
      '#A8693F',
      `<path d="${scatterSegments(48, 22, 14, 5)}" stroke="#CDB784" stroke-width="3.8" stroke-linecap="square"/>
    <path d="${scatterSegments(48, 22, 14, 5)}" stroke="light(tint)" stroke-width="2.8" stroke-linecap="square"/>`,
    ),
  kheer: () =>
    drawSoupBowl(
      '#D9A23A',
      `${drawTube(scatterSegments(30, 23, 10, 2), 2.2)}
    ${drawTube('M-11-2l4 2M5 4l4-2M2-6l4 1', 3, '#C98A55')}${drawTube('M-3 3h1M12-3h1M-5-5h1', 3, '#8DB548')}
    <path d="M-1-1l4-1M-15 3l3 2M14 3l3-2" stroke="#E8692F"/>`,
    ),
  tapioca: () => drawHeapedBowl('#C9578A', drawTube(scatterSegments(44, 23, 15), 5.6)),
  congee: () =>
    drawSoupBowl(
      '#5C8FDB',
      `${drawTube(scatterSegments(28, 23, 10, 1.6), 2.2)}${SCALLIONS}
    ${drawTube('M14-2 26-20', 5, '#E8584F')}<ellipse cx="12" rx="7" ry="4" fill="shade(#E8584F)"/>`,
    ),
  udon: () =>
    drawSoupBowl(
      '#A8443C',
      `<ellipse cy=".6" rx="27" ry="13.3" fill="#D9A55A"/>
    ${drawTube('M-22 1C-20-13 14-14 21-2', 4.6)}${drawTube('M-16 6C-22-6 10-10 15 1', 4.6)}
    ${drawTube('M-8 9C-16 0 6-5 8 3', 4.6)}${drawTube('M-2 5C0 13 18 10 22 3', 4.6)}
    ${drawShape(SCALLIONS, [4, -2])}${drawTube('M2-12 29-23M5-9 30-18', 2.2, '#B9784A')}`,
    ),
  soba: () => `
    ${drawPlatter('#B5453A')}<ellipse cy="7" rx="26" ry="15" fill="#E6CB8E"/>
    ${['M-22 9C-24-18 24-18 22 9', 'M-18 13C-22-12 16-16 18 12', 'M-13 15C-18-8 20-10 13 15', 'M-20 4C-8-14 14 0 8 17', 'M-8 17C-14 0 8-10 20 4', 'M-3 18C-8 4 6 0 3 18'].map((pathData) => drawShape(drawTube(pathData, 2.6), [0, -3], [0, 0])).join('')}
    <path d="M-6-13 3-8M-2-7 6-14M-7-8l5-7" stroke="#2F4A36" stroke-width="1.8"/>`,
  sticky_rice: () => `
    <ellipse cy="-2" rx="24" ry="8" fill="#A87A3E"/>
    <path d="M-22 0C-22-30 22-30 22 0 10 8-10 8-22 0z" fill="shade(tint)"/>
    ${drawShape(RICE_GRAINS, [0, -9, 0, 0.86])}
    <path d="M-24-1Q0 11 24-1V22Q0 36-24 22z" fill="cylinder(#DDB36A)"/>
    <path d="M-22 8Q0 19 22 8M-19 15Q0 24 22 14M-22 20Q0 31 22 20" stroke="#A87A3E" stroke-width="2.6" stroke-dasharray="2.5 5"/>
    ${drawTube('M-24 0Q0 12 24 0', 4, '#C4924A')}`,
  hominy: () =>
    drawHeapedBowl(
      CLAY_COLOR,
      drawShape(
        HOMINY_KERNEL,
        [-5, -13, 20],
        [6, -13, -40],
        [-15, -6, 70],
        [15, -6, -10],
        [-5, -4, -30],
        [5, -3, 120],
        [-21, 3, -20],
        [21, 3, 60],
        [-11, 6, 160],
        [0, 7],
        [11, 6, -70],
      ),
    ),
  refried_beans: () =>
    drawSoupBowl(
      '#E9A93A',
      RIPPLE +
        drawTube(scatterSegments(9, 22, 9, 3), 4.6) +
        drawTube(scatterSegments(9, 9, 4, 0.6), 2.4, '#FFFBF0') +
        drawShape(HERB_GARNISH, [7, -3]),
    ),
  guacamole: () =>
    drawHeapedBowl(
      '#77737F',
      drawSpecks(18, [20, 11], 4, 'light(tint)') +
        drawSpecks(25, [20, 11], 1.2, '#2F8440') +
        drawShape(
          drawCube('#E5483F'),
          [-12, -3, 0, 0.26],
          [9, -7, 20, 0.26],
          [2, 4, 0, 0.26],
          [17, 3, 0, 0.22],
        ) +
        drawSpecks(7, [18, 10], 2, '#FFFBF0') +
        drawShape(drawLeaf('#2F8440'), [-2, -10, -30, 0.6], [-2, -10, 40, 0.6]),
    ),
  rice_and_peas: () =>
    drawHeapedBowl(
      '#3FA55C',
      RICE_GRAINS + drawTube(scatterSegments(9, 21, 12, 2.6), 4.8, '#8E3436'),
    ),
  jollof_rice: () =>
    drawHeapedBowl('#F1E8DA', RICE_GRAINS + drawShape(drawLeaf('#4F8F45'), [0, -11, 55, 0.8])),
  ogi: () => drawSoupBowl('#3F9E78', RIPPLE + drawTube('M12-1 25-21', 4.4, '#B9784A')),
  atole: () => `
    ${drawTube('M16-6C34-8 32 16 15 16', 5.5, CLAY_COLOR)}
    <path d="M-22-16C-19-6-29 4-24 17-20 33 12 33 16 17 21 4 11-6 14-16z" fill="shade(${CLAY_COLOR})"/>
    <ellipse cx="-4" cy="-16" rx="18" ry="7" fill="shade(tint)" stroke="light(${CLAY_COLOR})" stroke-width="2.4"/>
    ${drawTube('M0-16 8-29', 4, '#96562F')}
    <path d="M-22 8q4.5-6 9 2 4.5 7 9 0 4.5-7 9 0 4.5 5 9-3" stroke="#FFF3D9" stroke-width="2"/>
    <path d="M-13 19h.1M-4 21h.1M5 19h.1" stroke="#6FD0C0" stroke-width="3.4"/>`,
};
