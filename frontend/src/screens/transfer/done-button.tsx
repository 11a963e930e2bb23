import { useEffect, useState } from 'react';
import { Button } from '@/components/button';
import { DOUBLE_TAP_MS } from '@/domain/clock';
import { go } from '@/navigation/navigate';

/** Appears where the confirming button was, so it sits out the second half of a double tap. */
export function DoneButton() {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button label="Done" disabled={!isReady} onPress={() => go('Home')} />;
}
