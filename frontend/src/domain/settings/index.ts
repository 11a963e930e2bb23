import { altersSettings } from './alters';
import { backupSettings } from './backup';
import { dailySettings } from './daily';
import { frontSettings } from './front';
import { generalSettings } from './general';
import { profileSettings } from './profile';
import { relaySettings } from './relay';

export const SETTINGS = {
  ...generalSettings,
  ...altersSettings,
  ...backupSettings,
  ...dailySettings,
  ...frontSettings,
  ...profileSettings,
  ...relaySettings,
};

export type SettingKey = keyof typeof SETTINGS;
export type Settings = {
  [Key in SettingKey]: (typeof SETTINGS)[Key]['fallback'];
};

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([key, { fallback }]) => [key, fallback]),
) as Settings;
