import type { Feature } from '@/navigation/feature';
import { keepThumbnailsFresh } from '@/stores/thumbnails';

export type ProfileRoutes = {
  AlterProfile: { id: string };
  Studio: { id: string };
  Assets: undefined;
};

export const profileFeature: Feature<ProfileRoutes> = {
  screens: {},
  start: keepThumbnailsFresh,
};
