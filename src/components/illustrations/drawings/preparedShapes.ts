import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';

/** Spots of `width`, spread over an ellipse: browning, pores or spice. */
export function drawSpecks(
  count: number,
  [radiusX, radiusY]: readonly [number, number],
  width: number,
  color = 'dark(tint)',
): string {
  const pathData = scatterSegments(count, radiusX, radiusY, width / 3);
  return `<path d="${pathData}" stroke="${color}" stroke-width="${width}" opacity=".7"/>`;
}

/** A flat solid with rounded corners, whose top face is `pathData`. */
export function drawSlab(pathData: string, depth: number, color = 'tint'): string {
  const face = `<path d="${pathData}" fill="shade(${color})" stroke="${color}" stroke-width="2"/>`;
  return extrudeShape(face, depth, `dark(${color})`);
}

/** A plate in perspective, as wide as FOOD_CANVAS and centered at y = 7. */
export function drawPlatter(color: string): string {
  return `
    <ellipse cy="9.5" rx="31" ry="19" fill="dark(${color})"/>
    <ellipse cy="7" rx="30" ry="18" fill="${color}" stroke="light(${color})" stroke-width="3"/>`;
}

/** A bowl with a level surface in the tint. `topping` is centered on the surface. */
export function drawSoupBowl(bowlColor: string, topping: string): string {
  return `
    <rect x="-12" y="21" width="24" height="7" rx="3" fill="dark(${bowlColor})"/>
    <path d="M-31-7C-30 35 30 35 31-7z" fill="shade(${bowlColor})"/>
    <ellipse cy="-7" rx="30" ry="16" fill="dark(${bowlColor})" stroke="light(${bowlColor})" stroke-width="2.4"/>
    <ellipse cy="-5.4" rx="27" ry="13.3" fill="shade(tint)"/>
    ${drawShape(topping, [0, -6])}`;
}

/** An ear of corn in its husk, 26 high. */
export const CORN_EMBLEM = `
  ${drawTube('M0-8V6', 10, '#F7C531')}
  <path d="M-1.6-11V6M1.8-11V6M-4-7h8M-4-3h8M-4 1h8" stroke="#D9941C" stroke-width=".6"/>
  <path d="M0 13C-9 11-6 2-10-3-3-2 0 4 0 8 0 4 3-2 10-3 6 2 9 11 0 13z" fill="shade(#62B447)"/>`;
