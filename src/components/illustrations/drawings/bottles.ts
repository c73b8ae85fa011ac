import { SOYBEAN_POD } from './legumes';
import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

export function drawDroplet(color: string): string {
  return `<path d="M0-9C11 3 6 8 0 8S-11 3 0-9z" fill="shade(${color})"/>`;
}

/** A gable-top carton trimmed in the tint. `emblem` is centered on its front. */
export function drawCarton(emblem: string): string {
  return `
    <path d="M-21-12-14-25-7-11V31L-19 27Q-21 26-21 24z" fill="#CFCBDE"/>
    <path d="M-8-11H22V28Q22 31 19 31H-8z" fill="shade(#F7F5FA)"/>
    <rect x="-14" y="-31" width="30" height="7" rx="2" fill="dark(tint)"/>
    <path d="M-14-25H16L22-11H-8zM-8 23H22V28Q22 31 19 31H-8z" fill="tint"/>
    ${drawShape(emblem, [7, 6])}`;
}

/** A glass bottle filled with the tint. `emblem` is centered on its label. */
export function drawBottle(capColor: string, emblem: string): string {
  return `
    <path d="M-5-25H5V-17C5-11 17-11 17 0V25Q17 30 12 30H-12Q-17 30-17 25V0C-17-11-5-11-5-17z" fill="cylinder(tint)" stroke="#CFE8F2" stroke-width="1.8"/>
    <rect x="-7" y="-31" width="14" height="8" rx="2.5" fill="cylinder(${capColor})"/>
    <rect x="-12.5" y="-1" width="25" height="25" rx="7" fill="#FFF9EA"/>
    ${drawShape(emblem, [0, 11.5])}`;
}

const MAPLE_LEAF =
  '<path d="M0-10 3-5 5-6 4 0 8-3 10 1 5 6H1V10H-1V6H-5L-10 1-8-3-4 0-5-6-3-5z" fill="#E0432E"/>';

export const BOTTLE_DRAWINGS = {
  milk_carton: () => drawCarton(drawShape(drawDroplet('tint'), [0, 0, 0, 1.3])),
  soy_milk: () => drawCarton(drawShape(SOYBEAN_POD, [0, 0, -48, 0.55])),
  rice_drink: () =>
    drawCarton(`
    <circle r="13" fill="tint"/>
    ${drawTube(scatterSegments(9, 9, 9, 3), 2.8, '#FFFFFF')}`),
  oil_bottle: () => drawBottle('#B9784A', drawDroplet('tint')),
  olive_oil: () =>
    drawBottle(
      '#4E8548',
      `
    ${drawShape(drawLeaf('#4E8548'), [-1, -4, 62, 0.6])}
    <ellipse cx="-1" cy="2" rx="6" ry="7.5" fill="shade(#8FAE3A)"/>`,
    ),
  maple_syrup: () =>
    drawTube('M5-19C22-25 25-8 14-6', 4, '#CFE8F2') + drawBottle('#E0432E', MAPLE_LEAF),
  milk_bottle: () => `
    <path d="M-9-24H9C9-14 17-12 17-2V24Q17 31 10 31H-10Q-17 31-17 24V-2C-17-12-9-14-9-24z" fill="cylinder(#F1EFF5)"/>
    <rect x="-11" y="-31" width="22" height="8" rx="3" fill="cylinder(tint)"/>
    <path d="M-17-1H17V22H-17z" fill="cylinder(tint)"/>
    ${drawShape(drawDroplet('#FFFFFF'), [0, 11])}`,
  soy_sauce: () => `
    <path d="M-7-18H7C7-4 20 8 20 22Q20 30 12 30H-12Q-20 30-20 22C-20 8-7-4-7-18z" fill="cylinder(#CFE8F2)"/>
    <path d="M-8-4H8C12 5 18 12 18 22Q18 28 11 28H-11Q-18 28-18 22C-18 12-12 5-8-4z" fill="cylinder(tint)"/>
    <path d="M-10-16V-23L-15-27Q0-33 15-27L10-23V-16z" fill="cylinder(#E8433F)"/>
    <circle cy="15" r="7.5" fill="#F6D57A"/>
    ${drawShape(drawDroplet('tint'), [0, 15, 0, 0.55])}`,
  mustard: () => `
    <g transform="rotate(14)">
      <path d="M-1.5-31H1.5L5-18H-5z" fill="dark(tint)"/>
      <rect x="-15" y="-14" width="30" height="43" rx="8" fill="cylinder(tint)"/>
      <rect x="-10" y="-20" width="20" height="7" rx="2" fill="cylinder(#E8584F)"/>
      <ellipse cy="8" rx="11" ry="12" fill="#FFF9EA"/>
      ${drawTube('M-7 10q2-9 5-2t5-1 4 1', 3)}
    </g>`,
  pouch: () => `
    <g transform="rotate(10)">
      <path d="M-4-23H4V-15H-4z" fill="#DDD9E8"/>
      <rect x="-10" y="-30" width="20" height="9" rx="4" fill="cylinder(#7DBF48)"/>
      <path d="M-14-17H14Q21-17 21-9 18 10 20 25 20 28 0 29-20 28-20 25-18 10-21-9-21-17-14-17z" fill="shade(tint)"/>
      <circle cy="6" r="14" fill="#FFF9EA"/>
      ${drawShape(drawSphere(6, '#FFC53D'), [5, 9])}${drawShape(drawSphere(7, '#E5384F'), [-4, 7])}
      ${drawShape(drawLeaf(), [-4, 1, 40, 0.4])}
    </g>`,
};
