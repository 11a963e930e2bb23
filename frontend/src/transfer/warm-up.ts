import { appDatabase } from '@/db/app-database';
import { reviewImport } from '@/db/functions/import-review';
import { importSystem } from '@/db/functions/import-system';
import { settleFront } from '@/db/functions/settle-front';
import { rehearse } from '@/db/rehearse';
import { readExport } from './read-export';

const PRACTICE_EXPORT = {
  users: [{ username: 'S' }],
  members: [
    {
      _id: 'a',
      name: 'A',
      desc: '# A\n**b** *c*\n\n- d\n\n> e',
      info: { f: 'g' },
    },
  ],
  groups: [{ _id: 'g', name: 'G', members: ['a'] }],
  // Enough for the engines to optimise their loops.
  frontHistory: Array.from({ length: 1000 }, (_, at) => ({
    _id: `h${at}`,
    member: 'a',
    live: false,
    startTime: 1e12 + at,
    endTime: 1e12 + at + 1,
  })),
};

/** Loads and compiles the importer while the user is still looking for their file. Nothing is stored. */
export async function warmUpImport(): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(PRACTICE_EXPORT));
  const system = await readExport({
    size: bytes.length,
    read: async () => bytes,
  });
  // The first number to be formatted loads the locale's data.
  bytes.length.toLocaleString();
  await rehearse(appDatabase(), async (db) => {
    await reviewImport(db, { system });
    await importSystem(db, { system });
    await settleFront(db);
  });
}
