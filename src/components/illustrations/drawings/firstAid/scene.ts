import { drawShape } from '@shared/drawing/primitives';
import type { Canvas } from '@shared/drawing/svgDocument';

export interface Scene {
  canvas: Canvas;
  markup: string;
}

/** The canvas width of a scene that fills a row. */
const FULL_SCENE_WIDTH = 340;

/** Stacks `layers` from back to front. Their origin is the top left corner of the canvas. */
export function buildScene(height: number, layers: string[], width = FULL_SCENE_WIDTH): Scene {
  return {
    canvas: { width, height },
    markup: drawShape(layers.join(''), [-width / 2, -height / 2]),
  };
}
