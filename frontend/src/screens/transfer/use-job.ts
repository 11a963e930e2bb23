import { useState } from 'react';
import { describeError } from '@/stores/overlays';
import { withoutAutoLock } from '@/stores/session';
import type { OnProgress, Progress } from '@/transfer/progress';

export type Job = {
  progress: Progress | null;
  /** Why the last run failed. It stays on the screen, unlike a toast. */
  error: string | null;
  clearError: () => void;
  run: (failure: string, work: (onProgress: OnProgress) => Promise<unknown>) => Promise<void>;
};

/** A long piece of work, during which the app does not lock itself. */
export function useJob(): Job {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<string | null>(null);
  return {
    progress,
    error,
    clearError: () => setError(null),
    async run(failure, work) {
      setError(null);
      try {
        await withoutAutoLock(() => work(setProgress));
      } catch (cause) {
        setError(describeError(cause, failure));
      } finally {
        setProgress(null);
      }
    },
  };
}
