import { animalNames } from './animals';
import { bodyPartNames } from './bodyParts';
import { colorNames } from './colors';
import { feelingNames } from './feelings';
import { foodNames } from './food';
import { instrumentNames } from './instruments';
import { jobNames } from './jobs';
import { natureNames } from './nature';
import { objectNames } from './objects';
import { shapeNames } from './shapes';
import { vehicleNames } from './vehicles';

/** The name of every word that has a picture, by word id. */
export const pictureNames = {
  ...animalNames,
  ...bodyPartNames,
  ...colorNames,
  ...feelingNames,
  ...foodNames,
  ...instrumentNames,
  ...jobNames,
  ...natureNames,
  ...objectNames,
  ...shapeNames,
  ...vehicleNames,
};

export type PictureWordId = keyof typeof pictureNames;
