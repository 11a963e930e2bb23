import { getDocumentAsync } from 'expo-document-picker';
import type { FileLabel, FileWriter, PickedFile } from './file-types';
import { readableBlob } from './readable-blob';

/** The browser goes on reading a download after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  return {
    ...readableBlob(asset.file),
    name: asset.name,
    discard: () => URL.revokeObjectURL(asset.uri),
  };
}

function download(blob: Blob, name: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export function createFile({ name, mime }: FileLabel): FileWriter {
  // Each piece becomes a Blob at once, which takes it off the JavaScript heap.
  const pieces: Blob[] = [];
  return {
    append: async (text) => void pieces.push(new Blob([text])),
    finish() {
      const blob = new Blob(pieces, { type: mime });
      return { ...readableBlob(blob), offer: async () => download(blob, name) };
    },
    discard: () => void pieces.splice(0),
  };
}
