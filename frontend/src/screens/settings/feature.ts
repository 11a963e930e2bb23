import type { Feature } from '@/navigation/feature';
import { MoreScreen } from './more-screen';

export type SettingsRoutes = {
  More: undefined;
  Settings: undefined;
  Preset: { id: string };
};

export const settingsFeature: Feature<SettingsRoutes> = {
  screens: { More: () => MoreScreen },
};
