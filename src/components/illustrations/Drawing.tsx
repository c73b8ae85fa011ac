import { useMemo, type ReactElement } from 'react';
import { buildSvgDocument, type Canvas } from '@shared/drawing/svgDocument';
import { SvgPicture } from './SvgPicture';

interface DrawingProps {
  markup: string;
  canvas: Canvas;
  tint: string;
  width: number;
}

export function Drawing({ markup, canvas, tint, width }: DrawingProps): ReactElement {
  const xml = useMemo(() => buildSvgDocument(markup, { canvas, tint }), [markup, canvas, tint]);

  return <SvgPicture xml={xml} width={width} height={(width * canvas.height) / canvas.width} />;
}
