import type { Feature } from '@/navigation/feature';

export type AltersRoutes = {
  Alters: undefined;
  AlterEdit: { id: string };
  Groups: undefined;
};

export const altersFeature: Feature<AltersRoutes> = {
  screens: {},
};
