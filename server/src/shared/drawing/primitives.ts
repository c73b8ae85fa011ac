export type Transform = readonly [x: number, y: number, degrees?: number, scale?: number];

export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function formatPoint(angle: number, radiusX: number, radiusY = radiusX): string {
  return `${(Math.cos(angle) * radiusX).toFixed(1)} ${(Math.sin(angle) * radiusY).toFixed(1)}`;
}

export function fillPath(pathData: string, paint: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, paint: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** Draws one copy of `markup` for each transform, from back to front. */
export function drawShape(markup: string, ...transforms: Transform[]): string {
  const copies = transforms.map(
    ([x, y, degrees = 0, scale = 1]) =>
      `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${markup}</g>`,
  );
  return copies.join('');
}

/** Strokes `pathData` as a rounded solid, such as a stem or a noodle. A short segment is a bead. */
export function drawTube(pathData: string, width: number, color = 'tint'): string {
  function drawLayer(paint: string, widthRatio: number, opacity: number): string {
    const offset = (width * (1 - widthRatio) * 0.24).toFixed(2);
    const layerWidth = (width * widthRatio).toFixed(2);
    return `<path d="${pathData}" stroke="${paint}" stroke-width="${layerWidth}" stroke-opacity="${opacity}" transform="translate(${offset} -${offset})"/>`;
  }
  return [
    drawLayer(`dark(${color})`, 1, 1),
    drawLayer(color, 0.86, 0.55),
    drawLayer(color, 0.66, 1),
    drawLayer(`light(${color})`, 0.3, 0.65),
  ].join('');
}

/** Draws `markup` over its own silhouette, moved down by `depth`: a side face or a drop shadow. */
export function extrudeShape(markup: string, depth: number, color = 'dark(tint)'): string {
  const silhouette = markup.replace(/(fill|stroke)="[^"]+"/g, `$1="${color}"`);
  return drawShape(silhouette, [0, depth]) + markup;
}

/** Returns path data of `count` segments of `length`, spread evenly over an ellipse. */
export function scatterSegments(
  count: number,
  radiusX: number,
  radiusY: number,
  length = 0.2,
): string {
  const segments = Array.from({ length: count }, (_value, index) => {
    const distance = Math.sqrt((index + 0.5) / count);
    const center = formatPoint(index * GOLDEN_ANGLE, radiusX * distance, radiusY * distance);
    const direction = index * index;
    return `M${center}m${formatPoint(direction, -length / 2)}l${formatPoint(direction, length)}`;
  });
  return segments.join('');
}

/** Returns path data of `count` evenly spaced radial segments. */
export function radiateSegments(count: number, innerRadius: number, outerRadius: number): string {
  const segments = Array.from({ length: count }, (_value, index) => {
    const angle = (2 * Math.PI * index) / count;
    return `M${formatPoint(angle, innerRadius)}L${formatPoint(angle, outerRadius)}`;
  });
  return segments.join('');
}
