import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import type { FirstAidPosition } from '@/domain/emergency/firstAidSteps';
import { FIRST_AID_SCENES } from './drawings/firstAid';
import { buildSvgDocument } from '@shared/drawing/svgDocument';

interface FirstAidIllustrationProps {
  position: FirstAidPosition;
}

/**
 * Fills its parent's width. Hidden from screen readers, since the step's text says the same.
 * Unlike SvgPicture, it never depends on an asynchronous image load.
 */
export function FirstAidIllustration({ position }: FirstAidIllustrationProps): ReactElement {
  const [floorColor] = useTheme().gradients.blue;
  const { xml, aspectRatio } = useMemo(() => {
    const { markup, canvas } = FIRST_AID_SCENES[position]();
    return {
      xml: buildSvgDocument(markup, { canvas, tint: floorColor }),
      aspectRatio: canvas.width / canvas.height,
    };
  }, [position, floorColor]);

  return (
    <View
      aria-hidden
      testID={position}
      className="pointer-events-none w-full overflow-hidden rounded-control bg-blue-tint"
      style={{ aspectRatio }}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
