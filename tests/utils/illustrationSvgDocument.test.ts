import { buildSvgDocument, DISH_CANVAS } from '@/components/illustrations/drawings/svgDocument';

function buildCircleSvg(fill: string, tint = '#F08010'): string {
  return buildSvgDocument(`<circle r="5" fill="${fill}"/>`, {
    canvas: DISH_CANVAS,
    tint,
    idPrefix: 'first',
  });
}

describe('buildSvgDocument', () => {
  it('centers the origin on the canvas', () => {
    expect(buildCircleSvg('tint')).toContain('viewBox="-50 -38 100 76"');
  });

  it.each([
    ['tint', '#F08010'],
    ['light(tint)', 'rgb(255,162,42)'],
    ['dark(tint)', 'rgb(210,86,0)'],
    ['dark(#808080)', 'rgb(98,86,92)'],
  ])('resolves the paint %s to %s', (paint, expectedColor) => {
    expect(buildCircleSvg(paint)).toContain(`<circle r="5" fill="${expectedColor}"/>`);
  });

  it('starts a gradient id and its reference with idPrefix', () => {
    const svg = buildCircleSvg('shade(tint)');

    expect(svg).toContain('<radialGradient id="first-shade-F08010"');
    expect(svg).toContain('fill="url(#first-shade-F08010)"');
  });

  it('derives tones of currentColor with CSS relative colors', () => {
    expect(buildCircleSvg('light(tint)', 'currentColor')).toContain(
      'fill="rgb(from currentColor calc(r + 30) calc(g + 34) calc(b + 26))"',
    );
  });
});
