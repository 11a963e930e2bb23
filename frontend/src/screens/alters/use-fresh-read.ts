import { useState } from 'react';
import type { Db } from '@/db/connection';
import { useRead } from '@/hooks/use-read';

/** As useRead, but never starts from an outdated copy, which a form would keep as its first values. */
export function useFreshRead<Result, Input extends object>(
  read: (db: Db, input: Input) => Promise<Result>,
  input: Input,
): { data: Result | null | undefined; error: Error | null } {
  const { data, error, isFetching } = useRead<Result, object>(
    read as (db: Db, input: object) => Promise<Result>,
    input,
  );
  const [wasFresh, setWasFresh] = useState(false);
  if (!wasFresh && !isFetching && data !== undefined) setWasFresh(true);
  return { data: wasFresh ? (data as Result | null) : undefined, error };
}
