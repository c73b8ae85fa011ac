import { drawCarton, drawDroplet } from './bottles';
import { drawCan, JAR_DRAWINGS } from './jars';
import { SOYBEAN_POD } from './legumes';
import { ALMOND, CASHEW } from './nuts';
import { drawShape, drawTube } from '@shared/drawing/primitives';
import { drawSphere } from './sharedShapes';

const COCONUT_HALF = `
  <path d="M-12-3C-12 16 12 16 12-3z" fill="shade(#8B5E4B)"/>
  <ellipse cy="-3" rx="11.4" ry="6" fill="#FFFFFF" stroke="#8B5E4B" stroke-width="1.2"/>
  <ellipse cy="-3" rx="8" ry="3.4" fill="#E6E0E3"/>`;

const GOAT_HEAD = `
  ${drawTube('M-3-6Q-4-13-9-12M3-6Q4-13 9-12', 2.4, '#8B6248')}
  ${drawTube('M-5-3-11-1M5-3 11-1', 3.6, '#C9A66B')}
  <path d="M-6-5Q0-10 6-5L4 7 0 14-4 7z" fill="shade(#D9BC8A)"/>
  <path d="M-3-1h.1M3-1h.1M-.6 6H.6" stroke="#4A3528" stroke-width="1.8"/>`;

const FEEDING_BOTTLE = `
  <path d="M-4-8Q-1-10-1.5-14h3Q1-10 4-8z" fill="#F7D9A8" stroke="#F7D9A8"/>
  <rect x="-6" y="-6" width="12" height="20" rx="3.5" fill="#FFFFFF"/>
  <path d="M-5-7H5" stroke="dark(tint)" stroke-width="3.4"/>
  <path d="M-4 0h3M-4 4h3M-4 8h3" stroke="tint"/>`;

/** A tin with a feeding bottle on it. `emblem` is centered on a badge beside the bottle. */
function drawFormulaTin(emblem: string): string {
  const badge = `<circle r="9.5" fill="#FFF9EA"/>${emblem}`;
  return drawCan(drawShape(FEEDING_BOTTLE, [-10, 0]) + drawShape(badge, [8, 3]));
}

export const CARTON_AND_TIN_DRAWINGS = {
  almond_drink: () => drawCarton(drawShape(ALMOND, [0, 0, 20, 0.9])),
  cashew_drink: () =>
    drawCarton(`<circle r="13" fill="tint"/>${drawShape(CASHEW, [0, 0, 20, 0.6])}`),
  coconut_drink: () => drawCarton(COCONUT_HALF),
  pea_drink: () => drawCarton(drawShape(drawSphere(6), [0, -5], [-6, 5], [6, 5])),
  goat_milk: () => drawCarton(GOAT_HEAD),
  coconut_yogurt: () =>
    drawShape(JAR_DRAWINGS.yogurt_cup(), [-4, -1, 0, 0.95]) +
    drawShape(COCONUT_HALF, [16, 17, -15, 1.2]),
  soy_formula: () => drawFormulaTin(drawShape(SOYBEAN_POD, [0, 0, -48, 0.32])),
  hydrolyzed_formula: () => drawFormulaTin(drawShape(drawDroplet('tint'), [0, 0, 0, 0.75])),
  amino_acid_formula: () => drawFormulaTin(drawShape(drawSphere(2.6), [0, -4], [-4, 3], [4, 3])),
  toddler_formula: () =>
    drawCan(`
    <path d="M-8-1C-17-2-16 9-7 8M8-1C17-2 16 9 7 8" stroke="#FFFFFF" stroke-width="2.4"/>
    <path d="M-9-4H9L7 13H-7z" fill="#FFFFFF"/>
    <path d="M-10-3Q-9-9 0-9L3-15H7V-8Q10-6 10-3z" fill="#E8584F"/>`),
};
