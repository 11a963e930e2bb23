import type { Feature } from '@/navigation/feature';
import { BackupNotice } from './backup-notice';
import { BackupScreen } from './backup-screen';
import { ImportScreen } from './import-screen';

export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
};

export const transferFeature: Feature<TransferRoutes> = {
  screens: { Import: () => ImportScreen, Backup: () => BackupScreen },
  homeNotice: () => BackupNotice,
};
