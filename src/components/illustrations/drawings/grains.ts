import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';

/** An ear of grain, 62 high. */
function drawGrainEar(color: string): string {
  const kernel = `<path d="M0 0C-6-3-5-10 0-15 5-10 6-3 0 0z" fill="shade(${color})"/>`;
  const kernelPair = drawShape(kernel, [0, 0, -40], [0, 0, 40]);
  return `
    <path d="M0-10v40" stroke="dark(${color})" stroke-width="2.4"/>
    ${drawShape(kernel, [0, -16])}
    ${drawShape(kernelPair, [0, -9], [0, -1], [0, 7], [0, 15])}`;
}

const FARFALLE = `
  <path d="M0-4-15-12l-2 4 1 3-2 3 2 3-2 4 2 3 1 4L0 4 15 12l2-4-1-3 2-3-2-3 2-4-2-3-1-4z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-10-3-3-1M-10 4-3 1M10-4 3-1M10 3 3 1" stroke="dark(tint)" stroke-width="1.5"/>
  ${drawTube('M0-3v6', 4)}`;

const TORTILLA = `
  <ellipse rx="26" ry="17" fill="light(tint)" stroke="dark(tint)" stroke-width=".8"/>
  <ellipse rx="24.5" ry="15.5" fill="tint"/>`;

const STAR_PUFF = `
  <path d="M-5-8C-4-17 4-17 5-8 15-11 18-3 9 2 16 11 7 16 0 9-7 16-16 11-9 2-18-3-15-11-5-8z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".6"/>
  <circle cy="-.5" r="2.2" fill="dark(tint)"/>`;

export const GRAIN_DRAWINGS = {
  wheat: () => drawShape(drawGrainEar('tint'), [-10, 1, -18, 0.95], [9, 0, 18]),
  pasta: () => drawShape(FARFALLE, [-8, -12, -22, 1.08], [8, 12, 14, 1.12]),
  tortilla: () => `
    <ellipse cy="8" rx="31.5" ry="19" fill="shade(#D9693F)"/>
    ${drawShape(TORTILLA, [0, 5, 3], [-1, 1.5, -4], [1, -2, 4], [0, -6, -5])}
    ${drawShape(`<path d="${scatterSegments(15, 22, 13, 0.8)}" stroke="#B8702F" stroke-width="2.6" opacity=".55"/>`, [0, -6])}`,
  star_puffs: () => drawShape(STAR_PUFF, [0, -15, 10], [-15, 13, -20], [16, 12, 30]),
  noodles: () => `
    ${drawTube('M-23 5C-22-14 8-14 8 5', 3.8)}${drawTube('M-18 5C-17-8 3-8 3 5M6-3C14-9 23-3 23 5', 3.8)}${drawTube('M-13 6C-12-2-2-2-2 6M8 2c5-4 10-1 10 4', 3.8)}
    ${drawTube('M-14-22 29-28M-14-18 30-21', 2.6, '#B9784A')}
    ${drawTube('M-2 6C-6-6 1-14-2-25M3 6C-1-6 6-14 3-26M8 6C4-6 11-14 8-26', 3.8)}
    <path d="M-28 4H28C28 38-28 38-28 4z" fill="shade(#E8584F)"/>
    <path d="M-27.5 4h55" stroke="#FF8C7A" stroke-width="3"/>`,
  flour_sack: () => `
    <path d="M-17-13C-10-34 10-34 17-13z" fill="shade(tint)"/>
    <path d="M-18-10H18C25 4 26 20 22 26Q20 30 0 30T-22 26C-26 20-25 4-18-10z" fill="shade(#D6A56C)"/>
    ${drawTube('M-18-13q18 4 36 0', 8, '#E3B983')}
    <circle cy="11" r="13.5" fill="#FFF6E3"/>
    ${drawShape(drawGrainEar('#E5A533'), [0, 11, 20, 0.38])}`,
  cereal_box: () => `
    <path d="M-23-30-15-24V30L-23 24z" fill="dark(tint)" stroke="dark(tint)" stroke-width="1.5"/>
    <path d="M-23-30H15L23-24H-15z" fill="light(tint)" stroke="light(tint)" stroke-width="1.5"/>
    <rect x="-15" y="-24" width="39" height="55" rx="2" fill="shade(tint)"/>
    ${drawShape(drawGrainEar('#FFF0C4'), [4, -13, 76, 0.46])}
    <path d="M-8 11C-5-4 14-4 17 11z" fill="shade(#F6E0B0)"/>
    <path d="M11 6 18-3" stroke="#E8584F" stroke-width="3"/>
    <path d="M-10.5 10h30C19 31-10 31-10.5 10z" fill="shade(#FFFFFF)"/>`,
};
