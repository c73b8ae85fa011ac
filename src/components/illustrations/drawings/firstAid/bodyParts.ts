import { drawShape } from '@shared/drawing/primitives';

export type Point = readonly [x: number, y: number];
type Joint = readonly [x: number, y: number, radius: number];
type Paint = { fill: string; line: string };

/** The adult's skin is darker than the child's, so that a hand stands out wherever it rests. */
export const PAINTS = {
  adultSkin: { fill: '#CF9265', line: '#8F5733' },
  adultHair: { fill: '#6A4130', line: '#47291D' },
  adultShirt: { fill: '#58B5AB', line: '#2C7F78' },
  adultPants: { fill: '#6479A8', line: '#41537E' },
  childSkin: { fill: '#FBD5B3', line: '#C98F66' },
  childHair: { fill: '#A56B40', line: '#7A4926' },
  childShirt: { fill: '#FFD362', line: '#C8921F' },
  childPants: { fill: '#A892DB', line: '#7560AD' },
  furniture: { fill: '#E3C49A', line: '#AE8A5A' },
  floor: { fill: 'tint', line: 'tint' },
} satisfies Record<string, Paint>;

/** An open `pathData` leaves a gap in the outline, where the part joins the one under it. */
export function drawPart(pathData: string, { fill, line }: Paint): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${line}" stroke-width="1.1"/>`;
}

export function drawLine(pathData: string, color: string, width = 1): string {
  return `<path d="${pathData}" stroke="${color}" stroke-width="${width}"/>`;
}

export function mirrorShape(markup: string): string {
  return `<g transform="scale(-1 1)">${markup}</g>`;
}

function formatRimPoint([x, y, radius]: Joint, angle: number): string {
  return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
}

/** Returns path data of the convex hull of two joints' circles. */
function buildSegmentPath(start: Joint, end: Joint): string {
  const [startX, startY, startRadius] = start;
  const [endX, endY, endRadius] = end;
  const direction = Math.atan2(endY - startY, endX - startX);
  const spread = Math.acos((startRadius - endRadius) / Math.hypot(endX - startX, endY - startY));
  const startArc = `A${startRadius} ${startRadius} 0 0 1 `;
  const endArc = `A${endRadius} ${endRadius} 0 0 1 `;
  return [
    `M${formatRimPoint(start, direction - spread)}L${formatRimPoint(end, direction - spread)}`,
    endArc + formatRimPoint(end, direction),
    endArc + formatRimPoint(end, direction + spread),
    `L${formatRimPoint(start, direction + spread)}`,
    startArc + formatRimPoint(start, direction + Math.PI),
    startArc + formatRimPoint(start, direction - spread),
  ].join('');
}

/** Draws one outlined, tapering shape through `joints`: a limb, a finger or a torso. */
export function drawLimb(paint: Paint, ...joints: Joint[]): string {
  const pathData = joints
    .map((joint, index) => {
      const nextJoint = joints[index + 1];
      return nextJoint ? buildSegmentPath(joint, nextJoint) : '';
    })
    .join('');
  return `${drawLine(pathData, paint.line, 2.1)}<path d="${pathData}" fill="${paint.fill}"/>`;
}

function drawSleeve(paint: Paint, [x, y]: Point, [elbowX, elbowY]: Point, radius: number): string {
  const degrees = Math.round((Math.atan2(elbowY - y, elbowX - x) * 180) / Math.PI);
  const length = radius * 2.25;
  const shoulder = `<circle r="${radius - 0.5}" fill="${paint.fill}"/>`;
  const cuff = `M0 -${radius}H${length}q2 ${radius} 0 ${radius * 2}H0`;
  return drawShape(shoulder + drawPart(cuff, paint), [x, y, degrees]);
}

