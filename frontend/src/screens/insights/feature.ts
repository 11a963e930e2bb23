import type { Feature } from '@/navigation/feature';

export type InsightsRoutes = {
  Analytics: undefined;
  Timeline: undefined;
  Report: undefined;
};

export const insightsFeature: Feature<InsightsRoutes> = {
  screens: {},
};
