import type { FileLabel } from './file-types';
import { createFile } from './files';

/** Offers a text through the share sheet, or as a download. Wrap it in `withoutAutoLock`. */
export async function saveTextFile({
  text,
  ...label
}: FileLabel & { text: string }): Promise<void> {
  const file = createFile(label);
  await file.append(text);
  await file.finish().offer();
}
