import { useState } from 'react';
import { usePrimaryAlterId } from '@/stores/front';

/** Who is acting: the primary, or whoever was picked since the primary last changed. */
export function useChosenAlter(): [
  id: string | null,
  choose: (id: string | null) => void,
] {
  const primaryId = usePrimaryAlterId();
  const [choice, setChoice] = useState({ id: primaryId, primaryId });
  if (choice.primaryId !== primaryId) setChoice({ id: primaryId, primaryId });
  return [choice.id, (id) => setChoice({ id, primaryId })];
}
