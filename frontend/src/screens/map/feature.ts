import type { Feature } from '@/navigation/feature';

export type MapRoutes = {
  InnerWorld: { layerId?: string } | undefined;
};

export const mapFeature: Feature<MapRoutes> = {
  screens: {},
};
