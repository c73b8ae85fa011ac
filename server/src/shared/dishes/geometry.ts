import { GOLDEN_ANGLE, type Transform } from '../drawing/primitives.ts';

/** An ellipse in canvas coordinates. */
export type Area = readonly [x: number, y: number, radiusX: number, radiusY: number];

/** Alternative layouts of the items on a plate. */
export type Arrangements = readonly [Transform[], ...Transform[][]];

type Point = readonly [x: number, y: number];

/** The vertical foreshortening of a shape that lies on the table. */
const TABLE_TILT = 0.68;

const POINT_PATTERN = /([A-Za-z]*)(-?[\d.]+) (-?[\d.]+)/g;

/** Returns a number from 0 to 1 that depends only on the two integers. */
function getNoise(seed: number, index: number): number {
  const mixed = Math.imul(seed ^ Math.imul(index + 1, 0x9e3779b1), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

/** Choices with different values of `index` are independent. */
export function pickOption<T>(options: readonly [T, ...T[]], seed: number, index: number): T {
  return options[Math.floor(getNoise(seed, -index - 2) * options.length)] ?? options[0];
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function createProjection(
  [x, y, degrees = 0, scale = 1]: Transform,
  tilt: number,
): (x: number, y: number) => Point {
  const cosine = Math.cos((degrees * Math.PI) / 180) * scale;
  const sine = Math.sin((degrees * Math.PI) / 180) * scale;
  return (pointX, pointY) => [
    roundCoordinate(x + pointX * cosine - pointY * sine),
    roundCoordinate(y + (pointX * sine + pointY * cosine) * tilt),
  ];
}

/**
 * Returns one copy of `pathData` per transform as a single path, so that any number of pieces
 * costs one SVG node. `pathData` has only M, L, Q, C and z, with a space between numbers.
 */
export function projectPath(
  pathData: string,
  transforms: readonly Transform[],
  tilt = TABLE_TILT,
): string {
  const points = [...pathData.matchAll(POINT_PATTERN)].map(([, command, x, y]) => ({
    prefix: command || ' ',
    x: Number(x),
    y: Number(y),
  }));
  const suffix = pathData.endsWith('z') ? 'z' : '';
  let result = '';
  for (const transform of transforms) {
    const projectPoint = createProjection(transform, tilt);
    for (const { prefix, x, y } of points) result += prefix + projectPoint(x, y).join(' ');
    result += suffix;
  }
  return result;
}

/** Spreads `count` transforms evenly over `area`, each with its own rotation and size. */
export function scatterTransforms(
  [x, y, radiusX, radiusY]: Area,
  count: number,
  seed: number,
  scale = 1,
): Transform[] {
  const startAngle = getNoise(seed, count) * 2 * Math.PI;
  return Array.from({ length: count }, (_value, index) => {
    const noise = getNoise(seed, index);
    const distance = Math.sqrt((index + 0.4) / count);
    const angle = startAngle + index * GOLDEN_ANGLE + noise * 0.25;
    return [
      x + Math.cos(angle) * distance * radiusX,
      y + Math.sin(angle) * distance * radiusY,
      noise * 3600,
      scale * (0.88 + noise * 0.24),
    ];
  });
}

/** Scatters over `area` of each item. `area` is in the item's own coordinates. */
export function scatterOnItems(
  items: readonly Transform[],
  area: Area,
  countPerItem: number,
  seed: number,
): Transform[] {
  return items.flatMap((item, index) => {
    const projectPoint = createProjection(item, TABLE_TILT);
    return scatterTransforms(area, countPerItem, seed + index).map(
      ([x, y, degrees, scale]): Transform => [...projectPoint(x, y), degrees, scale],
    );
  });
}

export function offsetTransforms(transforms: readonly Transform[], offsetY: number): Transform[] {
  return transforms.map(([x, y, degrees, scale]) => [x, y + offsetY, degrees, scale]);
}

export function scaleTransforms(transforms: readonly Transform[], ratio: number): Transform[] {
  return transforms.map(([x, y, degrees, scale = 1]) => [x, y, degrees, scale * ratio]);
}

export function scaleArea([x, y, radiusX, radiusY]: Area, ratio: number): Area {
  return [x, y, radiusX * ratio, radiusY * ratio];
}

/** Returns a part of `area`. The offsets are ratios of its radii. */
export function getSubarea(
  [x, y, radiusX, radiusY]: Area,
  offsetX: number,
  offsetY: number,
  ratio: number,
): Area {
  return scaleArea([x + offsetX * radiusX, y + offsetY * radiusY, radiusX, radiusY], ratio);
}

/** Fits `pathData`, which is drawn within a radius of 40, to `area`. */
export function fitPath(pathData: string, [x, y, radiusX, radiusY]: Area, degrees = 0): string {
  return projectPath(pathData, [[x, y, degrees, radiusX / 40]], radiusY / radiusX);
}

/** A rounded rectangle that `projectPath` accepts. */
export function traceSlab(width: number, height: number, cornerRadius: number): string {
  const [x, y] = [width / 2, height / 2];
  const [innerX, innerY] = [x - cornerRadius, y - cornerRadius];
  return `M${innerX} ${-y}Q${x} ${-y} ${x} ${-innerY}L${x} ${innerY}Q${x} ${y} ${innerX} ${y}L${-innerX} ${y}Q${-x} ${y} ${-x} ${innerY}L${-x} ${-innerY}Q${-x} ${-y} ${-innerX} ${-y}z`;
}
