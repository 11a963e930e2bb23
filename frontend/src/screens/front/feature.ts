import type { Feature } from '@/navigation/feature';

export type FrontRoutes = {
  FrontPanel: undefined;
  FrontHistory: { alterId?: string } | undefined;
};

export const frontFeature: Feature<FrontRoutes> = {
  screens: {},
};
