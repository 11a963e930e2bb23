import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FOLDERS_WITH_READABLE_COPIES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
  'expo-sharing-tmp',
  'exports',
];

/** Pickers and exports leave files in the cache, outside encryption. */
export function sweepCaches(): void {
  for (const name of FOLDERS_WITH_READABLE_COPIES) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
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
