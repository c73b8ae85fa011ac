import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Earlier versions rasterize a path before they scale it, which blurs the picture. */
const MIN_ANDROID_API_LEVEL = 28;

interface SvgPictureProps {
  /** An ASCII SVG document with a viewBox. */
  xml: string;
  width: number | '100%';
  height: number | '100%';
}

/** On iOS, expo-image uses the system's SVG decoder, which draws an undocumented subset of SVG. */
function supportsSvgImages(): boolean {
  if (Platform.OS === 'android') return Platform.Version >= MIN_ANDROID_API_LEVEL;
  return Platform.OS !== 'ios';
}

/**
 * A decorative vector picture. An image is one view and is parsed off the JavaScript thread,
 * whereas SvgXml mounts a component and a native view for each element.
 */
export const SvgPicture = memo(function SvgPicture({
  xml,
  width,
  height,
}: SvgPictureProps): ReactElement {
  if (!supportsSvgImages()) {
    return (
      <View aria-hidden className="pointer-events-none" style={{ width, height }}>
        <SvgXml xml={xml} width={width} height={height} />
      </View>
    );
  }

  // Android decodes every data URI as Base64.
  const uri = `data:image/svg+xml;base64,${btoa(xml)}`;
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit="contain"
      style={{ width, height }}
    />
  );
});
