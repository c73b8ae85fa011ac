import { traceOval } from '../../drawing/outlines.ts';
import { fillPath, strokePath } from '../../drawing/primitives.ts';
import type { FoodLook, FoodLooks } from '../piece.ts';
import { createSquashed } from '../smallPieces.ts';

function drawBlackEye(): string {
  return (
    fillPath(traceOval(1.9, 2.3, -3.4, 0), '#33282A') + strokePath('M-3.6-.6V.6', '#FBF4E4', 0.9)
  );
}

function createBean(color: string, ...squashed: Parameters<typeof createSquashed>): FoodLook {
  return { color, pieces: { flat: createSquashed(...squashed) } };
}

/** Beans, lentils and other small, round foods that are pressed flat. */
export const LEGUME_LOOKS: FoodLooks = {
  'adzuki-beans': createBean('#8A403E', 8, 10, '#C9A094'),
  'baked-beans': createBean('#E39A5E', 10, 13, '#F6DDB4'),
  'black-beans': createBean('#43343E', 10, 14, '#B5A0A0'),
  'black-eyed-peas': createBean('#E2CBA4', 10, 13, '#F7ECD2', drawBlackEye),
  'chana-dal': createBean('#EDC765', 9, 9, '#F9E5A4'),
  chickpeas: createBean('#E3BE78', 13, 13, '#F3DBA4'),
  corn: createBean('#F8D040', 10, 10, '#FDF0B0'),
  cranberry: createBean('#B82440', 15, 16, '#EE8E92'),
  edamame: createBean('#8CC050', 11, 15, '#C9E492'),
  'fava-beans': createBean('#A0C468', 16, 21, '#CFE2A0'),
  'green-lentils': { color: '#948654', grain: { length: 4.4, width: 4 } },
  hominy: createBean('#F1E0AE', 14, 14, '#FDF8E6'),
  'kidney-beans': createBean('#8E3230', 12, 19, '#E2C2AC'),
  'lima-beans': { color: '#D9DFAE' },
  'mung-beans': { color: '#E6C85A' },
  peas: createBean('#74B43E', 11, 11, '#BFE07E'),
  'pigeon-peas': { ...createBean('#B4B056', 10, 10, '#E6DC9A'), grain: { length: 6, width: 2.4 } },
  'pinto-beans': createBean('#B98468', 11, 15, '#E8CFB4'),
  'red-lentils': { color: '#EDA650' },
  'split-peas': { color: '#B5BC5C' },
  'urad-dal': createBean('#4A403C', 7, 9, '#E8DDC4'),
  'white-beans': createBean('#EDDFC0', 11, 17, '#FDF8EA'),
};
