import { importSystem, type ImportChoices } from '@/db/functions/import-system';
import { settleFront } from '@/db/functions/settle-front';
import { appDatabase } from '@/db/app-database';
import type { PreparedImage } from '@/domain/assets/image';
import { prepareImage } from '@/platform/images';
import { describeError } from '@/stores/overlays';
import { currentTerms } from '@/stores/settings';
import { reportOf, type ImportReport } from './import-report';
import type {
  ImportedImage,
  ImportedSystem,
  SkippedRow,
} from './imported-system';
import type { OnProgress } from './progress';

async function prepareImages(sources: ImportedImage[], onProgress: OnProgress) {
  const images = new Map<string, PreparedImage>();
  const failed: SkippedRow[] = [];
  for (const [index, { id, name, dataUri }] of sources.entries()) {
    onProgress({ label: 'Preparing images', done: index / sources.length });
    try {
      images.set(id, await prepareImage(dataUri()));
    } catch (error) {
      failed.push({
        row: `The image “${name}”`,
        reason: describeError(error, 'It could not be opened.'),
      });
    }
  }
  return { images, failed };
}

/** Imports a file in one transaction. A broken image costs only that image. */
export async function runImport(
  system: ImportedSystem,
  { knownImageIds, ...choices }: ImportChoices & { knownImageIds: Set<string> },
  onProgress: OnProgress,
): Promise<ImportReport> {
  const { images, failed } = await prepareImages(
    system.images.filter(({ id }) => !knownImageIds.has(id)),
    onProgress,
  );
  const tally = await appDatabase().write(async (db) => {
    const written = await importSystem(db, {
      ...choices,
      system,
      images,
      onProgress: (done) => onProgress({ label: 'Importing', done }),
    });
    await settleFront(db);
    return written;
  });
  return reportOf(system, tally, failed, currentTerms());
}
