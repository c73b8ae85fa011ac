import { drawShape, drawTube, radiateSegments } from '@shared/drawing/primitives';
import { drawCube, drawSphere } from './sharedShapes';

const CINNAMON_STICK = `
  <rect x="-7" y="-28" width="14" height="54" rx="4" fill="cylinder(tint)"/>
  <path d="M0-27V22" stroke="dark(tint)" stroke-width="1.4"/>
  <ellipse cy="25" rx="7" ry="5" fill="#6E3618"/>
  <path d="M-2 25c-3 3-6-1-3-3C0 18 8 22 6 27 3 31-6 30-6 26M0 22q4 2 1 4" stroke="light(tint)" stroke-width="1.4"/>`;

const VANILLA_PETAL =
  '<path d="M0 0C-9-4-6-13 0-18 6-13 9-4 0 0z" fill="shade(#FDF0BE)" stroke="#E5CC8A" stroke-width=".6"/>';

function drawMarshmallow(color: string): string {
  return `
    <path d="M-14-10V10C-14 19 14 19 14 10V-10z" fill="cylinder(${color})"/>
    <ellipse cy="-10" rx="14" ry="6.5" fill="light(${color})" stroke="dark(${color})" stroke-width=".5"/>`;
}

export const FLAVORING_DRAWINGS = {
  cinnamon: () => drawShape(CINNAMON_STICK, [-6, -2, 28], [6, 3, 48]),
  nutmeg: () => `
    <ellipse cx="-9" cy="-5" rx="19" ry="23" fill="shade(tint)"/>
    <path d="M-14-23q-10 16-4 34M-8-24q-4 16-2 36M-1-22q6 10 5 20" stroke="dark(tint)" stroke-width="1.3" stroke-dasharray="8 3"/>
    <g transform="translate(13 13)">
      <circle r="15.5" fill="shade(#DDB27C)" stroke="tint" stroke-width="2.4"/>
      <path d="${radiateSegments(11, 8, 14)}${radiateSegments(5, 2, 6)}" stroke="#8A552E" stroke-width="1.8"/>
    </g>`,
  turmeric: () => `
    ${drawTube('M-22 6C-12 4 0-6 12-22M-10 0Q-16-10-14-19M0-8Q10-6 22-11', 11, '#CF9152')}
    <path d="M-18-9l7-2M-6-8l6 6M3-17l7 5M13-12l1 8" stroke="#A3683A" stroke-width="1.1"/>
    ${drawShape(drawSphere(5.5), [-23, 6], [-20, 22, 0, 1.2])}
    <path d="M-11 27C0 20 4 6 10 6S20 20 30 27Q10 34-11 27z" fill="shade(tint)"/>`,
  vanilla: () => `
    ${drawTube('M-27 24Q8 10 22-27M-22 29Q16 18 28-17', 4.6)}
    ${drawShape(drawShape(VANILLA_PETAL, [0, 0], [0, 0, 72], [0, 0, 144], [0, 0, 216], [0, 0, 288]) + drawSphere(4.5, '#F9BE35'), [-8, -5, 0, 1.2])}`,
  sugar: () => `
    ${drawTube('M-21 6C-33 2-31 18-18 18M21 6C33 2 31 18 18 18', 3.6)}
    <ellipse cy="1" rx="24" ry="7" fill="dark(tint)"/>
    ${drawShape(drawCube('#F3F5FA'), [0, -17, 8, 0.85], [-10, -2, -12, 0.85], [11, -2, 14, 0.85])}
    <path d="M-24 1C-20 10 20 10 24 1 28 37-28 37-24 1z" fill="shade(tint)"/>`,
  marshmallow: () =>
    drawShape(drawMarshmallow('tint'), [0, -13, 8, 0.95], [15, 12, 16, 0.92]) +
    drawShape(drawMarshmallow('#F8F1EC'), [-14, 12, -14, 0.92]),
};
