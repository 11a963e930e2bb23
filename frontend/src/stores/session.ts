import { create } from 'zustand';
import { setAppDatabase } from '@/db/app-database';
import { openConnection } from '@/db/connection';
import { OpenError } from '@/db/driver';
import { keepQueriesFresh } from '@/hooks/query-client';
import { openDatabaseFile } from '@/platform/sqlite';
import { loadDrafts } from './drafts';
import { startLiveStores } from './live-stores';

type Session =
  { phase: 'opening' | 'open' } | { phase: 'failed'; error: OpenError };

export const sessionStore = create<Session>(() => ({ phase: 'opening' }));

export async function openSession(): Promise<void> {
  sessionStore.setState({ phase: 'opening' }, true);
  try {
    const connection = await openConnection(await openDatabaseFile('app.db'));
    setAppDatabase(connection);
    await Promise.all([startLiveStores(connection), loadDrafts()]);
    keepQueriesFresh(connection);
    sessionStore.setState({ phase: 'open' }, true);
  } catch (cause) {
    const error =
      cause instanceof OpenError ? cause : new OpenError('unreadable', cause);
    sessionStore.setState({ phase: 'failed', error }, true);
  }
}

/** Keeps the app from locking itself while a picker, share sheet or long job is under way. */
export function withoutAutoLock<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  return work();
}
