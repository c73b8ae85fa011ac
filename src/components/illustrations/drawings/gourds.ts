import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight } from './sharedShapes';

const BITTER_MELON = `
  ${drawTube('M0-27q0-5 3-7', 2.4)}
  <path d="M0-29C14-18 14 16 0 33-14 16-14-18 0-29z" fill="dark(tint)"/>
  ${drawTube(scatterSegments(58, 9, 26, 0.8), 4)}`;

const RIDGE_GOURD = `
  ${drawTube('M0-31v-5', 2.6, '#8A9445')}
  <path d="M-3-32H3C5-14 11 4 9 22Q7 32 0 35-7 32-9 22C-11 4-5-14-3-32z" fill="cylinder(tint)"/>
  <path d="M0-30V33M-2-26C-4-6-9 16-2 32M2-26C4-6 9 16 2 32" stroke="#356B35" stroke-width="1.2"/>`;

export const GOURD_DRAWINGS = {
  bottle_gourd: () => `
    <g transform="rotate(40)">
      ${drawTube('M0-30q-1-5 3-7', 3.4, '#6E9440')}
      <path d="M0-32C11-32 7-14 10-2 19 28 9 35 0 35S-19 28-10-2C-7-14-11-32 0-32z" fill="shade(tint)"/>
      <path d="M3-24C3-8 8 6 8 18" stroke="#FFFFFF" stroke-width="2.4" opacity=".4"/>
    </g>`,
  bitter_melon: () => `
    ${drawShape(BITTER_MELON, [-4, -3, 42, 1.08])}
    <g transform="translate(18 18)">
      <circle r="10" stroke="tint" stroke-width="5" stroke-dasharray=".1 5.1"/>
      <circle r="7" fill="#FAF6DC" stroke="#C5E29A" stroke-width="5"/>
    </g>`,
  ridge_gourd: () => drawShape(RIDGE_GOURD, [-6, -5, 40, 0.92], [7, 6, 48, 0.92]),
  winter_melon: () => `
    <g transform="translate(-3 -7) rotate(-22)">
      ${drawTube('M26 0h5', 3, '#8A9445')}
      <rect x="-27" y="-17" width="54" height="34" rx="16" fill="shade(tint)"/>
      <ellipse cy="-3" rx="25" ry="13" fill="glow(#E6F2EA)"/>
    </g>
    <g transform="translate(13 14)">
      <circle r="16" fill="shade(#F5FAE8)" stroke="dark(tint)" stroke-width="2.4"/>
      <circle r="7.5" fill="#E2E4BC"/>
      <path d="${scatterSegments(8, 6, 6, 1.6)}" stroke="#CFB272" stroke-width="1.7"/>
    </g>`,
  chayote: () => `
    <g transform="rotate(24)">
      <path d="M0-26C14-31 14-13 20-1 28 18 12 32 0 25-12 32-28 18-20-1-14-13-14-31 0-26z" fill="shade(tint)"/>
      <path d="M0 24C-2 8 2-6 0-24M-5 25C-15 16-11 2-8-8M5 25C15 16 12 4 10-4" stroke="dark(tint)" stroke-width="1.6"/>
      ${drawHighlight(7, -10, 8)}
    </g>`,
  kabocha: () => `
    ${drawTube('M-3-19l1-6', 6, '#B59A62')}
    <ellipse cx="-3" cy="-1" rx="27" ry="20" fill="shade(tint)"/>
    <path d="M-6-18C-24-14-26 4-18 13M-4-18Q-14 0-8 17M-1-18Q8-4 5 14M2-18Q19-12 18 4" stroke="#9CC08A" stroke-width="1.5" stroke-dasharray="4 2.5"/>
    <path d="M-8 18C0 36 30 28 29 5L20 8C17 17 8 19 1 15z" fill="shade(#F9A82E)"/>
    <path d="M-8 18C0 36 30 28 29 5" stroke="tint" stroke-width="2.6"/>`,
  acorn_squash: () => `
    ${drawTube('M0-20l2-8', 5.5, '#A58F58')}
    <path d="M0-19C-36-32-35 16 0 29 35 16 36-32 0-19z" fill="shade(tint)"/>
    <path d="M0-20C-26-28-22 16 0 30 22 16 26-28 0-20z" fill="shade(tint)" stroke="dark(tint)"/>
    <path d="M0-21C-12-20-9 18 0 31 9 18 12-20 0-21z" fill="shade(tint)" stroke="dark(tint)"/>
    <ellipse cx="-12" cy="1" rx="10" ry="14" fill="glow(#FFA526)"/>
    <ellipse cx="-12" cy="1" rx="6" ry="10" fill="glow(#FFA526)"/>${drawHighlight(12, -10, 6)}`,
};
