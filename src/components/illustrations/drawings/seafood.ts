import {
  drawShape,
  extrudeShape,
  radiateSegments,
  scatterSegments,
} from '@shared/drawing/primitives';
import { drawHighlight, HERB_GARNISH } from './sharedShapes';

export const EYE = '<circle r="2.4" fill="#FFFFFF"/><circle r="1.4" fill="#37404F"/>';

/** A fish 64 long that faces left, with `markings` on its flank. */
export function drawFish(markings = ''): string {
  return `
    <path d="M18 0 31-10Q27 0 31 10zM-8-10 2-17 8-8zM2 9 9 14 11 6z" fill="dark(tint)" stroke="dark(tint)" stroke-width="2"/>
    <path d="M-32 0C-22-16 8-15 23 0 8 15-22 16-32 0z" fill="shade(tint)"/>
    <path d="M-30 2Q0 7 21 2C6 15-21 15-30 2z" fill="#E8EFF2" opacity=".85"/>
    ${markings}
    <path d="M-18-6q4 6 0 13" stroke="dark(tint)" stroke-width="1.3"/>
    ${drawShape(EYE, [-24, -1.5])}`;
}

export const LEMON_SLICE = `
  <circle r="9" fill="#FFE566" stroke="#F7C325" stroke-width="2"/>
  <path d="${radiateSegments(6, 0, 7.5)}" stroke="#FFFBE0"/>`;

const FISH_STICK = extrudeShape(
  `
  <rect x="-24" y="-6" width="48" height="11" rx="3.5" fill="shade(tint)"/>
  <path d="${scatterSegments(16, 22, 4)}" stroke="dark(tint)" stroke-width="1.3"/>`,
  3.5,
);

const SALMON_SLICE = `
  <path d="M-27 3C-24-12-10-5 0-9S22-11 28-3C24 10 12 5 2 9S-20 11-27 3z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-19-4q6 5 2 12M-9-5q6 6 2 14M2-8q6 6 2 14M13-9q6 6 2 14" stroke="#FFC7A8" stroke-width="1.4"/>`;

const MUSSEL_SHELL =
  '<path d="M0 27C-20 10-17-26 0-27 17-26 12 6 0 27z" fill="shade(tint)" stroke="light(tint)"/>';

