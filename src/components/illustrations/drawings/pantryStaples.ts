import { drawJar } from './jars';
import { CORN_EMBLEM, drawSpecks } from './preparedShapes';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

/** A leafy stem under `seedHead`, which is centered at y = -10. */
function drawCropStalk(seedHead: string): string {
  return `
    ${drawTube('M0 0V29', 2.8, '#8DB548')}
    ${drawShape(drawLeaf(), [0, 27, 48, 0.85])}
    ${drawShape(seedHead, [0, -10])}`;
}

const AMARANTH_PLUME = drawTube('M0-14V14', 6) + drawTube(scatterSegments(44, 5, 18), 3.2);

export const PANTRY_STAPLE_DRAWINGS = {
  pasta_sauce: () =>
    drawJar(
      '#3F9447',
      `${drawSphere(10, '#E5483F')}<path d="M-5-9 0-7 5-9M0-11v4l-3 3M0-7l4 3" stroke="#3F9447" stroke-width="2"/>`,
    ),
  jam: () => `
    ${drawJar(
      '#F4EDE4',
      `<path d="M0 11C-14 2-11-9 0-7 11-9 14 2 0 11z" fill="shade(#E5384F)"/>${drawSpecks(9, [6, 6], 1, '#FFF0B8')}
      <path d="M-6-8 0-6 6-8M0-6v-5" stroke="#55AE45" stroke-width="2.6"/>`,
    )}
    <path d="M-18-26h37M-13-21h32" stroke="#E5485A" stroke-width="5" stroke-dasharray="5 5" stroke-linecap="butt"/>`,
  hazelnut_spread: () =>
    drawJar(
      '#E3B35A',
      `<path d="M0-11C14-6 12 10 0 10S-14-6 0-11z" fill="shade(#B06A35)"/>
    <path d="M-9 4Q0 0 9 4C6 13-6 13-9 4z" fill="shade(#E3C08A)"/>`,
    ),
  cornstarch: () => `
    <rect x="-25" y="-29" width="37" height="56" rx="3" fill="cylinder(#F7CE45)"/>
    <path d="M-25-21H12" stroke="#4F8FD9" stroke-width="5" stroke-linecap="butt"/>
    <circle cx="-6.5" cy="1" r="15" fill="#FFF9EA"/>${drawShape(CORN_EMBLEM, [-6.5, 1])}
    <path d="M-3 28C6 22 10 10 15 10S24 22 31 28Q14 33-3 28z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>`,
  masa_harina: () => `
    <path d="M-17-17C-9-34 9-34 17-17z" fill="shade(tint)"/>
    <path d="M-20-18H20L23 27Q0 32-23 27z" fill="cylinder(#F1E4C8)"/>
    <path d="M-19-16H19" stroke="#3FA55C" stroke-width="5"/><path d="M-21 25Q0 29 21 25" stroke="#E8584F" stroke-width="5"/>
    ${drawShape(CORN_EMBLEM, [0, 5, 14, 1.25])}`,
  sorghum: () =>
    drawShape(
      drawCropStalk(drawTube(scatterSegments(54, 10, 18), 4.6)),
      [-10, 1, -16, 0.92],
      [9, 0, 14],
    ),
  pearl_millet: () =>
    drawShape(
      drawCropStalk(drawTube('M0-14V16', 10) + drawTube(scatterSegments(60, 4.6, 19), 2.4)),
      [-9, 1, -16, 0.95],
      [8, 0, 14],
    ),
  amaranth: () =>
    drawCropStalk(drawShape(AMARANTH_PLUME, [-12, 8, -42, 0.85], [12, 8, 42, 0.85], [0, 0])) +
    drawShape(drawLeaf(), [0, 27, -52, 0.95]),
};
