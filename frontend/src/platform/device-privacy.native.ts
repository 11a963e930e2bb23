import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { MINUTE, now } from '@/domain/clock';

const FOLDERS_WITH_READABLE_COPIES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
  'expo-sharing-tmp',
  'exports',
];

/** Pickers and exports leave files in the cache, outside encryption. */
export function sweepCaches({ atLaunch = false } = {}): void {
  for (const name of FOLDERS_WITH_READABLE_COPIES) {
    const folder = new Directory(Paths.cache, name);
    if (!folder.exists) continue;
    // Android may have ended the app behind the picker, and that pick is still to be collected.
    const age = now() - (folder.info().modificationTime ?? 0);
    if (atLaunch && name === 'ImagePicker' && age < 10 * MINUTE) continue;
    folder.delete();
  }
}

/** Blanks the app switcher's picture and keeps the database out of iCloud. Android's backup rules are in its manifest. */
export async function shieldFromDevice(): Promise<void> {
  if (Platform.OS === 'android') return preventScreenCaptureAsync();
  await enableAppSwitcherProtectionAsync(1);
  await requireNativeModule<{ excludeDatabaseFolder(): Promise<void> }>(
    'BackupExclusion',
  ).excludeDatabaseFolder();
}
