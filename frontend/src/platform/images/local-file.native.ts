import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export const readBase64 = ({ uri }: ImagePickerAsset): Promise<string> =>
  new File(uri).base64();

/** Deletes a working copy, which lies outside the database's encryption. Never an original. */
export function discardFile(uri: string): void {
  if (!/\/Image(Picker|Manipulator)\//.test(uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The sweep at the next launch takes it.
  }
}
