import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf, drawSphere } from './sharedShapes';

const LEAF = drawLeaf();

/** A whole fruit behind a cut half of radius 17, whose face is `cutFace`. */
export function drawWholeAndHalf(skinColor: string, cutFace: string): string {
  return `
    ${drawShape(drawSphere(20, skinColor), [-9, -4])}
    ${drawShape(LEAF, [-8, -23, 72, 0.9])}
    <g transform="translate(12 12)"><circle r="18" fill="dark(${skinColor})"/><circle r="17.2" fill="${skinColor}"/>${cutFace}</g>`;
}

function drawCitrusFace(pulpPaint: string): string {
  return `
    <circle r="14.5" fill="${pulpPaint}" stroke="#FFF6DC" stroke-width="2"/>
    <path d="${radiateSegments(8, 0, 14)}" stroke="#FFF6DC" stroke-width="1.4"/>`;
}

const DRUPELET = drawSphere(7);
const DRUPELET_CLUSTER = `
  <ellipse cy="3" rx="16" ry="19" fill="dark(tint)"/>
  ${drawShape(DRUPELET, [0, 23], [-9, 18], [9, 18], [-15, 8], [15, 8], [-17, -3], [17, -3], [-11, -12], [11, -12], [0, -13], [0, 14], [-6, 6], [6, 6], [-6, -4], [6, -4])}`;

const WRINKLED_FRUIT = `
  <path d="M-13-8C-12-21 6-24 12-13 17-6 14 0 15 7 13 22-6 24-12 14-17 8-13 0-13-8z" fill="shade(tint)" stroke="light(tint)" stroke-width=".6"/>
  <path d="M-7-12q-3 7 0 12t0 12M1-16q3 8 0 15t2 16M8-9q3 7 0 16" stroke="dark(tint)" stroke-width="2"/>
  <path d="M-4-12q-3 7 0 12M4-14q3 7 0 14M11-6q1 4 0 8" stroke="#FFFFFF" stroke-width="1.3" opacity=".35"/>`;

const DATE = `
  <rect x="-11" y="-25" width="22" height="50" rx="11" fill="shade(tint)"/>
  <path d="M-5-16q-2 8 0 15t0 17M2-8q2 10 0 26" stroke="dark(tint)" stroke-width="1.6"/>
  <path d="M4-18q3 6 2 16" stroke="#FFFFFF" stroke-width="2" opacity=".4"/>
  <ellipse cy="-24.5" rx="3.5" ry="2" fill="#EBC27C"/>`;

const PLANTAIN = `
  ${drawTube('M18-20 19-27', 5, '#7E8F35')}
  <path d="M15-21Q19-24 23-20C29 6 6 24-24 17Q-29 13-24 10C-2 7 12-3 15-21z" fill="shade(tint)"/>
  <path d="M19-19C20 2 2 15-23 14" stroke="dark(tint)" stroke-width="1.2"/>
  <path d="M-25 13v1M8 11l3-2M17-27h4" stroke="#5E4A2E" stroke-width="2.5"/>`;

