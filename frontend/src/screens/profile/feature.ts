import type { Feature } from '@/navigation/feature';

export type ProfileRoutes = {
  AlterProfile: { id: string };
  Studio: { id: string };
  Assets: undefined;
};

export const profileFeature: Feature<ProfileRoutes> = {
  screens: {},
};
