import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';

/** Offsets and sizes are fractions of the scene's size. */
const PICTURE_SLOTS = [
  { left: 0.02, top: 0.1, size: 0.25, rotation: '-14deg' },
  { left: 0.4, top: 0.02, size: 0.2, rotation: '6deg' },
  { left: 0.72, top: 0.09, size: 0.26, rotation: '12deg' },
  { left: 0, top: 0.76, size: 0.2, rotation: '-6deg' },
  { left: 0.81, top: 0.76, size: 0.19, rotation: '8deg' },
];

interface ValueSceneProps {
  size: number;
  pictureIds: readonly PictureId[];
  children: ReactNode;
}

/** A square with `children` at its center and up to five pictures around them. */
export function ValueScene({ size, pictureIds, children }: ValueSceneProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, paddingTop: size * 0.14 }}
    >
      {children}
      {PICTURE_SLOTS.map((slot, index) => {
        const pictureId = pictureIds[index];
        const position = {
          left: slot.left * size,
          top: slot.top * size,
          transform: [{ rotate: slot.rotation }],
        };
        return (
          <View key={index} className="absolute" style={position}>
            {pictureId && <Illustration id={pictureId} size={slot.size * size} />}
          </View>
        );
      })}
    </View>
  );
}
