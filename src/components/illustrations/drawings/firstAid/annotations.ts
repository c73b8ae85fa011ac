import { drawShape } from '@shared/drawing/primitives';
import { drawLine, drawPart, mirrorShape, PAINTS } from './bodyParts';
import { FIST, OPEN_HAND } from './hands';
import { drawChildFace } from './heads';

const ACCENT_COLOR = '#DD3F22';
const BONE = { fill: '#FFF8E4', line: '#C8921F' };

/** Marks the point of contact. */
export function drawTarget(x: number, y: number, radius = 4.5): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${ACCENT_COLOR}" stroke="#FFFFFF" stroke-width="1.4"/>`;
}

function drawArrow(pathData: string): string {
  return `${drawLine(pathData, '#FFFFFF', 3)}<path d="${pathData}" fill="${ACCENT_COLOR}"/>`;
}

/** Points down, with its tip at the origin. */
export const STRAIGHT_ARROW = drawArrow('M0 0L-9-13H-3.5V-36H3.5V-13H9Z');

/** Sweeps left and then up, to its tip at the origin. */
export const IN_AND_UP_ARROW = drawArrow(
  'M0 0L14 10L8.5 12C13 24 24 29 40 29V36C20 36 7 29 2 14.5L-4 17Z',
);

function drawInset(markup: string): string {
  return `<circle r="42" fill="#FFFFFF"/>${markup}<circle r="42" stroke="#9CC4DC" stroke-width="2"/>`;
}

/** The edges of the shirt, arms and neck lie on the inset's circle. */
const INSET_TORSO = [
  drawPart('M-9-41Q0-43 9-41L10-28H-10Z', PAINTS.childSkin),
  drawPart('M-40-8L-42 2Q-41 14-35 23L-27-4ZM40-8L42 2Q41 14 35 23L27-4Z', PAINTS.childSkin),
  drawPart(
    'M-11-34Q0-26 11-34C20-31 28-30 33-25Q39-17 41.5-6L27-1L24-7C24 8 26 20 25 33.7A42 42 0 0 1-25 33.7C-26 20-24 8-24-7L-27-1L-41.5-6Q-39-17-33-25C-28-30-20-31-11-34Z',
    PAINTS.childShirt,
  ),
].join('');

const SHOULDER_BLADE = drawPart('M8-20C12-22 19-22 22-19C22-11 17-3 12 1C9-3 7-13 8-20Z', BONE);
const RIBS = drawLine(
  'M3-22Q11-20 18-23M3-15Q12-12 20-16M3-7Q12-3 20-7M3 0Q12 6 20 2M2 5Q10 15 20 15',
  BONE.fill,
  2.8,
);
const RIB_CAGE =
  RIBS + mirrorShape(RIBS) + drawPart('M-4-26H4L3-19L3.6 4L0 10L-3.6 4L-3-19Z', BONE);
const NAVEL = drawLine('M-2 31a2 2 0 1 0 4 0a2 2 0 1 0-4 0', '#8F5733', 1.2);
const NIPPLE_LINE =
  '<path d="M-15-11.5H15" stroke="#8F5733" stroke-dasharray="2 2.5"/>' +
  drawLine('M-15.5-11.5h.1M15.5-11.5h.1', '#8F5733', 3.6);

export const SHOULDER_BLADES_INSET = drawInset(
  INSET_TORSO +
    `<path d="M0-26V38" stroke="${BONE.fill}" stroke-width="3.5" stroke-dasharray="2 5"/>` +
    SHOULDER_BLADE +
    mirrorShape(SHOULDER_BLADE) +
    drawTarget(0, -11, 5.5),
);

export const BREASTBONE_INSET = drawInset(
  INSET_TORSO + RIB_CAGE + NIPPLE_LINE + NAVEL + drawTarget(0, -5.5, 5),
);

export const ABDOMEN_INSET = drawInset(INSET_TORSO + RIB_CAGE + NAVEL + drawTarget(0, 21.5, 5.5));

export const HAND_HEEL_INSET = drawInset(
  drawPart('M-8.4 22L-9 41Q0 43 9 41L8.4 22', PAINTS.adultSkin) +
    drawShape(
      OPEN_HAND + drawLine('M17-7Q11-3 9-3M18 8Q16 2 19-3', PAINTS.adultSkin.line, 0.6),
      [0, 22, -90, 1.4],
    ) +
    `<ellipse cx="1" cy="15" rx="9" ry="5.5" fill="${ACCENT_COLOR}" stroke="#FFFFFF" stroke-width="1.4"/>`,
);

export const CLASPED_FIST_INSET = drawInset(
  drawPart(
    'M-22-4L-42 1Q-42 10-38 18L-18 10M30 .5L41.8 4Q41.2 10 39 15.6L28 12.4',
    PAINTS.adultSkin,
  ) +
    drawShape(FIST, [-22, 3.5, -15, 1.25]) +
    drawShape(mirrorShape(OPEN_HAND), [31, 7, 16, 1]),
);

function drawSeal(centerY: number, radiusY: number): string {
  return `<ellipse cy="${centerY}" rx="11.5" ry="${radiusY}" fill="${ACCENT_COLOR}" fill-opacity=".14" stroke="${ACCENT_COLOR}" stroke-width="2.2"/>`;
}

export const MOUTH_AND_NOSE_INSET = drawInset(
  drawShape(drawChildFace('infant'), [0, 0, 0, 1.6]) + drawSeal(16, 11.5),
);

/** The arrows close the nostrils. */
export const MOUTH_INSET = drawInset(
  drawShape(drawChildFace('child'), [0, 0, 0, 1.6]) +
    drawSeal(22, 6.5) +
    drawShape(STRAIGHT_ARROW, [-5.5, 10, -90, 0.4], [5.5, 10, 90, 0.4]),
);
