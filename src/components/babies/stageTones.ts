import type { Tone } from '@/lib/theme';
import type { Stage } from '@/lib/types';

export const STAGE_TONES: Record<Stage, Tone> = { 1: 'blue', 2: 'green', 3: 'coral', 4: 'purple' };
