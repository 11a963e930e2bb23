import { useCallback, useState } from 'react';
import { discardDraft, draftOf, keepDraft } from '@/stores/drafts';

/**
 * State that survives leaving, a lock and a restart. Call `clear` once it is
 * saved. The value must be JSON. Remount the component to change the key.
 */
export function useDraft<Value>(
  key: string,
  initial: Value,
): [value: Value, setValue: (next: Value) => void, clear: () => void] {
  const [draft, setDraft] = useState(() => draftOf<Value>(key));
  const setValue = useCallback(
    (next: Value) => {
      setDraft(next);
      keepDraft(key, next);
    },
    [key],
  );
  const clear = useCallback(() => {
    setDraft(undefined);
    discardDraft(key);
  }, [key]);
  return [draft === undefined ? initial : draft, setValue, clear];
}
