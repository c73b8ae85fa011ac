import { mixColors } from '../drawing/colors.ts';
import { traceOval, traceScallops } from '../drawing/outlines.ts';
import { drawShape, fillPath, strokePath } from '../drawing/primitives.ts';
import { projectPath, traceSlab, type Area } from './geometry.ts';
import type { Glaze } from './glazes.ts';

/** Where the food lies. `area` is the ellipse within `outline`. */
export interface Surface {
  area: Area;
  outline: string;
}

interface Vessel extends Surface {
  markup: string;
}

export type VesselBuilder = (glaze: Glaze) => Vessel;

const PLATE_AREA: Area = [0, 1, 38, 25];

function traceArea([x, y, radiusX, radiusY]: Area): string {
  return traceOval(radiusX, radiusY, x, y);
}

function traceTray(width: number, height: number, cornerRadius: number, y: number): string {
  return projectPath(traceSlab(width, height, cornerRadius), [[0, y]], 1);
}

function drawTableShadow(area: Area): string {
  return fillPath(traceArea(area), '#2E1C10', 0.12);
}

function drawBand(pathData: string, { pattern }: Glaze): string {
  return `<path d="${pathData}" ${pattern} stroke-opacity=".85"/>`;
}

function getWallColor({ well, shadow }: Glaze): string {
  return mixColors(well, shadow, 0.45);
}

/** Adds a rim and an inner wall to `body`. The food lies 2 units below the rim. */
function buildRoundVessel(body: string, glaze: Glaze, rim: Area): Vessel {
  const [x, y, radiusX, radiusY] = rim;
  const area: Area = [x, y + 2, radiusX - 5, radiusY - 4.5];
  const opening =
    fillPath(traceArea(rim), glaze.rim) +
    fillPath(traceArea([x, y, radiusX - 3, radiusY - 2.5]), getWallColor(glaze));
  return {
    markup: drawTableShadow([x, 32, radiusX - 8, 7]) + body + opening,
    area,
    outline: traceArea(area),
  };
}

function buildRoundBowl(glaze: Glaze): Vessel {
  const body =
    fillPath(traceOval(18, 6, 0, 31), glaze.shadow) +
    fillPath('M-46-10C-46 17-27 34 0 34S46 17 46-10z', `matte(${glaze.body})`) +
    drawBand('M-37 12.5Q-23 26 0 26T37 12.5', glaze);
  return buildRoundVessel(body, glaze, [0, -10, 46, 27]);
}

function buildFlutedBowl(glaze: Glaze): Vessel {
  const body =
    fillPath('M-15 28h30l2 6c-5 5-29 5-34 0z', glaze.shadow) +
    fillPath('M-47-10C-43 12-24 33 0 33S43 12 47-10z', `matte(${glaze.body})`) +
    strokePath(
      'M-35 8l7 11M-23 14l5 11M-8 17l2 12M8 17l-2 12M23 14l-5 11M35 8l-7 11',
      glaze.rim,
      2.6,
      0.8,
    );
  return buildRoundVessel(body, glaze, [0, -12, 47, 26]);
}

function buildEaredBowl(glaze: Glaze): Vessel {
  const body =
    strokePath('M-42-8H42', glaze.shadow, 15) +
    strokePath('M-43-10H43', glaze.rim, 13) +
    fillPath('M-42-8C-43 21-27 35 0 35S43 21 42-8z', `matte(${glaze.body})`) +
    drawBand('M-35 14Q-23 26.5 0 26.5T35 14', glaze);
  return buildRoundVessel(body, glaze, [0, -8, 42, 26]);
}

function buildShallowBowl(glaze: Glaze): Vessel {
  const area: Area = [0, -2, 39, 24];
  const markup =
    drawTableShadow([0, 29, 38, 9]) +
    fillPath('M-48 0C-44 24-24 35 0 35S44 24 48 0z', glaze.shadow) +
    fillPath(traceOval(49, 32, 0, -3), glaze.body) +
    drawBand(traceOval(44.6, 28.7, 0, -3), glaze) +
    fillPath(traceOval(41, 25.5, 0, -3), getWallColor(glaze));
  return { markup, area, outline: traceArea(area) };
}

function buildPot(glaze: Glaze): Vessel {
  const body =
    strokePath('M-40-12c-11 0-11 14 0 14M40-12c11 0 11 14 0 14', glaze.shadow, 3.4) +
    fillPath('M-43-11L-41 12C-38 43 38 43 41 12L43-11z', `cylinder(${glaze.body})`) +
    strokePath('M-41 3C-30 29 30 29 41 3', glaze.rim, 1.2, 0.8);
  return buildRoundVessel(body, glaze, [0, -11, 43.5, 26.5]);
}

function buildSkillet(glaze: Glaze): Vessel {
  const iron = { ...glaze, rim: '#7C8590', well: '#4C535C', shadow: '#3C424A' };
  const body =
    strokePath('M26-18L43-32', glaze.shadow, 9) +
    strokePath('M26-19.5L43-33.5', glaze.body, 7.5) +
    fillPath('M-48-1C-47 23-27 35-3 35S41 23 42-1z', 'cylinder(#5B636D)');
  return buildRoundVessel(body, iron, [-3, -2, 45, 28]);
}

