import { drawWholeAndHalf } from './fruits';
import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf, drawSeed, drawSphere } from './sharedShapes';

/** An upright oval fruit with a stem and `dotCount` marks on its skin. */
function drawDottedFruit(radiusX: number, radiusY: number, dotCount: number): string {
  return `
    ${drawTube(`M0 ${-radiusY}l1-4`, 4, '#85683F')}
    <ellipse rx="${radiusX}" ry="${radiusY}" fill="shade(tint)"/>
    <path d="${scatterSegments(dotCount, radiusX - 1, radiusY - 1)}" stroke="dark(tint)" stroke-width="1.7"/>`;
}

const DRAGON_FRUIT_BRACT = `
  <path d="M-4 2Q-4-6 0-12 4-6 4 2z" fill="shade(tint)"/>
  <path d="M-2.6-6 0-14 2.6-6z" fill="#9CCB4E"/>`;

const RAMBUTAN = `
  <path d="${radiateSegments(24, 14, 21)}" stroke="#A9B845" stroke-width="1.2"/>
  <path d="${radiateSegments(24, 14, 18)}" stroke="tint" stroke-width="1.7"/>${drawSphere(15)}
  <path d="${scatterSegments(26, 13, 13, 4)}" stroke="#F5B070" stroke-width=".9"/>`;

const CUSTARD_APPLE_SCALE =
  '<path d="M-7-4C-7-10 7-10 7-4 8 10-8 10-7-4z" fill="shade(tint)" stroke="#5E8A48" stroke-width=".8"/>';

const ACKEE_ARIL = `
  <ellipse rx="7.5" ry="11" fill="shade(#FAE08A)"/>
  ${drawShape(drawSphere(6.5, '#38303A'), [0, 11])}`;

