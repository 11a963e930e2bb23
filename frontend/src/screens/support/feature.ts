import type { Feature } from '@/navigation/feature';

export type SupportRoutes = {
  Support: undefined;
  Learn: undefined;
};

export const supportFeature: Feature<SupportRoutes> = {
  screens: {},
};
