import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations/Illustration';
import type { Liking } from '@/lib/types';

interface LikingFaceProps {
  liking: Liking;
  size: number;
}

/** Decorative: the enclosing control or the adjacent text names the liking. */
export function LikingFace({ liking, size }: LikingFaceProps): ReactElement {
  return <Illustration id={`face_${liking}`} size={size} />;
}