function buildRamekin(glaze: Glaze): Vessel {
  const body =
    fillPath('M-39-12L-36 17C-31 42 31 42 36 17L39-12z', `cylinder(${glaze.body})`) +
    strokePath(
      'M-33 5l1 14M-25 11l1 14M-15 14.5l.5 15M-5 16v15M5 16v15M15 14.5l-.5 15M25 11l-1 14M33 5l-1 14',
      glaze.shadow,
      1.8,
      0.5,
    );
  return buildRoundVessel(body, glaze, [0, -13, 41, 24]);
}

function buildMug(glaze: Glaze): Vessel {
  const body =
    strokePath('M28-7C50-12 50 19 24 19', glaze.shadow, 5.5) +
    fillPath('M-40-16C-41 18-31 36-4 36S33 18 32-16z', `matte(${glaze.body})`) +
    drawBand('M-35 7Q-24 19-4 19T27 7', glaze);
  return buildRoundVessel(body, glaze, [-4, -16, 36, 22]);
}

/** Stands on a coaster, and shows the food through its side. */
function buildGlass(glaze: Glaze): Vessel {
  const glass = { ...glaze, rim: '#F4FAFC', well: '#DCEBF0', shadow: '#B4CDD6' };
  const body =
    fillPath(traceOval(35, 13, 0, 25), glaze.shadow) +
    fillPath(traceOval(35, 13, 0, 23), glaze.rim) +
    fillPath('M-34-18L-28 22C-25 38 25 38 28 22L34-18z', '#DCEBF0') +
    fillPath('M-31-14L-25.5 20C-22 33 22 33 25.5 20L31-14z', 'cylinder(tint)') +
    strokePath('M23 4L21 19', '#FFFFFF', 3, 0.55);
  return buildRoundVessel(body, glass, [0, -18, 34.5, 21]);
}

function buildRectangularBaker(glaze: Glaze): Vessel {
  const markup =
    fillPath(traceTray(88, 30, 14, 21), '#2E1C10', 0.12) +
    fillPath(traceTray(99, 22, 6, -5), glaze.shadow) +
    fillPath(traceTray(86, 50, 15, 8), `matte(${glaze.body})`) +
    drawBand('M-30 27.5H30', glaze) +
    fillPath(traceTray(88, 55, 13, -5.5), glaze.rim) +
    fillPath(traceTray(81, 49, 11, -5.5), getWallColor(glaze));
  return { markup, area: [0, -4, 40, 23], outline: traceTray(79, 46, 11, -4) };
}

function buildOvalBaker(glaze: Glaze): Vessel {
  const body =
    strokePath('M-42-4H42', glaze.shadow, 15) +
    fillPath('M-45-5L-44 6C-40 43 40 43 44 6L45-5z', `matte(${glaze.body})`) +
    drawBand('M-36 18Q-22 28.5 0 28.5T36 18', glaze);
  return buildRoundVessel(body, glaze, [0, -5, 45.5, 28]);
}

function buildFlatVessel(
  edge: string,
  paint: string,
  sidePaint: string,
  decoration: string,
): Vessel {
  const markup =
    drawTableShadow([0, 12, 45, 27]) +
    drawShape(fillPath(edge, sidePaint), [0, 2.5]) +
    fillPath(edge, paint) +
    decoration;
  return { markup, area: PLATE_AREA, outline: traceArea(PLATE_AREA) };
}

function drawWell(glaze: Glaze): string {
  return (
    fillPath(traceOval(41, 27), getWallColor(glaze)) +
    fillPath(traceOval(40.4, 26.2, 0, 0.8), glaze.well)
  );
}

function buildRoundPlate(glaze: Glaze): Vessel {
  return buildFlatVessel(
    traceOval(49, 33.5),
    glaze.body,
    glaze.shadow,
    drawBand(traceOval(45, 30.3), glaze) + drawWell(glaze),
  );
}

function buildScallopedPlate(glaze: Glaze): Vessel {
  return buildFlatVessel(traceScallops(46, 31.5, 36), glaze.rim, glaze.shadow, drawWell(glaze));
}

function buildPlatter(glaze: Glaze): Vessel {
  const well =
    fillPath(traceTray(86, 56, 26, 0), getWallColor(glaze)) +
    fillPath(traceTray(85, 54.4, 26, 0.8), glaze.well);
  return buildFlatVessel(
    traceTray(95, 64, 31, 0),
    mixColors(glaze.body, glaze.rim, 0.5),
    glaze.shadow,
    well,
  );
}

type VesselSet = readonly [VesselBuilder, ...VesselBuilder[]];

export const VESSEL_SETS = {
  bowls: [buildRoundBowl, buildFlutedBowl, buildEaredBowl],
  wideBowls: [buildShallowBowl, buildRoundBowl, buildFlutedBowl],
  pots: [buildPot, buildSkillet, buildEaredBowl, buildShallowBowl],
  ramekins: [buildRamekin, buildRamekin, buildEaredBowl],
  cups: [buildGlass, buildGlass, buildMug, buildRamekin],
  bakers: [buildRectangularBaker, buildOvalBaker],
  plates: [buildRoundPlate, buildRoundPlate, buildScallopedPlate, buildPlatter],
} satisfies Record<string, VesselSet>;
