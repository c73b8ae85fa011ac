import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf, drawSphere } from './sharedShapes';

const JUJUBE = `
  <rect x="-11" y="-16" width="22" height="32" rx="11" fill="shade(tint)"/>
  <path d="M-6-8q-2 5 0 8t0 8M0-5q2 5 0 9t1 7M6 0q1 4-1 8M-2-14h4" stroke="dark(tint)" stroke-width="1.3"/>
  ${drawHighlight(4, -7, 5)}`;

const CRANBERRY = `${drawSphere(11)}<path d="M-5-5-2-2M-2-5-5-2" stroke="#6E1828" stroke-width="1.2"/>`;

const DRIED_APRICOT = `
  <path d="M-17 0C-18-15 14-18 17-2 20 15-16 19-17 0z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".8"/>
  <path d="M-10-2Q-2-9 9-4M-7 4Q0-1 7 2M-9 9q8 3 16-1" stroke="dark(tint)" stroke-width="1.3"/>
  <path d="M-8-6Q0-11 9-7" stroke="light(tint)" stroke-width="1.5"/>`;

const RHUBARB_STALK = `
  <path d="M-4-29H4L5.5 28Q0 33-5.5 28z" fill="cylinder(tint)"/>
  <path d="M-4-29H4V-20L0-16-4-21z" fill="cylinder(#B5C96A)"/>
  <path d="M-1-14-2 27M2-10V26" stroke="#F8A9B0" stroke-width=".7"/>
  <ellipse cy="-29" rx="4" ry="2" fill="#E6F0BE"/>`;

export const TEMPERATE_FRUIT_DRAWINGS = {
  asian_pear: () => `
    ${drawShape(`${drawSphere(25)}<path d="${scatterSegments(60, 23, 23)}" stroke="#FBEBC0" stroke-width="1.1"/>`, [0, 5])}
    <path d="M-6-14q6 4 12 0" stroke="dark(tint)" stroke-width="1.8"/>
    ${drawTube('M0-13Q-1-22 3-28', 2.6, '#7C5A38')}${drawShape(drawLeaf(), [1, -22, 76])}`,
  quince: () => `
    ${drawTube('M0-20l-1-8', 3, '#7C5A38')}
    <path d="M0-20C12-26 14-13 19-7 32 6 24 28 9 28Q0 31-8 28C-26 29-31 6-19-7-13-13-12-25 0-20z" fill="shade(tint)"/>
    <path d="M-7-12C-15 2-15 16-8 26M12 8Q13 19 8 26" stroke="dark(tint)" stroke-width="1.4" opacity=".6"/>
    ${drawHighlight(9, -4, 9)}${drawShape(drawLeaf('#6E9E58'), [0, -23, 84, 1.2])}`,
  jujube: () => drawShape(JUJUBE, [2, -14, 70], [-15, 11, -22], [14, 13, 24]),
  cranberry: () => `
    ${drawShape(drawLeaf('#4A8F50'), [2, -16, -35, 0.7], [3, -16, 40, 0.8])}
    ${drawShape(CRANBERRY, [-9, -7], [13, -5, 70], [-19, 13, -40], [0, 15, 150])}
    <circle cx="19" cy="18" r="9.5" fill="#FBE4E0" stroke="tint" stroke-width="2.2"/>
    <path d="M16 15h.1M22 15h.1M16 21h.1M22 21h.1" stroke="#C9566A" stroke-width="4"/>`,
  rhubarb: () => drawShape(RHUBARB_STALK, [-8, -3, 26, 0.95], [7, 5, 48, 0.95], [0, 0, 37, 1.05]),
  dried_apricot: () => drawShape(DRIED_APRICOT, [2, -14, 10], [-13, 8, -30], [13, 14, 15]),
};
