import { drawShape, extrudeShape } from '@shared/drawing/primitives';
import { drawCube, drawHighlight, drawSphere, HERB_GARNISH } from './sharedShapes';

/** A soybean pod, 60 long. */
export const SOYBEAN_POD = `
  <path d="M-30 3Q-24-10-12-8-8-6-5-8 1-11 7-8 10-6 13-8 22-11 30-5 26 9 15 8 11 6 8 8 1 11-5 8-8 6-11 8-20 12-30 3z" fill="shade(tint)"/>
  ${drawShape(drawSphere(6), [-16, 1], [1, 0], [18, -1])}`;

export const BEAN = `
  <path d="M-14 3C-17-13 17-13 14 3 12 11 5 5 0 5S-12 11-14 3z" fill="shade(tint)" stroke="#A3948F" stroke-width=".6"/>
  <path d="M-2 3h4" stroke="#EBDCC8" stroke-width="2"/>
  ${drawHighlight(5, -4, 5)}`;

export const CHICKPEA = `
  <path d="M-4-9 0-13 4-9C16-4 11 10 0 10S-16-4-4-9z" fill="shade(tint)"/>
  <path d="M0-9Q-4-2-2 5" stroke="dark(tint)" stroke-width="1.1"/>`;

const TEMPEH_SLICE = extrudeShape(
  `
  <rect x="-25" y="-10" width="50" height="20" rx="4" fill="shade(#F8EDD6)" stroke="tint"/>
  ${drawShape('<path d="M-21 1l2-2M-12-1l2 2M-3 0h3M7 1l2-2M16-1l2 2" stroke="tint" stroke-width="4.6"/>', [0, -6], [3, 0], [0, 6])}`,
  6,
);

export const LEGUME_DRAWINGS = {
  edamame: () => drawShape(SOYBEAN_POD, [-3, -9, -28, 0.95], [2, 11, -20, 0.95]),
  beans: () => drawShape(BEAN, [-12, -15, -25], [17, -6, 60], [-16, 12, 35], [11, 20, -15]),
  chickpeas: () =>
    drawShape(
      CHICKPEA,
      [-10, -16, -30],
      [13, -14, 40],
      [-18, 6, -80],
      [18, 9, 100],
      [0, 1, 10],
      [-3, 20, -120],
    ),
  tempeh: () => drawShape(TEMPEH_SLICE, [-2, -14, -12], [2, 9, -12]),
  tofu: () => `
    <ellipse cy="17" rx="31" ry="13" fill="shade(#52B8A5)"/>
    ${drawShape(drawCube(), [0, 0, 0, 1.85])}
    <path d="M-11-16 10-6V17M11-16-10-6V17" stroke="#CDB999" stroke-width=".9"/>
    ${drawShape(HERB_GARNISH, [0, -12, 0, 1.1])}`,
};
