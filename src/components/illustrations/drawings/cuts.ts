import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawHighlight, drawSphere, FUSILLI, PATTY, WEDGE } from './sharedShapes';
import { TABLE_SHADOW, TOP_VIEW_PLATE } from './tableware';

function drawOnPlate(markup: string): string {
  return TOP_VIEW_PLATE + extrudeShape(markup, 1.8, '#A9C2CC');
}

const SPOON = `
  ${drawTube('M0 8v30', 6, '#5CBFD6')}
  <ellipse rx="7.5" ry="10" fill="shade(#5CBFD6)"/>
  <ellipse cy="-.5" rx="5.4" ry="7.4" fill="shade(tint)"/>`;

const FORK = `
  ${drawTube('M0 6v30', 6, '#5CBFD6')}
  <path d="M-6-10V0M0-10V0M6-10V0" stroke="#5CBFD6" stroke-width="3.4"/>
  <path d="M-7.7-1H7.7C8 12-8 12-7.7-1z" fill="#5CBFD6"/>`;

/** The soft food that carries a sprinkle or a drizzle. */
const BASE_FOOD = `
  <path d="M-29 0C-30-17-16-28 0-28S30-17 29 0 17 29 0 28-28 17-29 0z" fill="shade(#F2D9AE)"/>
  <path d="M-22 4C-25-18 8-29 20-10M21 6C17 21-4 25-14 16" stroke="#FCEDCF" stroke-width="2.5"/>`;

const SPEAR = `
  <path d="M-6-29 3-27Q11 0 4 27L-5 29Q-3 0-6-29z" fill="tint" stroke="dark(tint)" stroke-width="1.2"/>
  <path d="M3-26.5Q11 0 4 26.5" stroke="dark(tint)" stroke-width="2.4"/>
  <path d="M-5.4-28.3-1-27.3Q3.5 0 0 27.3L-4.4 28.3Q-2.4 0-5.4-28.3z" fill="light(tint)"/>`;

const STRIP = extrudeShape(
  `
  <rect x="-26" y="-6.5" width="52" height="11" rx="3" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-18 1l3-4M-9 1l3-4M0 1l3-4M9 1l3-4M17 1l3-4" stroke="light(tint)" stroke-width="1.5"/>`,
  3,
);

const FLORET = `
  <path d="M-4 22Q-3 8-11-2H11Q3 8 4 22 0 25-4 22z" fill="light(tint)" stroke="dark(tint)" stroke-width=".8"/>
  <path d="M-1 10-4 1M1 10 4 1" stroke="dark(tint)"/>
  ${drawShape(drawSphere(8), [-5, -14], [6, -14], [-11, -5, 0, 0.9], [11, -5, 0, 0.9], [0, -6])}
  ${drawShape(`<path d="${scatterSegments(20, 15, 9)}" stroke="dark(tint)" stroke-width="1.2"/>`, [0, -9])}`;

const SHRED = `
  <path d="M-16 1Q-6-5 6-3L15-5 10-1 17 0 9 2 13 5Q0 1-9 4L-7 2z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".8"/>
  <path d="M-9 0Q0-3 8-.5" stroke="light(tint)" stroke-width="1.1"/>`;

const FLATTENED_PIECE = extrudeShape(
  `
  <path d="M-12-1C-13-9-4-11 1-10L3-6 5-9C14-7 14 3 9 7L6 5 6 8C-2 11-10 8-12 3L-8 1z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <ellipse cy="-1" rx="6.5" ry="4.5" fill="dark(tint)" opacity=".55"/>
  <ellipse rx="6" ry="3.8" fill="light(tint)"/>`,
  1.6,
);

const LENGTHWISE_QUARTER = `
  <path d="M-4-16C12-13 12 13-4 16-8 8-8-8-4-16z" fill="tint" stroke="dark(tint)" stroke-width="1.8"/>
  <path d="M-3-14C9-10 9 10-3 14z" fill="light(tint)"/>
  <ellipse rx="5" ry="12" fill="glow(#FFFFFF)"/>`;

