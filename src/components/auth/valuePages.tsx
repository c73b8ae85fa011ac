import type { ReactElement } from 'react';
import { BowlIllustration } from '@/components/illustrations/BowlIllustration';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';
import { ServingIllustration } from '@/components/illustrations/ServingIllustration';
import { illustrationColors, type GradientName } from '@/lib/theme';

export interface ValuePageContent {
  title: string;
  message: string;
  gradient: GradientName;
  pictureIds: PictureId[];
  renderCenter: (sceneSize: number) => ReactElement;
}

export const VALUE_PAGES: ValuePageContent[] = [
  {
    title: 'First foods,\nwithout the pressure',
    message:
      'Purées, baby-led or a bit of both. A little guidance each day, from first taste to the family table.',
    gradient: 'coral',
    pictureIds: ['avocado', 'strawberry', 'broccoli', 'banana', 'blueberry'],
    renderCenter: (sceneSize) => (
      <BowlIllustration color={illustrationColors.orangePuree} width={sceneSize * 0.68} />
    ),
  },
  {
    title: 'Allergens,\none step at a time',
    message: 'A clear plan for all nine, and a record of every reaction to bring to your doctor.',
    gradient: 'bluePurple',
    pictureIds: ['peanut', 'egg', 'milk_glass', 'bread', 'shrimp'],
    renderCenter: (sceneSize) => <Illustration id="shield" size={sceneSize * 0.52} />,
  },
  {
    title: 'See how to serve it,\nlog it in three taps',
    message:
      'The right cut for every age. It works offline, and everyone who feeds your baby stays in sync.',
    gradient: 'green',
    pictureIds: ['carrot', 'pear', 'mango', 'face_loved', 'face_liked'],
    renderCenter: (sceneSize) => (
      <ServingIllustration
        foodId="carrot"
        cut="spear"
        color={illustrationColors.orangePuree}
        size={sceneSize * 0.6}
      />
    ),
  },
];
