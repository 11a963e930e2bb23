import type { Feature } from '@/navigation/feature';

export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
};

export const transferFeature: Feature<TransferRoutes> = {
  screens: {},
};
