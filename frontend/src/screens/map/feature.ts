import type { Feature } from '@/navigation/feature';
import { MapScreen } from './map-screen';

export type MapRoutes = {
  InnerWorld: { layerId?: string } | undefined;
};

export const mapFeature: Feature<MapRoutes> = {
  screens: { InnerWorld: () => MapScreen },
};