export const FRUIT_DRAWINGS = {
  citrus: () => drawWholeAndHalf('tint', drawCitrusFace('light(tint)')),
  grapefruit: () => drawWholeAndHalf('#FFB347', drawCitrusFace('shade(tint)')),
  stone_fruit: () => `
    ${drawWholeAndHalf('tint', '<circle r="15.8" fill="shade(#FFC551)"/><circle r="12" fill="glow(#F2662E)"/><path d="M0-9C8-4 8 7 0 8-8 7-8-4 0-9z" fill="shade(#A3562E)"/>')}
    <path d="M-9-22C-20-16-22 2-15 12" stroke="dark(tint)" stroke-width="1.5"/>`,
  guava: () =>
    drawWholeAndHalf(
      'tint',
      `
    <circle r="14.5" fill="shade(#FF7F88)" stroke="#F4F5C4" stroke-width="2"/>
    <path d="${radiateSegments(10, 7, 8)}${radiateSegments(4, 2.5, 3)}" stroke="#FFE9B8" stroke-width="2"/>`,
    ),
  passion_fruit: () =>
    drawWholeAndHalf(
      'tint',
      `
    <circle r="13.5" fill="shade(#FFBA26)" stroke="#FCE9E4" stroke-width="3"/>
    <path d="${scatterSegments(15, 10, 10, 0.8)}" stroke="#4A3226" stroke-width="2.2"/>`,
    ),
  pomegranate: () => `
    <path d="M-14-20-17-29-11-26-8-30-5-26 1-29-2-20z" fill="tint" stroke="tint" stroke-width="1.5"/>
    ${drawShape(drawSphere(22), [-8, -1])}
    <g transform="translate(13 13)">
      <circle r="16" fill="#FFE9D2" stroke="dark(tint)" stroke-width="2.5"/>
      ${drawTube(scatterSegments(19, 12, 12, 0.8), 4.2)}
    </g>`,
  raspberry: () =>
    DRUPELET_CLUSTER + drawShape(LEAF, [0, -17, -70, 0.85], [0, -17, 70, 0.85], [0, -16, 0, 0.7]),
  blackberry: () => `
    <g transform="rotate(28) scale(.9 1.04)">
      ${DRUPELET_CLUSTER}
      ${drawTube('M0-18q0-6 3-10', 3, '#6DBE3F')}
      ${drawShape(LEAF, [0, -18, -80, 0.7], [0, -18, 80, 0.7])}
    </g>`,
  melon_slice: () => `
    <g transform="rotate(-28) translate(0 -2)">
      <path d="M-31-7C-30 33 30 33 31-7L24-6Q0 14-24-6z" fill="shade(#8FB555)"/>
      <path d="M-28-7C-26 28 26 28 28-7Q0 12-28-7z" fill="#E7F2B5"/>
      <path d="M-26-7C-23 24 23 24 26-7Q0 1-26-7z" fill="shade(tint)"/>
      <path d="M-26-7-19-12Q0 0 19-12L26-7Q0 11-26-7z" fill="light(tint)"/>
      <path d="M-9-4l1 2M-3-3v2M3-3v2M9-4 8-2" stroke="#C99A55" stroke-width="2"/>
    </g>`,
  date: () => drawShape(DATE, [-11, -2, 14], [12, 4, 32]),
  prune: () => drawShape(WRINKLED_FRUIT, [-11, -6, -20, 1.1], [10, 9, 50, 1.05]),
  raisins: () =>
    drawShape(
      drawShape(WRINKLED_FRUIT, [0, 0, 0, 0.5]),
      [-7, -18, 60],
      [14, -13, -20],
      [-21, 2, 15],
      [0, 1, -50],
      [21, 10, 30],
      [-13, 20, 100],
      [7, 21, 65],
    ),
  fig: () => `
    ${drawTube('M-9-20q0-5 3-8', 4.5, '#8DB244')}
    <path d="M-12-22H-6C-4-10 12-8 12 7 12 28-30 28-30 7-30-8-14-10-12-22z" fill="shade(tint)"/>
    <path d="M-12-12C-22-2-25 8-19 17M-9-10q-5 14-2 28" stroke="light(tint)" opacity=".7"/>
    <path d="M11-13h3C16-2 30 1 30 14 30 34-5 34-5 14-5 1 9-2 11-13z" fill="#FBF0CE" stroke="tint" stroke-width="2"/>
    <path d="M12.5-2C17 4 26 6 26 15 25 29 0 29-1 15-1 6 8 4 12.5-2z" fill="shade(#E8506A)"/>
    ${drawShape(`<path d="${radiateSegments(11, 5, 8)}" stroke="#FFD9A0" stroke-width="1.2"/>`, [12.5, 14])}`,
  lychee: () => `
    ${drawShape(LEAF, [-6, -22, 75, 1.1])}
    ${drawShape(drawSphere(20) + drawTube(scatterSegments(40, 20, 20), 3.4), [-9, -4])}
    ${drawShape(drawSphere(15, '#F7EFEA'), [14, 11])}
    <path d="M-2 12 4 17 9 13 14 18 20 13 25 16 30 11C32 36-3 36-2 12z" fill="shade(tint)"/>
    ${drawTube('M4 22h.1M10 21h.1M10 27h.1M16 24h.1M22 20h.1M21 27h.1M27 20h.1', 3)}`,
  papaya: () => `
    <g transform="rotate(35)">
      <path d="M0-31C13-31 12-16 17-4 27 22 12 31 0 31S-27 22-17-4C-12-16-13-31 0-31z" fill="shade(#94BD3C)"/>
      <path d="M0-28C10-28 9-15 14-3 23 20 10 28 0 28S-23 20-14-3C-9-15-10-28 0-28z" fill="shade(tint)"/>
      <ellipse cy="5" rx="8.5" ry="16" fill="#FFBE62"/>
      ${drawShape(drawTube(scatterSegments(18, 5.5, 13), 3.6, '#4D3D42'), [0, 5])}
    </g>`,
  persimmon: () => `
    <rect x="-28" y="-19" width="56" height="46" rx="22" fill="shade(tint)"/>
    ${drawHighlight(14, -1, 11)}
    <path d="M0-20C-6-28-16-25-19-21L-11-17C-18-15-19-8-18-5-10-4-3-7 0-11 3-7 10-4 18-5 19-8 18-15 11-17L19-21C16-25 6-28 0-20z" fill="shade(#7FA347)"/>
    ${drawTube('M0-17 1-26', 4, '#8B6240')}`,
  plantain: () => drawShape(PLANTAIN, [-1, -3, 8, 0.95], [3, 7, -6, 1.08]),
};
