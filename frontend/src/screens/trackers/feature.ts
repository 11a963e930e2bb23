import type { Feature } from '@/navigation/feature';

export type TrackersRoutes = {
  Trackers: undefined;
};

export const trackersFeature: Feature<TrackersRoutes> = {
  screens: {},
};
