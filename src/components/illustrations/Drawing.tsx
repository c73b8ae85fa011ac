import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildSvgDocument, type Canvas } from '@shared/drawing/svgDocument';

interface DrawingProps {
  markup: string;
  canvas: Canvas;
  tint: string;
  width: number;
}

/** Renders drawing markup. SvgXml parses it again only when the markup or the tint changes. */
export function Drawing({ markup, canvas, tint, width }: DrawingProps): ReactElement {
  const xml = useMemo(() => buildSvgDocument(markup, { canvas, tint }), [markup, canvas, tint]);

  return (
    <View aria-hidden className="pointer-events-none">
      <SvgXml xml={xml} width={width} height={(width * canvas.height) / canvas.width} />
    </View>
  );
}
