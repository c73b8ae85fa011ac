import { scatterMarks, traceOval, type Extent } from '../drawing/outlines.ts';
import { fillPath, strokePath } from '../drawing/primitives.ts';
import type { Surface } from './piece.ts';

export function drawJuice(extent: Extent, color: string): string {
  return (
    strokePath(scatterMarks(extent, 43, 'v2.4', 'l.3 1.2'), `dark(${color})`, 0.5, 0.35) +
    strokePath(scatterMarks(extent, 94, 'v1.8', 'v.2'), '#FFFFFF', 0.8, 0.6)
  );
}

export function drawStarch(extent: Extent, color: string): string {
  return (
    strokePath(scatterMarks(extent, 19, 'h.3', 'l.5 .8'), `light(${color})`, 1.2, 0.6) +
    strokePath(scatterMarks(extent, 31, 'h.1', 'v.7'), `dark(${color})`, 0.6, 0.5)
  );
}

export function drawFibers([x, y]: Extent, color: string): string {
  const length = Math.round(y * 0.45);
  const fiber = `m0 ${-length / 2}q.8 ${length / 2} 0 ${length}`;
  return (
    strokePath(scatterMarks([x, y * 0.78], 13 + length * 2, fiber), `dark(${color})`, 0.45, 0.55) +
    strokePath(scatterMarks([x, y * 0.78], 20 + length * 2, fiber), `light(${color})`, 0.8, 0.7)
  );
}

export function drawCrumb(extent: Extent, color: string): string {
  return (
    strokePath(scatterMarks(extent, 37, 'h.7', 'v.2', 'l.4 .9'), `dark(${color})`, 1.2, 0.6) +
    strokePath(scatterMarks(extent, 14, 'h.1'), `dark(${color})`, 0.6, 0.6) +
    strokePath(scatterMarks(extent, 26, 'h.6', 'v.4'), `light(${color})`, 0.9, 0.8)
  );
}

export function drawBrowning(extent: Extent, color: string): string {
  return (
    fillPath(traceOval(extent[0] * 1.2, extent[1] * 1.15), 'glow(#C2762C)', 0.9) +
    drawCrumb(extent, color)
  );
}

export function drawCharSpots(extent: Extent): string {
  const scale = Math.min(1, Math.max(...extent) / 9);
  const spots = scatterMarks(extent, 120 * scale ** 2, 'h.3', 'l1 .8', 'v.1', 'l-1.2 .5');
  return (
    strokePath(spots, '#C08440', 4.2 * scale, 0.3) +
    strokePath(spots, '#8F5526', 1.9 * scale, 0.5) +
    strokePath(scatterMarks(extent, 41, 'h.2'), '#A86A30', 0.8, 0.5)
  );
}

export function drawJuiceSacs(extent: Extent, color: string): string {
  return (
    strokePath(scatterMarks(extent, 9, 'm-1 0l2.4-.5', 'm-1 0l2 .4'), `light(${color})`, 1, 0.85) +
    strokePath(scatterMarks(extent, 22, 'm-1 0h2.2'), `dark(${color})`, 0.45, 0.6)
  );
}

function traceMuscleLayers([x, y]: Extent): string {
  const layerCount = Math.max(2, Math.round(y / 4.6));
  const layers = Array.from({ length: layerCount }, (_value, index) => {
    const startY = (y * ((2 * index) / layerCount - 0.8)).toFixed(1);
    return `M${-x} ${startY}q${x * 0.9} ${-x * 0.85} ${2 * x} ${x * 0.2}`;
  });
  return layers.join('');
}

export function drawFishLayers(extent: Extent, color: string): string {
  const layers = traceMuscleLayers(extent);
  return (
    `<g transform="translate(0 .8)">${strokePath(layers, `dark(${color})`, 0.9, 0.8)}</g>` +
    strokePath(layers, `light(${color})`, 1.6, 0.8) +
    fillPath(traceOval(...extent), 'glow(#D99A50)', 0.3)
  );
}

export function createSpeckles(speckleColor: string, size: number, areaPerSpeckle = 17): Surface {
  return (extent, color) =>
    drawStarch(extent, color) +
    strokePath(
      scatterMarks(extent, areaPerSpeckle, 'l.6 .4', 'v.1', 'l-.4 .7'),
      speckleColor,
      size,
      0.9,
    );
}

/** Soft spots of two ingredients in a mixture. */
export function createMottling(firstColor: string, secondColor: string): Surface {
  const spots = ['l1 .5', 'v.2', 'l-.7 1.1'];
  return (extent, color) =>
    strokePath(scatterMarks(extent, 33, ...spots), secondColor, 3, 0.35) +
    strokePath(scatterMarks(extent, 24, ...spots), firstColor, 2.4, 0.4) +
    drawStarch(extent, color);
}