/** Ends at the wrist, which one of the hands then covers. */
export function drawAdultArm(shoulder: Point, elbow: Point, wrist: Point): string {
  return (
    drawLimb(PAINTS.adultSkin, [...shoulder, 10], [...elbow, 8.4], [...wrist, 5.5]) +
    drawSleeve(PAINTS.adultShirt, shoulder, elbow, 12)
  );
}

const CHILD_HAND =
  drawPart(
    'M-1-4.5C2-5 3-8 6-8.5C8.5-8.5 8-6 7-4.6C11-5 14.5-4 14.5-2.2C16-1 15.5 1 14.3 1.6C14.5 4 11 5.5 7 5.5C4 5.5 2 5 -1 4.5',
    PAINTS.childSkin,
  ) + drawLine('M14.3-2L10-1.8M14.2 1.6L10 1.6', PAINTS.childSkin.line, 0.7);

export function drawChildArm(shoulder: Point, elbow: Point, wrist: Point): string {
  const degrees = Math.round(
    (Math.atan2(wrist[1] - elbow[1], wrist[0] - elbow[0]) * 180) / Math.PI,
  );
  return (
    drawLimb(PAINTS.childSkin, [...shoulder, 5.5], [...elbow, 5.6], [...wrist, 4]) +
    drawShape(CHILD_HAND, [...wrist, degrees]) +
    drawSleeve(PAINTS.childShirt, shoulder, elbow, 7.5)
  );
}

/** Seen from the side, with the ankle at the origin and the toes to the right. */
export const CHILD_FOOT = drawPart(
  'M-4.9-1C-5 2-7 5-5.5 7.5C-4 9.5 1 8.5 5 8.8C9 9.2 15 9.5 15 6.3C15 3.5 9 3.5 4.9-1',
  PAINTS.childSkin,
);

export function drawBabyLeg(hip: Point, knee: Point, ankle: Point): string {
  return drawLimb(PAINTS.childSkin, [...hip, 10], [...knee, 7.2], [...ankle, 4.4]);
}

export function drawChildLeg(hip: Point, knee: Point, ankle: Point): string {
  return drawLimb(PAINTS.childPants, [...hip, 14], [...knee, 9.5], [...ankle, 6.5]);
}

/** Faces right, with the shoulder at the origin and the hip 96 below it. */
export const ADULT_SIDE_TORSO =
  drawLimb(PAINTS.adultSkin, [3, -8, 9], [6, -32, 8]) +
  drawPart(
    'M-8-19C-2-14 7-11 14-12C21-3 28 10 27 25C26 40 22 60 25 88C10 96-12 96-26 90C-23 70-20 56-22 34C-24 12-21-8-8-19Z',
    PAINTS.adultShirt,
  ) +
  drawLine('M-15 58Q-11 68-2 73M-17 72Q-14 78-9 81', PAINTS.adultShirt.line, 0.7);

/** Leans toward the viewer. The shoulders are 30 to each side of the origin. */
export const ADULT_FRONT_TORSO =
  drawLimb(PAINTS.adultShirt, [-30, 1, 11.5], [30, 1, 11.5]) +
  drawPart(
    'M-12-17C-20-14-31-14-37-9C-44-2-38 14-32 24C-30 40-28 50-31 66C-14 74 14 74 31 66C28 50 30 40 32 24C38 14 44-2 37-9C31-14 20-14 12-17Z',
    PAINTS.adultShirt,
  ) +
  drawPart('M-9-28V-19L-13-16C-11 3 11 3 13-16L9-19V-28', PAINTS.adultSkin);

/** Faces right, with the shoulder at the origin and the hem 56 below it. */
export const CHILD_SIDE_TORSO =
  drawLimb(PAINTS.childSkin, [1, -6, 7], [2, -22, 7]) +
  drawPart(
    'M-7-13Q1-8 9-10C16-2 18 10 19 24C21 36 21 46 19 56Q0 61-18 55C-16 42-15 32-16 20C-17 6-15-6-7-13Z',
    PAINTS.childShirt,
  );
