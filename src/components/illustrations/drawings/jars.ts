import { PEANUT } from './nuts';
import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSeed } from './sharedShapes';

/** A glass jar filled with the tint. `emblem` is centered on its label. */
export function drawJar(lidColor: string, emblem: string): string {
  return `
    <rect x="-23" y="-20" width="46" height="50" rx="11" fill="cylinder(#CFE8F2)"/>
    <rect x="-21" y="-15" width="42" height="43" rx="9" fill="cylinder(tint)"/>
    <rect x="-21" y="-29" width="42" height="11" rx="3.5" fill="cylinder(${lidColor})"/>
    <rect x="-16" y="-7" width="32" height="27" rx="9" fill="#FFF9EA"/>
    ${drawShape(emblem, [0, 6.5])}`;
}

/** A metal can with a label in the tint. `emblem` is centered on the label. */
export function drawCan(emblem: string): string {
  return `
    <path d="M-21-23V24C-21 33 21 33 21 24V-23z" fill="cylinder(#C3C8D6)"/>
    <path d="M-21-20V20C-21 29 21 29 21 20V-20z" fill="cylinder(tint)"/>
    <ellipse cy="-23" rx="20.5" ry="6.5" fill="shade(#CDD2DE)" stroke="#E9ECF3" stroke-width="2"/>
    ${drawShape(emblem, [0, 5])}`;
}

function drawHeapedSpoon(color: string): string {
  return `
    <path d="M-11 1C-9-11 2-11 4 1z" fill="shade(${color})"/>
    <path d="M-12 1H13V3H5C2 10-11 10-12 1z" fill="#A9B0C2" stroke="#A9B0C2"/>`;
}

const CARROT = `
  <path d="M4-5 6-11M5-4 11-6M5-5 10-10" stroke="#55AE45" stroke-width="2.4"/>
  <path d="M-10 10-1-5C3-10 10-3 5 1z" fill="shade(#FF8A33)"/>`;

export const SUNFLOWER = `
  <path d="${radiateSegments(11, 6, 10)}" stroke="#FBBF24" stroke-width="4"/>
  <circle r="5.5" fill="shade(#7A4A30)"/>`;

export const JAR_DRAWINGS = {
  baby_food_jar: () => drawJar('#7DBF48', CARROT),
  peanut_butter: () => drawJar('#E8484F', drawShape(PEANUT, [0, 0, -35, 0.9])),
  sunflower_butter: () => drawJar('#FBBF24', SUNFLOWER),
  tahini: () =>
    drawJar(
      '#52B8A5',
      drawShape(drawSeed('#DDB878'), [0, -5, 0, 0.42], [-7, 5, -120, 0.42], [7, 5, 120, 0.42]),
    ),
  spread_jar: () => drawJar('#C98A45', drawHeapedSpoon('tint')),
  coconut_milk: () =>
    drawCan(`
    <path d="M-14-3C-14 19 14 19 14-3z" fill="shade(#8B5E4B)"/>
    <ellipse cy="-3" rx="12.5" ry="6" fill="#E6E0E3" stroke="#FFFFFF" stroke-width="3"/>`),
  powder_tin: () => drawCan(`<circle r="15" fill="dark(tint)"/>${drawHeapedSpoon('#FFFFFF')}`),
  spice_jar: () => `
    <rect x="-22" y="-20" width="33" height="49" rx="7" fill="cylinder(#CFE8F2)"/>
    <rect x="-20" y="-11" width="29" height="38" rx="5" fill="cylinder(tint)"/>
    <rect x="-21" y="-30" width="31" height="12" rx="3.5" fill="cylinder(#8B6248)"/>
    <path d="M-20 0H9V13H-20z" fill="#FFF9EA"/>
    ${drawShape(drawLeaf('tint'), [-12, 9, 70, 0.7])}
    <path d="M-2 28C6 22 10 10 15 10S24 22 30 28Q14 33-2 28z" fill="shade(tint)" stroke="light(tint)" stroke-width=".8"/>
    ${drawShape(`<path d="${scatterSegments(12, 7, 5)}" stroke="dark(tint)" stroke-width="1.2"/>`, [15, 23])}`,
  yogurt_cup: () => `
    ${drawTube('M8-12 21-28', 5, '#FF8A65')}
    <path d="M-23-10-17 25C-15 32 15 32 17 25L23-10z" fill="cylinder(#EFEDF5)"/>
    <path d="M-21.5-1Q0 7 21.5-1L17.8 20Q0 28-17.8 20z" fill="cylinder(tint)"/>
    <ellipse cy="-10" rx="24" ry="7" fill="#F5EFE3" stroke="light(tint)" stroke-width="2.6"/>
    <path d="M-17-9C-15-18-4-16-2-25 7-21 14-16 16-9Q0-2-17-9z" fill="shade(#FFFCF5)"/>
    <path d="M0 6C9 16 5 20 0 20S-9 16 0 6z" fill="#FFFFFF"/>`,
  dairy_tub: () => `
    <path d="M-29-4-25 18C-22 28 22 28 25 18L29-4z" fill="cylinder(tint)"/>
    <ellipse cy="-5" rx="29" ry="11" fill="#EFE6D6" stroke="light(tint)" stroke-width="3"/>
    <path d="M-24-4C-22-16-6-14 0-24 10-19 22-14 24-4 14 6-14 6-24-4z" fill="shade(#FFFCF5)"/>
    <path d="M-14-7Q2 0 13-9M-5-14q6 3 11-1" stroke="#E6DAC6" stroke-width="1.6"/>
    <ellipse cy="16" rx="12" ry="5" fill="#FFF9EA"/>`,
};