const TOAST_STRIP = `
  <rect x="-8" y="-26" width="16" height="53" rx="4" fill="#C4823F"/>
  <rect x="-7" y="-24" width="14" height="48" rx="3" fill="#F8E2B4"/>
  <path d="M-5-19Q0-23 5-20 6 0 5 18 0 23-5 20-6 0-5-19z" fill="tint" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-2-16q1 10 0 20M2-6q1 11 0 21" stroke="light(tint)" stroke-width="1.5"/>`;

const THIN_SLICE = `
  <path d="M-4-21C20-20 20 20-4 21-7 8-7-8-4-21z" fill="tint" stroke="dark(tint)" stroke-width="1.2"/>
  <path d="M-3-17C15-15 15 15-3 17-5 6-5-6-3-17z" fill="light(tint)" opacity=".75"/>`;

const FLAKE = extrudeShape(
  `
  <path d="M-11 4C-9-8 6-10 12 1L7 5Q0 1-6 7z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-7 2Q0-6 8 0" stroke="light(tint)" stroke-width="1.5"/>`,
  1.5,
);

const OPEN_CUP = `
  ${TABLE_SHADOW}
  ${drawTube('M-22-14C-43-18-41 14-19 14M22-14C43-18 41 14 19 14', 6, '#FF8A65')}
  <path d="M-26-25-20 25C-18 35 18 35 20 25L26-25z" fill="cylinder(#BFE6F5)"/>
  <ellipse cy="-25" rx="26" ry="8" fill="#A9D8EC" stroke="#E6F7FD" stroke-width="1.8"/>
  <path d="M-21.5-10-17.5 23C-15 31 15 31 17.5 23L21.5-10z" fill="cylinder(tint)"/>
  <ellipse cy="-10" rx="21.5" ry="5.5" fill="light(tint)"/>
  <path d="M16-1 13.5 20" stroke="#FFFFFF" stroke-width="3" opacity=".5"/>`;

