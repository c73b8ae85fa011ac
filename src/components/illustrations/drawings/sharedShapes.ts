import { drawShape, scatterSegments } from '@shared/drawing/primitives';

/** A soft specular highlight centered at `x`, `y`. */
export function drawHighlight(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="glow(#FFFFFF)" opacity=".75"/>`;
}

export function drawSphere(radius: number, color = 'tint'): string {
  const highlight = drawHighlight(Math.round(radius * 0.35), Math.round(radius * -0.4), radius / 2);
  return `<circle r="${radius}" fill="shade(${color})"/>${highlight}`;
}

/** A leaf of length 20 that points up from the origin. */
export function drawLeaf(color = '#6DBE3F'): string {
  return `
    <path d="M0 0C-9-3-8-14 0-20 8-14 9-3 0 0z" fill="shade(${color})"/>
    <path d="M0-1v-13" stroke="light(${color})" stroke-width=".9"/>`;
}

/** A cube 24 wide and 26 high. */
export function drawCube(color = 'tint'): string {
  return `
    <path d="M-10.5-6 0-11 10.5-6V6L0 11.5-10.5 6z" fill="dark(${color})" stroke="dark(${color})" stroke-width="3"/>
    <path d="M10.4-6V6L.8 11V-2z" fill="${color}" stroke="${color}" stroke-width="2"/>
    <path d="M-10-6.2 0-11 10-6.2 0-1.5z" fill="light(${color})" stroke="light(${color})" stroke-width="2"/>`;
}

/** A crescent with skin on its outer edge, 54 long. */
export const WEDGE = `
  <path d="M-26-6C-20 17 20 17 26-6z" fill="dark(tint)" stroke="dark(tint)" stroke-width="2.5"/>
  <path d="M-26-6C-18 14 18 14 26-6z" fill="shade(tint)"/>
  <path d="M-26-6.5Q0-12 26-6.5 0 3-26-6.5z" fill="light(tint)" stroke="tint" stroke-width=".8"/>`;

/** A browned patty in perspective, 36 wide. */
export const PATTY = `
  <path d="M-18-3c-3 22 39 22 36 0z" fill="dark(tint)"/>
  <ellipse cy="-2" rx="18" ry="11" fill="shade(tint)"/>
  <ellipse cy="-2" rx="16" ry="9.5" fill="glow(#B8651F)"/>
  ${drawShape(`<path d="${scatterSegments(14, 14, 8, 1)}" stroke="light(tint)" stroke-width="1.3"/>`, [0, -2])}`;

export const HERB_GARNISH = drawShape(drawLeaf('#55AE45'), [0, 0, -55, 0.5], [0, 0, 40, 0.62]);

/** A teardrop seed or nut of length 28 that points up. */
export function drawSeed(color = 'tint'): string {
  return `
    <path d="M0-15C7-10 10-1 9 5 7 16-7 16-9 5-10-1-7-10 0-15z" fill="shade(${color})"/>
    ${drawHighlight(2, -1, 5)}`;
}
