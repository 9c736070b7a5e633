import type { ImageSourcePropType } from 'react-native';
import type { Language } from '../rules/settings';
import en from './cards.en.json';
import es from './cards.es.json';
import objectsThumbnail from './pictures/objects-thumb.png';
import objects from './pictures/objects.png';
import sceneThumbnail from './pictures/scene-thumb.png';
import scene from './pictures/scene.png';

export type PictureId = 'scene' | 'objects';
export type TextCardId = 'sentences' | 'words';
export type PatientCardId = PictureId | TextCardId;

export interface Picture {
  readonly image: ImageSourcePropType;
  readonly thumbnail: ImageSourcePropType;
  readonly aspectRatio: number;
}

export const PICTURES: Readonly<Record<PictureId, Picture>> = {
  scene: { image: scene, thumbnail: sceneThumbnail, aspectRatio: 3 / 2 },
  objects: { image: objects, thumbnail: objectsThumbnail, aspectRatio: 3 / 4 },
};

export const TEXT_CARDS: Readonly<
  Record<Language, Record<TextCardId, readonly string[]>>
> = { en, es };

export function isPicture(card: PatientCardId): card is PictureId {
  return card in PICTURES;
}
