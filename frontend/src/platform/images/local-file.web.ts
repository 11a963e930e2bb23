import { base64 } from '@scure/base';
import type { ImagePickerAsset } from 'expo-image-picker';

export const readBase64 = async ({
  file,
}: ImagePickerAsset): Promise<string> =>
  file ? base64.encode(new Uint8Array(await file.arrayBuffer())) : '';

export const discardFile = (uri: string): void => URL.revokeObjectURL(uri);
