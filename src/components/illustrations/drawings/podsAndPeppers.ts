import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

const CACTUS_PAD = `
  <path d="M-3 27C-22 8-21-26 0-26S22 8 3 27z" fill="shade(tint)"/>
  ${drawShape(`<path d="${scatterSegments(15, 12, 19, 0.8)}" stroke="#F1F0BE" stroke-width="1.9"/>`, [0, -3])}`;

const CHILI = `
  ${drawTube('M8-19q0-7 7-9', 3, '#55A043')}
  <path d="M0-16C4-23 16-21 16-11 16 10 0 25-22 26-6 16-2 0 0-16z" fill="shade(tint)"/>
  <path d="M-1-15C2-25 16-23 17-13L11-16 7-13 4-17z" fill="shade(#55A043)"/>
  <path d="M11-8Q10 2 4 10" stroke="#FFFFFF" stroke-width="2" opacity=".45"/>`;

const GARDEN_EGG = `
  <ellipse rx="16" ry="19" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <path d="M-5-15Q-14-4-11 7M0-14Q-2-2-1 9M5-15Q12-5 10 6" stroke="#86B552" stroke-width="2" opacity=".75"/>
  <path d="M0-21 11-14 4-14 0-9-4-14-11-14z" fill="shade(#4F9A45)" stroke="#4F9A45"/>
  ${drawTube('M0-19q0-5 3-7', 3.2, '#4F9A45')}`;

const SNOW_PEA = `
  <path d="M-28-3C-12-9 12-9 28-7 22 12-14 15-28-3z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  ${drawTube('M-15-1h.1M-7-1h.1M1-1h.1M9-1.5h.1M17-2.5h.1', 4.4)}
  <path d="M27-7l4-3M27-7l-4-4M27-7l1 5" stroke="#4F9A45" stroke-width="2"/>`;

const SCALLION = `
  <path d="M-2 29-4 34M0 29v6M2 29l2 5" stroke="#CDB07C" stroke-width="1.1"/>
  ${drawTube('M0 4Q-1-14-5-31M0 4Q1-14 4-33', 4)}
  <path d="M-3 2H3C3 16 5 20 5 25 5 32-5 32-5 25-5 20-3 16-3 2z" fill="cylinder(#F4F3E0)"/>
  <path d="M-3 0H3V10H-3z" fill="cylinder(#B5DA7C)"/>`;

const SHIITAKE = `
  ${drawTube('M0 5Q-1 13 2 19', 8, '#E9D8B8')}
  <ellipse cy="4" rx="19" ry="5" fill="#E2CBA2"/>
  <path d="M-20 3C-22-23 22-23 20 3Q0 9-20 3z" fill="shade(tint)"/>
  <g transform="translate(0 -7) scale(1 .62)"><path d="${radiateSegments(6, 0, 9)}" stroke="#F6E8CC" stroke-width="2.8"/></g>`;

const NORI_SHEET = `
  <rect x="-19" y="-23" width="38" height="46" rx="2" fill="shade(tint)" stroke="#668A68" stroke-width=".8"/>
  <path d="M-17-14h34M-17-5h34M-17 4h34M-17 13h34" stroke="dark(tint)"/>
  <path d="${scatterSegments(44, 17, 21, 1.4)}" stroke="#7CA06E" stroke-width=".7"/>`;

export const POD_AND_PEPPER_DRAWINGS = {
  nopal: () => drawShape(CACTUS_PAD, [-16, -14, -38, 0.55], [14, -16, 30, 0.58], [0, 10, -4, 0.8]),
  tomatillo: () => `
    <path d="M-11-25C12-25 12 2-11 13-34 2-34-25-11-25z" fill="shade(#CFC583)"/>
    <path d="M-11-24V11M-13-24C-27-16-23 0-13 10M-9-24C4-16 1 0-9 10M-11-25l1-4" stroke="#9A9452" stroke-width="1.2"/>
    ${drawShape(drawSphere(18), [10, 12])}
    ${drawShape(drawLeaf('#D6C68A'), [10, -6, -112, 1.05], [10, -6, 112, 1.05], [10, -6, 185, 0.6])}
    ${drawTube('M10-6l2-7', 2.8, '#7C9440')}`,
  poblano: () => `
    <g transform="rotate(28)">
      ${drawTube('M0-20q-1-8 6-10', 4, '#7CA848')}
      <path d="M0-20C22-31 21-6 14 8 10 18 6 30-1 33-7 28-10 18-14 8-22-8-21-30 0-20z" fill="shade(tint)"/>
      <path d="M-3-16C-8-2-2 10-2 22" stroke="dark(tint)" stroke-width="2.2"/>
      <path d="M11-16Q14-6 8 6" stroke="#FFFFFF" stroke-width="2.4" opacity=".4"/>
      <ellipse cy="-21" rx="7" ry="3" fill="shade(#7CA848)"/>
    </g>`,
  chili_pepper: () => drawShape(CHILI, [-7, -1, 8], [12, 4, -4, 0.95]),
  garden_egg: () => drawShape(GARDEN_EGG, [-12, -2, -16], [12, 9, 18]),
  snow_peas: () => drawShape(SNOW_PEA, [-3, -12, -18, 0.92], [0, 2, -14, 0.95], [1, 17, -8, 0.95]),
  scallion: () => drawShape(SCALLION, [-7, -2, 22, 0.9], [6, 5, 50, 0.9], [0, 1, 36]),
  shiitake: () => drawShape(SHIITAKE, [10, -11, 16, 0.95], [-7, 9, -12, 1.1]),
  moringa: () => `
    <path d="M-22 2Q-19-14-6-26" stroke="#6BA648" stroke-width="1.3"/>
    ${drawShape('<ellipse cx="-5" rx="4.6" ry="3.2" fill="shade(#4BA648)"/><ellipse cx="5" rx="4.6" ry="3.2" fill="shade(#4BA648)"/>', [-20, -5, 15], [-17, -13, 28], [-12, -20, 38], [-7, -25, 45, 0.8])}
    ${drawTube('M-26 24Q2 4 20-27M-19 28Q10 10 27-19M-8 29Q16 17 29-6', 5.5)}
    <path d="M-26 24Q2 4 20-27M-19 28Q10 10 27-19M-8 29Q16 17 29-6" stroke="dark(tint)" stroke-width=".7"/>`,
  nori: () => drawShape(NORI_SHEET, [-6, -2, -14], [6, 3, 10]),
};
