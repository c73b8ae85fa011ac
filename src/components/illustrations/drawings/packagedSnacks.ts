import { drawHeapedBowl } from './bowlFoods';
import { drawSlab, drawSoupBowl, drawSpecks } from './preparedShapes';
import {
  drawShape,
  drawTube,
  extrudeShape,
  radiateSegments,
  scatterSegments,
} from '@shared/drawing/primitives';

const SQUARE_CRACKER = `
  ${drawSlab('M-15-15h30v30h-30z', 2, '#F3D9A0')}
  <path d="M-8-8h17M-8 0h17M-8 8h17" stroke="#B9813F" stroke-width="2" stroke-dasharray=".1 7.9"/>`;

const ROUND_CRACKER = `
  ${extrudeShape(`<path d="${radiateSegments(16, 12, 16)}" stroke="tint" stroke-width="6"/>`, 2)}
  <circle r="16" fill="shade(tint)"/>
  <path d="M0 0h.1${radiateSegments(6, 9, 9.1)}" stroke="#A86A2C" stroke-width="2.2"/>`;

const GRAHAM_CRACKER = `
  ${drawSlab('M-24-13h48v26h-48z', 3)}
  <path d="M0-13v26M-24 0h48" stroke="dark(tint)" stroke-width="1.2"/>
  <path d="M-18-6.5h13M6-6.5h13M-18 6.5h13M6 6.5h13" stroke="#8F5A28" stroke-width="1.7" stroke-dasharray=".1 5.9"/>`;

const RICE_CAKE = `
  ${drawSlab('M-26 0a26 15 0 1 0 52 0 26 15 0 1 0-52 0', 7)}
  ${drawTube(scatterSegments(56, 24, 13, 2), 4)}
  ${drawSpecks(13, [22, 12], 1.5, '#B98545')}`;

const CHIP = `
  <path d="M-14 2C-14-10-2-7 4-10 16-12 17 2 9 6 2 7-12 15-14 2z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".8"/>
  <path d="M-9-2l3 9M-3-4l3 9M3-6l3 9M9-7l2 6" stroke="dark(tint)" opacity=".6"/>`;

const WAFER = `
  ${drawSlab('M-18-8Q0-11 18-8C30-6 30 6 18 8Q0 11-18 8C-30 6-30-6-18-8z', 3)}
  ${drawSpecks(22, [23, 6], 1.2, '#D9A566')}`;

function drawYogurtDrop(color: string): string {
  return `<path d="M-12 4C-12-4-3-5 1-11 4-5 12-4 12 4 12 12-12 12-12 4z" fill="shade(${color})" stroke="dark(${color})" stroke-width=".6"/>`;
}

const CEREAL_RING = drawTube('M-4.6 0a4.6 3.8 0 1 0 9.2 0 4.6 3.8 0 1 0-9.2 0', 4.2);

const CORN_FLAKE = `
  <path d="M-8-1-4-6 1-4 6-6 8 0 5 5 0 4-5 6z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".9"/>
  ${drawSpecks(4, [5, 3], 1.3, 'light(tint)')}`;

/** A bowl of milk with nine copies of `piece`. */
function drawCerealBowl(bowlColor: string, piece: string): string {
  return drawSoupBowl(
    bowlColor,
    `<ellipse cy=".6" rx="27" ry="13.3" fill="#FFFBF2"/>
    ${drawShape(piece, [-7, -10, 20], [8, -10, -25], [-19, -3, -30], [19, -3, 35], [-6, -2], [7, -1, 15], [-13, 6, 10], [14, 6, -20], [0, 8])}`,
  );
}

const WHEAT_BISCUIT = `
  ${drawSlab('M-15-11h30c15 0 15 22 0 22h-30c-15 0-15-22 0-22z', 7)}
  <path d="${scatterSegments(44, 24, 10, 3)}" stroke="light(tint)" stroke-width="1.4"/>
  ${drawSpecks(27, [23, 10], 1.3, '#8F5A28')}`;

export const PACKAGED_SNACK_DRAWINGS = {
  crackers: () => drawShape(SQUARE_CRACKER, [-10, -10, -14]) + drawShape(ROUND_CRACKER, [11, 9]),
  graham_crackers: () => drawShape(GRAHAM_CRACKER, [-2, -9, -16], [2, 10, 8]),
  rice_cakes: () => drawShape(RICE_CAKE, [-2, 7], [2, -9, -6]),
  potato_chips: () => `
    <path d="M-26-27H12Q8 0 12 26H-26Q-22 0-26-27z" fill="cylinder(#E8584F)"/>
    <path d="M-26-27H12M-26 26H12" stroke="#C23B36" stroke-width="4"/>
    <circle cx="-7" cy="-5" r="12.5" fill="#FFF6E3"/>
    ${drawShape(CHIP, [-7, -5, -10, 0.68], [17, 9, -50], [10, 21, 10, 1.05])}`,
  teething_wafers: () => drawShape(WAFER, [-4, -10, -30], [4, 10, -20]),
  yogurt_melts: () =>
    drawShape(drawYogurtDrop('#FBF0DC'), [11, -16, 10], [-18, 9, -12]) +
    drawShape(drawYogurtDrop('tint'), [-12, -14, -8], [18, 7, 12], [0, 18]),
  oat_rings: () => drawCerealBowl('#5CB4D6', CEREAL_RING),
  corn_flakes: () => drawCerealBowl('#52B8A5', CORN_FLAKE),
  wheat_biscuits: () => drawShape(WHEAT_BISCUIT, [-2, -13, -14], [2, 9, -8]),
  granola: () =>
    drawHeapedBowl(
      '#6FA3E8',
      drawTube(scatterSegments(24, 21, 13, 2), 7) +
        drawTube(scatterSegments(17, 21, 14, 3), 3, '#EED7A4') +
        drawTube('M-12-6h1M4-12l1 1M13 1l1-1M-3 4h1', 4.6, '#8E3444'),
    ),
  muffin: () => `
    <path d="M-21 0-16 26Q0 32 16 26L21 0z" fill="cylinder(#F1E2C8)"/>
    <path d="M-13 5l3 22M-4 6l1 22M4 6 3 28M13 5l-3 22" stroke="#CDB48E" stroke-width="1.2"/>
    <path d="M-27-3C-29-14-19-18-15-22-7-30 9-30 16-21 24-18 29-11 27-3 24 9-24 9-27-3z" fill="shade(tint)"/>
    ${drawShape(drawTube(scatterSegments(7, 21, 12), 5.6, '#5B55A5'), [0, -11])}`,
  halva: () => `
    <path d="M-27-7-6 4V25L-27 13z" fill="dark(tint)" stroke="dark(tint)" stroke-width="2"/>
    <path d="M-6 4 27-9V11L-6 25z" fill="tint" stroke="tint" stroke-width="2"/>
    <path d="M-27-7 5-20 27-9-6 4z" fill="light(tint)" stroke="light(tint)" stroke-width="2"/>
    <path d="M-26 1q10 9 20 10C5 11 12-1 27-1M-26 8q12 4 20 11C6 11 16 13 27 5" stroke="#A97C48" stroke-width="1.4" opacity=".6"/>
    ${drawShape(drawTube(scatterSegments(6, 17, 7, 2.5), 4, '#93B64E'), [0, -8])}`,
};
