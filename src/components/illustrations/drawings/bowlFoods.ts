import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSeed, drawSphere } from './sharedShapes';
import { PUREE_BOWL } from './tableware';

/** A small bowl heaped with the tint. `topping` is centered on the heap. */
export function drawHeapedBowl(bowlColor: string, topping: string): string {
  return `
    <ellipse cy="1" rx="30" ry="9" fill="dark(${bowlColor})"/>
    <path d="M-27 2C-22-28 22-28 27 2 20 14-20 14-27 2z" fill="shade(tint)"/>
    ${drawShape(topping, [0, -4])}
    <rect x="-12" y="22" width="24" height="6" rx="3" fill="dark(${bowlColor})"/>
    <path d="M-30 1C-26 12 26 12 30 1 29 34-29 34-30 1z" fill="shade(${bowlColor})"/>
    <path d="M-29.3 1C-26 12 26 12 29.3 1" stroke="light(${bowlColor})" stroke-width="1.8"/>`;
}

export const SWIRL = extrudeShape(
  '<path d="M-19 1C-10 11 20 8 17-4 14-13-12-13-11-4-9 2 8 1 6-5" stroke="light(tint)" stroke-width="2.6"/>',
  1.4,
);

const OAT_FLAKE = `
  <ellipse rx="6.5" ry="4.5" fill="light(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-4.5 0h9" stroke="#BF9458"/>`;

const APPLE = `
  <path d="M0-8C16-17 16 15 0 11-16 15-16-17 0-8z" fill="shade(#E5384F)"/>
  ${drawShape(drawLeaf(), [0, -8, 40, 0.45])}`;

export const BOWL_FOOD_DRAWINGS = {
  puree_bowl: () => drawShape(PUREE_BOWL, [0, 1, 0, 0.66]),
  grain_bowl: () => drawHeapedBowl('#5CB4D6', drawTube(scatterSegments(52, 23, 15, 2.4), 3.6)),
  fine_grain_bowl: () => drawHeapedBowl('#9B84D6', drawTube(scatterSegments(90, 24, 15), 1.9)),
  seed_bowl: () => drawHeapedBowl('#52B8A5', drawTube(scatterSegments(56, 23, 15), 4.6)),
  curd_bowl: () => drawHeapedBowl('#5CB4D6', drawTube(scatterSegments(26, 21, 13, 1), 7.5)),
  cream_bowl: () =>
    drawHeapedBowl(
      '#6FA3E8',
      `<path d="M-11-10C-8-17 1-17 3-23 9-19 12-14 11-9z" fill="shade(tint)"/>${SWIRL}`,
    ),
  oats: () =>
    drawHeapedBowl(
      '#FF8A65',
      drawShape(
        OAT_FLAKE,
        [0, -14, 10],
        [-11, -10, -35],
        [11, -10, 40],
        [-19, -1, -50],
        [19, -1, 55],
        [0, -6, -15],
        [-9, 1, 25],
        [9, 1, -25],
        [-13, 9],
        [0, 8, 20],
        [14, 9, -10],
      ),
    ),
  hummus: () =>
    drawHeapedBowl(
      '#D9693F',
      `
    ${SWIRL}
    <ellipse cy="-5" rx="10" ry="4.5" fill="#D9B52E"/>
    ${drawShape(drawLeaf('#4DA845'), [4, -9, 50, 0.75])}
    ${drawShape(drawSphere(4.6, '#E0A955'), [-1, -13], [-6, -7], [3, -6])}`,
    ),
  pesto: () =>
    drawHeapedBowl(
      '#EDE3D6',
      drawTube(scatterSegments(40, 22, 13, 1), 2.4) +
        drawShape(drawLeaf('#2F9447'), [0, -8, -50, 0.95], [0, -8, 35, 1.05]),
    ),
  applesauce: () =>
    drawShape(drawHeapedBowl('#8FCB5A', SWIRL), [-3, -4, 0, 0.92]) +
    drawShape(APPLE, [17, 16, 8, 1.15]),
  sesame: () => `
    ${drawShape(drawHeapedBowl('#A8693F', extrudeShape(`<path d="${scatterSegments(44, 22, 14, 1.8)}" stroke="#FFF4DA" stroke-width="2.2"/>`, 0.8)), [0, -7, 0, 0.95])}
    ${drawShape(drawSeed(), [-20, 22, -60, 0.5], [21, 21, 50, 0.5], [8, 24, -20, 0.5])}`,
};