export const TROPICAL_FRUIT_DRAWINGS = {
  breadfruit: () =>
    drawShape(drawLeaf('#35884A'), [2, -19, -75, 1.3], [2, -19, 70, 1.3]) +
    drawShape(drawDottedFruit(24, 24, 110), [0, 6, 6]),
  jackfruit: () => `
    ${drawShape(drawDottedFruit(19, 25, 120), [-10, -1, -12])}
    <g transform="translate(13 10) rotate(14)">
      <ellipse rx="16" ry="20" fill="#FBF0C4" stroke="dark(tint)" stroke-width="2.4"/>
      ${drawTube('M-5-10-7-12M5-10 7-12M-6-4-10-4M6-4 10-4M-6 4-10 4M6 4 10 4M-5 11-7 12M5 11 7 12', 7, '#F9C02E')}
    </g>`,
  dragon_fruit: () => `
    <g transform="translate(-9 -2) rotate(-14)">
      ${drawShape(DRAGON_FRUIT_BRACT, [0, -16], [-8, -14, -25], [8, -14, 25], [-14, -2, -30], [14, -2, 30])}
      <ellipse rx="17" ry="21" fill="shade(tint)"/>
      ${drawShape(DRAGON_FRUIT_BRACT, [2, -4, 5], [-8, 4, -15], [-2, 15, -8])}
    </g>
    <g transform="translate(13 12)">
      <ellipse rx="16" ry="17.5" fill="#FCF8F8" stroke="tint" stroke-width="3"/>
      <path d="${scatterSegments(38, 13, 14.5)}" stroke="#38303A" stroke-width="1.3"/>
    </g>`,
  longan: () => `
    ${drawTube('M6-29Q0-20-13-14M3-25 13-12M0-22-9 8', 2.2, '#85683F')}
    ${drawShape(drawLeaf('#449A4E'), [5, -26, 95, 1.05])}
    ${drawShape(drawSphere(12.5), [-16, -6], [13, -4], [-11, 17])}
    ${drawShape(`<circle r="12.5" fill="shade(#F6F1E4)" stroke="tint" stroke-width="2"/>${drawSphere(6, '#43302E')}`, [15, 17])}`,
  rambutan: () => `
    ${drawShape(RAMBUTAN, [-9, -9], [11, 11, 8, 0.95])}
    <ellipse cx="12" cy="6" rx="12" ry="14" fill="shade(#FCF7EC)"/>
    <path d="M-3 10Q11 19 26 10C25 30-2 30-3 10z" fill="shade(tint)"/>
    <path d="M-3 10Q11 19 26 10" stroke="#F8D3B0" stroke-width="1.5"/>`,
  star_fruit: () => `
    <g transform="translate(-7 -6) rotate(40)">
      <path d="M0-27C22-18 22 18 0 27-22 18-22-18 0-27z" fill="shade(tint)" stroke="#A9B53C"/>
      <path d="M0-27C-10-12-10 12 0 27z" fill="dark(tint)"/>
      <path d="M0-27C9-12 9 12 0 27z" fill="light(tint)" stroke="#A9B53C"/>
    </g>
    <g transform="translate(13 14)">
      <path d="M0-17 5-7 16-5 8 3 10 14 0 9-10 14-8 3-16-5-5-7z" fill="shade(#FBEB9C)" stroke="#C9B02E" stroke-width="2"/>
      ${drawShape(`<path d="${radiateSegments(5, 2.5, 5)}" stroke="#B98A3E" stroke-width="1.5"/>`, [0, 0, -90])}
    </g>`,
  sapodilla: () =>
    drawWholeAndHalf(
      'tint',
      `<circle r="16" fill="shade(#E2A25C)"/>
    ${drawShape('<path d="M0-2C-4-5-2-10 0-12 2-10 4-5 0-2z" fill="shade(#3D2E2C)"/>', [0, 0, 10], [0, 0, 130], [0, 0, 250])}`,
    ),
  custard_apple: () => `
    ${drawTube('M0-20l2-8', 4, '#85683F')}${drawShape(drawLeaf('#449A4E'), [2, -24, 80, 0.95])}
    <circle cy="4" r="23" fill="#DDE3A8"/>
    ${drawShape(CUSTARD_APPLE_SCALE, [0, 24], [-11, 21, 20], [11, 21, -20], [-19, 12, 25], [19, 12, -25], [-6, 14], [6, 14], [-21, 1, 30], [21, 1, -30], [-12, 4, 10], [12, 4, -10], [0, 4], [-17, -9, 45], [17, -9, -45], [-6, -6, 10], [6, -6, -10], [-9, -15, 55, 0.85], [9, -15, -55, 0.85], [0, -14, 0, 0.8])}`,
  soursop: () => `
    ${drawTube('M-8-23l1-6', 3.5, '#85683F')}
    <path d="M-8-23C14-30 18-4 8 12 0 28-14 30-20 18-32-2-31-26-8-23z" fill="shade(tint)"/>
    ${drawShape(`<path d="${scatterSegments(44, 21, 24, 2.2)}" stroke="#2C6635" stroke-width="1.4"/>`, [-8, -1])}
    <g transform="translate(15 11) rotate(16)">
      <ellipse rx="14" ry="19" fill="shade(#FFFBEE)" stroke="tint" stroke-width="2.2"/>
      <path d="M0-14V12" stroke="#E6D9B0" stroke-width="2.5"/>
      <path d="M-5-8-7-9M5-5 7-6M-5 1-8 1M5 4 8 5M-4 9-6 11" stroke="#3D2E2C" stroke-width="2.8"/>
    </g>`,
  mamey: () => `
    ${drawShape(drawDottedFruit(17, 25, 30), [-11, -2, -18])}
    <g transform="translate(12 6) rotate(18)">
      <path d="M0-25C20-17 20 17 0 25-20 17-20-17 0-25z" fill="shade(#F2703F)" stroke="tint" stroke-width="2.2"/>
      <path d="M0-15C8-8 8 8 0 15-8 8-8-8 0-15z" fill="shade(#4A302A)"/>${drawHighlight(2, -4, 4)}
    </g>`,
  prickly_pear: () => `
    <g transform="translate(-10 -3) rotate(-16)">
      <path d="M-9-22H9C23-6 17 25 0 25S-23-6-9-22z" fill="shade(tint)"/>
      <ellipse cy="-22" rx="9" ry="3.5" fill="#B99562" stroke="#9CA84E" stroke-width="1.5"/>
      <path d="${scatterSegments(14, 13, 19)}" stroke="#F8DDB0" stroke-width="2.2"/>
    </g>
    <g transform="translate(14 12) rotate(16)">
      <ellipse rx="14" ry="17" fill="shade(#BE2458)" stroke="light(tint)" stroke-width="3"/>
      <path d="${scatterSegments(18, 9, 12, 0.8)}" stroke="#5E2035" stroke-width="1.8"/>
    </g>`,
  ackee: () => `
    ${drawTube('M0-22l1-7', 3, '#7C8F40')}${drawShape(drawLeaf('#449A4E'), [1, -25, 94, 1.05])}
    <path d="M0-23C-22-27-33 2-25 17L0 8 25 17C33 2 22-27 0-23z" fill="shade(tint)"/>
    <path d="M0-14C-12-12-23 2-24 16L0 10 24 16C23 2 12-12 0-14z" fill="#F8B79A"/>
    ${drawShape(ACKEE_ARIL, [-10, 6, 22], [10, 6, -22], [0, 8, 0, 1.1])}`,
  pomelo: () => `
    <path d="M-8-28C2-28 4-20 10-13 24 6 10 21-8 21S-38 6-26-13C-20-20-18-28-8-28z" fill="shade(tint)"/>
    ${drawShape(drawLeaf('#449A4E'), [-8, -26, 100, 1.05])}${drawHighlight(0, -12, 8)}
    <g transform="translate(12 12)">
      <circle r="18" fill="#FFF8E6" stroke="dark(tint)" stroke-width="1.8"/>
      <circle r="12.5" fill="shade(#F9B9A0)"/>
      <path d="${radiateSegments(10, 0, 13)}" stroke="#FFF8E6" stroke-width="1.5"/>
    </g>`,
  tamarind: () => `
    ${drawTube('M14-22q4-6 10-6', 2, '#7C6A40')}
    ${drawShape(drawTube('M14-20Q8 4-20 10', 10) + drawTube('M13-18l-1 3M8-7 6-4M-2 2-5 4M-15 8-19 10', 13), [0, -2], [11, 13, 6, 0.95])}
    ${drawShape(drawSeed('#55302A'), [24, 22, 30, 0.36], [15, 27, 80, 0.32])}`,
};
