import { drawHeapedBowl } from './bowlFoods';
import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { EYE, LEMON_SLICE } from './seafood';
import { drawHighlight } from './sharedShapes';

/** A lobster or crayfish seen from above, with its claws multiplied by `clawScale`. */
function drawCrustacean(clawScale: number): string {
  const claw = '<path d="M0 2C-10 0-9-14-2-18L0-8 4-16C10-10 8 0 0 2z" fill="shade(tint)"/>';
  const side = `
    <path d="M5 0l9-1 4 4M5 3l8 2 3 5M5 6l6 4 1 5M2-15Q3-26 8-30" stroke="dark(tint)" stroke-width="1.6"/>
    ${drawTube('M5-4Q15-5 17-12', 4)}${drawShape(claw, [17, -11, 8, clawScale])}`;
  return `
    ${side}<g transform="scale(-1 1)">${side}</g>
    <path d="M0 20C-16 28-7 32-3 29Q0 33 3 29C7 32 16 28 0 20z" fill="shade(tint)"/>
    <rect x="-5.5" width="11" height="25" rx="5" fill="cylinder(tint)"/>
    <path d="M-5 12q5 2 10 0M-5 16q5 2 10 0M-5 20q5 2 10 0" stroke="dark(tint)"/>
    <path d="M0-19C10-10 10 8 0 8S-10-10 0-19z" fill="shade(tint)"/>
    ${drawShape(EYE, [-3.5, -13, 0, 0.7], [3.5, -13, 0, 0.7])}`;
}

const CLAM = `
  <path d="M0-15C8-15 21-2 19 6 15 18-15 18-19 6-21-2-8-15 0-15z" fill="shade(tint)" stroke="dark(tint)" stroke-width=".7"/>
  <path d="M-17 3Q0 17 17 3M-14-3Q0 9 14-3M-9-8Q0 0 9-8" stroke="#94806B" stroke-width="1.3"/>
  ${drawHighlight(3, -8, 6)}`;

const DRIED_SHRIMP = `
  ${drawTube('M6-5C-8-12-11 6-1 7', 6)}
  <path d="M0 7 7 3 7 10z" fill="dark(tint)"/>
  <path d="M0-9v5M-7-5l4 3M-8 3l5-1" stroke="#FBD9B8"/>`;

export const SHELLFISH_SPECIES_DRAWINGS = {
  lobster: () => drawCrustacean(1.1),
  crayfish: () => drawShape(drawCrustacean(0.68), [0, 0, 40]),
  dried_shrimp: () =>
    drawShape(
      drawHeapedBowl('#52B8A5', drawTube(scatterSegments(70, 23, 14), 1.8)),
      [0, -9, 0, 0.88],
    ) + drawShape(DRIED_SHRIMP, [-17, 19, -10, 1.1], [19, 19, 30, 1.1]),
  clams: () => drawShape(CLAM, [-11, -13, -20, 0.9], [14, -3, 35, 0.85], [-5, 14, 5]),
  oyster: () => `
    ${extrudeShape('<path d="M-28 14Q-29 4-21-2-20-12-10-14-5-24 6-22 16-27 22-19 31-15 27-5 29 5 18 9 12 18 0 16-16 22-28 14z" fill="shade(tint)"/>', 4)}
    <path d="M-23 12C-18-10 6-24 20-15 32 0 0 18-23 12z" fill="#F5F2EE"/>
    <path d="M-15 8C-10-6 6-18 17-11 24 0 0 12-15 8z" fill="shade(#DCCBA8)" stroke="#6E675E" stroke-width="1.3"/>
    ${drawHighlight(7, -5, 7)}${drawShape(LEMON_SLICE, [19, 19])}`,
  squid: () => `
    <g transform="rotate(35)">
      ${drawTube('M-5 10C-16 18-8 24-15 31M5 10C16 18 8 24 15 31M-4 12q-4 8-2 15M4 12q4 8 2 15M0 12V29', 3)}
      <path d="M0-34 16-18 0-13-16-18z" fill="dark(tint)" stroke="dark(tint)" stroke-width="2"/>
      <circle cy="8" r="7.5" fill="shade(tint)"/>
      <path d="M0-34C8-24 10-10 9 3Q0 6-9 3C-10-10-8-24 0-34z" fill="shade(tint)"/>
      ${drawShape(`<path d="${scatterSegments(12, 5, 12)}" stroke="#C26F72" stroke-width="1.2"/>`, [0, -11])}
      ${drawShape(EYE, [-4, 9], [4, 9])}
    </g>`,
  octopus: () => `
    ${drawTube('M-8 0C-22 6-31-4-25-10M8 0C22 6 31-4 25-10M-3 4Q-2 22-7 27M3 4Q2 22 7 27', 5)}
    ${drawTube('M-8 3C-16 16-29 16-27 7M8 3C16 16 29 16 27 7M-5 4C-8 22-20 29-22 21M5 4C8 22 20 29 22 21', 5.5)}
    <path d="M-10 5C-28-38 28-38 10 5Q0 11-10 5z" fill="shade(tint)"/>
    <path d="M-13 10Q-22 17-27 12M13 10Q22 17 27 12" stroke="#FBE0DC" stroke-width="1.6" stroke-dasharray=".1 3.5"/>
    ${drawHighlight(5, -18, 7)}${drawShape(EYE, [-6, -2], [6, -2])}`,
};
