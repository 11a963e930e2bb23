import type { Feature } from '@/navigation/feature';
import { ImportScreen } from './import-screen';

export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
};

export const transferFeature: Feature<TransferRoutes> = {
  screens: { Import: () => ImportScreen },
};