export const CUT_MARKUP = {
  puree: drawOnPlate(`
    <path d="M-31-2C-31-18-19-28-4-28S23-17 23-2 11 26-4 25-31 14-31-2z" fill="shade(tint)"/>
    ${extrudeShape('<path d="M-23 0C-25-25 14-27 15-4 15 16-14 18-14-1-13-14 5-14 5-3 4 3-3 4-4-1" stroke="light(tint)" stroke-width="3" opacity=".7"/>', 1.2)}
    ${drawHighlight(6, -16, 9)}
    ${drawShape(SPOON, [21, 6, -24])}`),
  mash: drawOnPlate(`
    <path d="M-29-6C-32-16-22-23-16-22-12-31 1-30 5-25 16-27 23-17 20-10 28-3 24 9 18 12 17 23 5 26-1 22-9 28-21 23-22 15-32 13-34 0-29-6z" fill="shade(tint)"/>
    ${extrudeShape('<path d="M-17-10q0 10 5 20M-10-14q0 12 5 24M-3-16q0 12 5 24M4-16q0 10 5 20" stroke="dark(tint)" stroke-width="2.6"/>', 1.6, 'light(tint)')}
    ${drawTube('M-24 3h.5M-13 17h1M7 16h.5M16-3v.5M-6-23h1M-23-13h.2M12-18h.2', 5.4)}
    ${drawShape(FORK, [24, 10, -22])}`),
  spear: drawOnPlate(drawShape(SPEAR, [-18, -3, 14, 0.92], [0, -1, 14, 1.1], [17, 3, 14, 0.92])),
  strip: drawOnPlate(
    drawShape(STRIP, [-7, -16, -24, 0.94], [0, -1, -24, 1.05], [7, 15, -24, 0.94]),
  ),
  floret: drawOnPlate(drawShape(FLORET, [-13, -4, -18, 1.05], [15, 7, 24, 0.92])),
  grated: drawOnPlate(`
    ${drawTube(scatterSegments(30, 27, 26, 11), 2.3)}
    ${drawShape(drawTube(scatterSegments(17, 20, 20, 12), 2.3), [0, -1, 70], [0, -2, 200, 0.85])}`),
  shredded: drawOnPlate(
    drawShape(
      SHRED,
      [-4, -21, -12],
      [14, -13, 35],
      [-17, -8, -40],
      [-13, 17, 30],
      [12, 19, -25],
      [19, 3, 70],
      [-14, 4, 10],
      [1, -8, 165],
      [2, 8, -20],
    ),
  ),
  flattened: drawOnPlate(
    drawShape(FLATTENED_PIECE, [-12, -17, -10], [15, -11, 15], [-17, 9, 20], [11, 16, -20]),
  ),
  quartered: drawOnPlate(
    drawShape(LENGTHWISE_QUARTER, [-13, -14, -45], [13, -14, 45], [13, 12, 135], [-13, 12, 225]),
  ),
  diced: drawOnPlate(
    drawShape(
      drawShape(drawCube(), [0, 0, 0, 0.6]),
      [-9, -21, -10],
      [11, -20, 12],
      [-22, -3, 8],
      [0, -1],
      [22, -1, -14],
      [-11, 18, -12],
      [11, 19, 10],
    ),
  ),
  thin_spread: drawOnPlate(
    drawShape(TOAST_STRIP, [-18, -5, 16, 0.94], [0, -1, 16, 1.05], [18, 4, 16, 0.94]),
  ),
  wedge: drawOnPlate(drawShape(WEDGE, [-4, -14, -18, 1.04], [4, 13, -18, 1.1])),
  thin_slice: drawOnPlate(drawShape(THIN_SLICE, [17, 3, 24], [6, -1, 12], [-6, -2], [-18, 0, -12])),
  minced: drawOnPlate(
    drawShape(
      extrudeShape(
        `<path d="${scatterSegments(38, 26, 25, 0.6)}" stroke="tint" stroke-width="3.6" stroke-linecap="square"/>`,
        1.2,
      ),
      [0, -1],
    ) +
      drawShape(
        extrudeShape(
          `<path d="${scatterSegments(20, 17, 16, 0.6)}" stroke="light(tint)" stroke-width="3.2" stroke-linecap="square"/>`,
          1.2,
        ),
        [1, -3, 25],
      ),
  ),
  flaked: drawOnPlate(
    drawShape(
      FLAKE,
      [-8, -21, -15],
      [15, -15, 35],
      [-21, -4, -45],
      [1, -4, 5, 1.15],
      [21, 7, 50],
      [-13, 15, 15],
      [6, 19, -20],
    ),
  ),
  patty: drawOnPlate(drawShape(PATTY, [-8, -14, -12, 1.15], [8, 12, -6, 1.2])),
  soft_grains: drawOnPlate(`
    <circle r="23" fill="dark(tint)"/><circle r="22" fill="shade(tint)"/>
    ${drawTube(scatterSegments(70, 28, 27, 2.4), 4)}
    ${drawShape(drawTube(scatterSegments(28, 19, 19, 2.4), 4), [0, -1, 40])}`),
  pasta: drawOnPlate(
    drawShape(FUSILLI, [-6, -21, -12], [22, -5, 70], [-22, 2, -70], [0, -2, 25], [4, 20, -12]),
  ),
  sprinkle: `
    ${drawOnPlate(BASE_FOOD)}
    <circle r="20" fill="glow(tint)"/>
    ${extrudeShape(`<path d="${scatterSegments(56, 20, 19, 1)}" stroke="tint" stroke-width="1.7"/>`, 0.7)}`,
  drizzle: `
    ${drawOnPlate(BASE_FOOD)}
    ${drawTube('M-19-6C-10-17 0-23 1-19S-22 6-17 9 8-18 13-14-11 14-6 17 14-6 19-3 12 11 9 16M17 15h.1', 3.2)}`,
  cup: TOP_VIEW_PLATE + drawShape(OPEN_CUP, [0, -1, 0, 0.86]),
};
