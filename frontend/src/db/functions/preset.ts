import { eq } from 'drizzle-orm';
import type { Appearance } from '@/domain/appearance';
import { newId } from '@/domain/id';
import type { Db } from '../connection';
import { uiPresets, type UiPreset } from '../schema';

export const listPresets = (db: Db): Promise<UiPreset[]> =>
  db.select().from(uiPresets).orderBy(uiPresets.name);

export async function addPreset(
  db: Db,
  preset: Appearance & { name: string },
): Promise<string> {
  const id = newId();
  await db.insert(uiPresets).values({ ...preset, id });
  return id;
}

export async function updatePreset(
  db: Db,
  { id, ...changes }: Partial<Appearance> & { id: string; name?: string },
): Promise<void> {
  await db.update(uiPresets).set(changes).where(eq(uiPresets.id, id));
}

export async function deletePreset(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(uiPresets).where(eq(uiPresets.id, id));
}
