import { drawShape, drawTube, radiateSegments, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawLeaf } from './sharedShapes';

/** A round cross-section of radius 15. */
function drawCrossSection(fleshColor: string, skinColor: string): string {
  return `<circle r="14" fill="shade(${fleshColor})" stroke="${skinColor}" stroke-width="2.4"/>`;
}

const CASSAVA_ROOT = `
  <path d="M-11 20C-12-2-7-20 0-34 7-20 12-2 11 20z" fill="cylinder(tint)"/>
  <path d="M-5-16h6M0-7h7M-9 1h8M2 8h7" stroke="dark(tint)" stroke-width="1.3"/>
  <ellipse cy="20" rx="10.3" ry="8" fill="#FFFAEE" stroke="#C9907C" stroke-width="1.8"/>
  <circle cy="20" r="1.4" fill="#D9C59A"/>`;

const LOTUS_SLICE = `
  ${drawCrossSection('#FAF0DE', 'tint')}
  <path d="${radiateSegments(8, 7.4, 9.4)}M0 0h.1" stroke="#A9825A" stroke-width="4.2"/>`;

const WATER_CHESTNUT = `
  <path d="M-4-10 1-21 4-10z" fill="shade(#CFA565)"/>
  <ellipse rx="16" ry="12.5" fill="shade(tint)"/>
  <path d="M-11-7Q0-2 11-7M-15 0Q0 8 15 0" stroke="#A9774E" stroke-width="1.1"/>${drawHighlight(6, -3, 5)}`;

export const TUBER_DRAWINGS = {
  yam: () => `
    <g transform="translate(-4 -5) rotate(52)">
      <path d="M-14 22C-17 6-12-6-13-18-13-36 11-36 12-19 12-6 17 6 14 22 11 32-11 32-14 22z" fill="shade(tint)"/>
      <path d="${scatterSegments(26, 10, 26, 3)}" stroke="dark(tint)" stroke-width="1.2"/>
    </g>
    ${drawShape(drawCrossSection('#FCF6E2', 'tint'), [18, 11, 0, 0.85], [5, 16])}`,
  cassava: () => drawShape(CASSAVA_ROOT, [-7, -4, 35], [8, 7, 45, 0.95]),
  malanga: () => `
    <g transform="translate(-5 -3) rotate(42)">
      <path d="M-4-25 0-34 4-25z" fill="shade(#E58FA0)"/>
      <path d="M0-27C22-27 17 2 8 18 4 36-4 36-8 18-17 2-22-27 0-27z" fill="shade(tint)"/>
      <path d="M-14-17q14 5 28 0M-15-9q15 5 30 0M-14-1q14 5 28 0M-11 7q11 5 22 0M-8 15q8 4 16 0" stroke="#C29A6E" stroke-width="1.4" stroke-dasharray="5 3"/>
    </g>
    ${drawShape(drawCrossSection('#FAEFE6', 'tint'), [14, 15])}`,
  ube: () => `
    <path d="M-28 8C-33-8-19-13-12-20-2-31 20-29 21-14 22 2 4 6-4 14-12 22-25 19-28 8z" fill="shade(#7A5A55)"/>
    <path d="M-22 2l4 3M-13-10l4 3M0-19l4 3M9-12l4 1M-14 9l3 2" stroke="#523838" stroke-width="1.5"/>
    ${drawShape(`${drawCrossSection('tint', '#634545')}<path d="${scatterSegments(14, 10, 10, 1.5)}" stroke="#CFA9E8" stroke-width="1.1"/>`, [17, 7, 0, 0.9], [3, 15])}`,
  jicama: () => `
    <path d="M-4-24-1-24C0-15 10-18 18-11 29-1 20 18 3 18-10 22-30 16-30 1-30-17-8-14-4-24z" fill="shade(tint)"/>
    <path d="M-14-10Q-23 1-15 15M7-11q6 6 5 14" stroke="dark(tint)" stroke-width="2" opacity=".5"/>
    ${drawShape(`<path d="${scatterSegments(22, 21, 14, 1.6)}" stroke="#9A7245" stroke-width=".9"/>`, [-4, 1])}
    ${drawShape(drawCrossSection('#FFFBF0', 'dark(tint)'), [15, 15])}`,
  lotus_root: () => `
    <g transform="translate(-2 -9) rotate(-28)">
      <path d="M-30 0H30" stroke="#8F6A45" stroke-width="7"/>
      <rect x="-30" y="-11" width="30" height="22" rx="11" fill="shade(tint)"/>
      <rect x="2" y="-10" width="28" height="20" rx="10" fill="shade(tint)"/>
    </g>
    ${drawShape(LOTUS_SLICE, [11, 11, 10, 1.28])}`,
  water_chestnut: () => `
    ${drawShape(WATER_CHESTNUT, [7, -8, 14], [-14, 10, -14])}
    <path d="M2 15v6c0 10 27 10 27 0v-6z" fill="cylinder(#F1EAD3)"/>
    <ellipse cx="15.5" cy="15" rx="13.5" ry="7.5" fill="#FFFCF0" stroke="#DDD0AE" stroke-width=".7"/>`,
  bamboo_shoot: () => `
    <g transform="rotate(22)">
      <path d="M-3-20-7-29 0-25 2-33 4-24 9-27 5-17z" fill="shade(#8DB548)"/>
      <path d="M0-27C10-14 16 4 17 22H-17C-16 4-10-14 0-27z" fill="shade(#D9B568)"/>
      <path d="M8-15C14-3 16 8 17 22H-15C-13 6-4-8 8-15z" fill="shade(tint)"/>
      <path d="M-12-6C2 0 11 10 15 22H-17Q-17 6-12-6z" fill="shade(#A06F40)"/>
      <path d="M16 5 17 22H-8Q2 10 16 5z" fill="shade(#8A5A38)"/>
      <ellipse cy="22" rx="17" ry="7" fill="shade(#FAEFC6)"/>
      <ellipse cy="22" rx="9" ry="3.4" stroke="#DFC78A" stroke-width="1.2"/>
    </g>`,
  daikon: () => `
    <g transform="rotate(42)">
      ${drawShape(drawLeaf('#55AE48'), [-2, -18, -32, 0.9], [2, -18, 32, 0.9], [0, -19])}
      <path d="M0-21C14-21 12 0 11 14 10 28 3 32 0 40-3 32-10 28-11 14-12 0-14-21 0-21z" fill="shade(tint)" stroke="#D6D0BC" stroke-width=".7"/>
      <ellipse cy="-14" rx="10" ry="8" fill="glow(#A5D05C)"/>
      <path d="M-10-1h5M5 7h5M-8 16h5" stroke="#CFC6AC" stroke-width="1.2"/>
    </g>`,
  kohlrabi: () => `
    <g transform="rotate(14)">
      ${drawTube('M1 0v-15M0 26l-1 5', 3)}
      <ellipse cy="11" rx="20" ry="16.5" fill="shade(tint)"/>${drawHighlight(7, 4, 8)}
      ${drawTube('M-15 11Q-21 0-15-12M15 11Q21 0 15-12M-5 15Q-9 6-8-4M6 5 8-6', 3.2)}
      ${drawShape(drawLeaf('#449A58'), [-16, -7, -16, 1.1], [16, -7, 10, 1.1], [1, -9, 0, 1.1])}
    </g>`,
};
