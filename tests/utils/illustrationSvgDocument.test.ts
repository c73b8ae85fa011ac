import { buildSvgDocument, DISH_CANVAS } from '@shared/drawing/svgDocument';

function buildCircleSvg(fill: string): string {
  return buildSvgDocument(`<circle r="5" fill="${fill}"/>`, {
    canvas: DISH_CANVAS,
    tint: '#F08010',
  });
}

describe('buildSvgDocument', () => {
  it('centers the origin on the canvas', () => {
    expect(buildCircleSvg('tint')).toContain('viewBox="-50 -40 100 80"');
  });

  it.each([
    ['tint', '#F08010'],
    ['light(tint)', 'rgb(255,162,42)'],
    ['dark(tint)', 'rgb(210,86,0)'],
    ['dark(#808080)', 'rgb(98,86,92)'],
  ])('resolves the paint %s to %s', (paint, expectedColor) => {
    expect(buildCircleSvg(paint)).toContain(`<circle r="5" fill="${expectedColor}"/>`);
  });

  it('defines the gradient that a shaded paint refers to', () => {
    const svg = buildCircleSvg('shade(tint)');

    expect(svg).toContain('<radialGradient id="shade-F08010"');
    expect(svg).toContain('fill="url(#shade-F08010)"');
  });
});
