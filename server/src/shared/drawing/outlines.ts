import { formatPoint } from './primitives.ts';

// Each function returns path data that is centered on the origin.

/** The steps of the R2 sequence, whose points cover a square evenly without forming a grid. */
const R2_STEP_X = 0.7548777;
const R2_STEP_Y = 0.5698403;

export function traceOval(radiusX: number, radiusY = radiusX, x = 0, y = 0): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function traceBox(width: number, height: number, cornerRadius: number): string {
  const [x, y] = [width / 2, height / 2];
  const [innerX, innerY] = [x - cornerRadius, y - cornerRadius];
  return `M${-innerX} ${-y}H${innerX}Q${x} ${-y} ${x} ${-innerY}V${innerY}Q${x} ${y} ${innerX} ${y}H${-innerX}Q${-x} ${y} ${-x} ${innerY}V${-innerY}Q${-x} ${-y} ${-innerX} ${-y}z`;
}

/** An oval whose radius varies smoothly by up to the ratio `roughness`. */
export function traceLump(
  radiusX: number,
  radiusY: number,
  roughness = 0.16,
  pointCount = 9,
): string {
  function getPoint(index: number): [x: number, y: number] {
    const angle = (2 * Math.PI * index) / pointCount;
    const ratio = 1.03 + roughness * Math.sin((index % pointCount) ** 2 * 1.7 + radiusX);
    return [Math.cos(angle) * radiusX * ratio, Math.sin(angle) * radiusY * ratio];
  }
  function formatMidpoint(index: number, otherIndex: number): string {
    const [[x, y], [otherX, otherY]] = [getPoint(index), getPoint(otherIndex)];
    return `${((x + otherX) / 2).toFixed(1)} ${((y + otherY) / 2).toFixed(1)}`;
  }
  const curves = Array.from(
    { length: pointCount },
    (_value, index) =>
      `Q${formatMidpoint(index + 1, index + 1)} ${formatMidpoint(index + 1, index + 2)}`,
  );
  return `M${formatMidpoint(0, 1)}${curves.join('')}z`;
}

/** An oval whose edge consists of `lobeCount` arcs. */
export function traceScallops(radiusX: number, radiusY: number, lobeCount: number): string {
  const lobeRadius = ((1.75 * (radiusX + radiusY)) / lobeCount).toFixed(1);
  const arcs = Array.from({ length: lobeCount }, (_value, index) => {
    const point = formatPoint((2 * Math.PI * (index + 1)) / lobeCount, radiusX, radiusY);
    return `A${lobeRadius} ${lobeRadius} 0 0 1 ${point}`;
  });
  return `M${radiusX} 0${arcs.join('')}z`;
}

/** A sector with its arc at the top and its apex at the bottom. */
export function traceSector(width: number, height: number): string {
  const [x, y] = [width / 2, height / 2];
  const cornerY = (y - Math.sqrt(height ** 2 - x ** 2)).toFixed(1);
  return `M0 ${y}L${-x} ${cornerY}A${height} ${height} 0 0 1 ${x} ${cornerY}z`;
}

/** Half the width and half the height of a rectangle. */
export type Extent = readonly [x: number, y: number];

/**
 * Spreads `marks`, which are relative path data, over a rectangle: one per `areaPerMark` square
 * units. Another `areaPerMark` also gives other positions.
 */
export function scatterMarks(
  [extentX, extentY]: Extent,
  areaPerMark: number,
  ...marks: string[]
): string {
  const count = Math.ceil((4 * extentX * extentY) / areaPerMark);
  const placedMarks = Array.from({ length: count }, (_value, index) => {
    const step = index + areaPerMark;
    const x = (((step * R2_STEP_X + 0.09 * Math.sin(step ** 2)) % 1) * 2 - 1) * extentX;
    const y = (((step * R2_STEP_Y) % 1) * 2 - 1) * extentY;
    return `M${x.toFixed(1)} ${y.toFixed(1)}${marks[index % marks.length]}`;
  });
  return placedMarks.join('');
}