export const SEAFOOD_DRAWINGS = {
  fish: () => `<g transform="rotate(-15) scale(.9 1.3)">${drawFish()}</g>`,
  trout: () =>
    drawShape(
      drawFish(`
    <path d="M-15 1Q2 3 18 0" stroke="#F28C96" stroke-width="4.5"/>
    <path d="M-11-7h.1M-6-4h.1M-2-8h.1M3-4h.1M7-6h.1M12-3h.1" stroke="#47543F" stroke-width="1.7"/>`),
      [-2.5, 3, -30, 1.02],
    ),
  mackerel: () =>
    drawShape(
      drawFish(
        '<path d="M-12-10l2 4-2 4M-6-10l2 4-2 5M0-10l2 4-2 5M6-8l2 3-2 4M12-6l1 2-1 3" stroke="#24506E" stroke-width="1.9"/>',
      ),
      [-2.5, 3, -30, 1.02],
    ),
  sardines: () =>
    drawShape(
      `<g transform="scale(.9 .66)">${drawFish('<path d="M-10-2H10" stroke="#4A6785" stroke-width="2" stroke-dasharray=".1 5"/>')}</g>`,
      [-1, -16, -8],
      [1, 1, -8],
      [-1, 18, -8],
    ),
  swordfish: () => `
    <g transform="rotate(32) translate(6.5 0) scale(.8)">
      <path d="M-27-4-54 0-27 2zM-14-9Q-10-28 4-28-2-18 2-9zM-12 8-2 21-3 8z" fill="shade(tint)" stroke="tint" stroke-width="1.5"/>
      ${drawFish()}
    </g>`,
  flatfish: () => `
    <g transform="rotate(-25)">
      <path d="M18 0 29-9Q34 0 29 9z" fill="dark(tint)"/>
      <ellipse cx="-2" rx="25" ry="21" fill="light(tint)"/>
      <path d="${radiateSegments(28, 16, 23)}" transform="translate(-2 0) scale(1.050 .88)" stroke="dark(tint)" stroke-width=".8"/>
      <path d="M-31 0C-30-20 10-20 24 0 10 20-30 20-31 0z" fill="shade(tint)"/>
      <path d="${scatterSegments(12, 13, 10)}" stroke="dark(tint)" stroke-width="2.6"/>
      ${drawShape(EYE, [-24, -2], [-20, -7])}
    </g>`,
  salmon_fillet: () => `
    <g transform="rotate(-22) translate(0 -4)">
      ${extrudeShape(extrudeShape('<path d="M-28 0C-22-16 10-16 26-11Q30-9 29-3L28 7Q27 10 22 10H-24Q-30 9-28 0z" fill="shade(tint)"/>', 7), 2.5, '#8E9BAD')}
      <path d="M-18-7q8 7 0 16v6M-8-11q10 9 1 20v6M3-12q10 10 1 21v6M14-12q10 10 1 21v6" stroke="#FFDCC8" stroke-width="1.7"/>
    </g>`,
  smoked_salmon: () =>
    drawShape(SALMON_SLICE, [-2, -15, -14], [0, -2, -12], [0, 11, -10]) +
    drawShape(LEMON_SLICE, [19, 20]),
  fish_fillet: () => `
    ${extrudeShape('<path d="M-29 12C-28-12 0-26 28-23Q31-21 28-16C18 6-2 22-24 19Q-29 18-29 12z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>', 4.5, '#9AA8B8')}
    <path d="M-24 13Q2 0 24-19M-19-1l4 9 0 8M-10-9l5 11 1 10M0-14l5 10 1 10M10-18l4 7 1 8" stroke="#DDB3A0" stroke-width="1.4"/>
    ${drawShape(HERB_GARNISH, [8, 27, -40])}${drawShape(LEMON_SLICE, [18, 17, 0, 1.1])}`,
  fish_sticks: () =>
    drawShape(FISH_STICK, [-4, -16, -18], [-1, -1, -18], [2, 14, -18]) +
    drawShape(LEMON_SLICE, [20, 20]),
  canned_fish: () => `
    <path d="M-28-10V14C-28 29 28 29 28 14V-10z" fill="cylinder(#C3C8D6)"/>
    <path d="M-28-7V11C-28 26 28 26 28 11V-7z" fill="cylinder(tint)"/>
    <ellipse cy="-12" rx="27.5" ry="11" fill="shade(#CDD2DE)" stroke="#E9ECF3" stroke-width="2.4"/>
    <ellipse cx="8" cy="-13" rx="7" ry="3.4" stroke="#8E96AB" stroke-width="2.2"/>
    <path d="M-15 11C-8 3 2 4 8 10L15 5V17L8 12C2 18-8 19-15 11z" fill="#FFFFFF"/>
    <circle cx="-9" cy="10" r="1.2" fill="dark(tint)"/>`,
  mussels: () => `
    ${drawShape(MUSSEL_SHELL + drawHighlight(2, -12, 8), [-11, 0, -22])}
    ${drawShape(
      `${MUSSEL_SHELL}
      <path d="M0 21C-15 6-13-22 0-23 13-22 9 4 0 21z" fill="#D5DCEE"/>
      <ellipse cx="-.5" cy="-5" rx="7.5" ry="14" fill="shade(#FB9F45)"/>
      <path d="M0-15q-3 10 0 20" stroke="#C9632A" stroke-width="1.2"/>`,
      [11, 2, 28],
    )}`,
  scallop: () => `
    <path d="M-13 14H13V25Q13 27 10 27H-10Q-13 27-13 25z" fill="dark(tint)"/>
    <path d="M0 25-27 3Q-33-5-26-10-26-20-16-20-11-28-5-25 0-29 5-25 11-28 16-20 26-20 26-10 33-5 27 3z" fill="shade(tint)"/>
    <path d="M-3 20-25-9M-2 18-15-19M-1 17-5-24M1 17 5-24M2 18 15-19M3 20 25-9" stroke="dark(tint)" stroke-width="1.4"/>
    ${drawHighlight(0, 10, 14)}`,
};
