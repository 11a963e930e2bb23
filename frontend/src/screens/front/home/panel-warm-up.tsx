import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { warmUpSwitching } from '@/hooks/warm-up-switching';
import { PanelScreen } from '../panel/panel-screen';

const DELAY_MS = 150;
const NEVER = new Promise<null>(() => undefined);

const Discard = () => use(NEVER);

function Finish({ onFinish }: { onFinish: (isRunning: false) => void }) {
  useEffect(() => onFinish(false), [onFinish]);
  return null;
}

/**
 * Renders the panel once at low priority and throws the result away, so that
 * its code is loaded and compiled before the first tap. A tree that suspends is
 * never committed, so nothing is shown and none of its effects or queries run.
 */
export function PanelWarmUp() {
  const [isRunning, setRunning] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      startTransition(() => setRunning(true));
      void warmUpSwitching();
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isRunning && (
      <Suspense fallback={<Finish onFinish={setRunning} />}>
        <PanelScreen />
        <Discard />
      </Suspense>
    )
  );
}
