import { createElement, useEffect, useState } from 'react';
import { FEATURES } from './features';

/** Starts each feature's background work and overlay, once the first screen has been drawn. */
export function FeatureServices() {
  const [hasStarted, setStarted] = useState(false);

  useEffect(() => {
    let stops: ((() => void) | undefined)[] = [];
    const timer = setTimeout(() => {
      stops = FEATURES.map(({ start }) => start?.());
      setStarted(true);
    }, 50);
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop?.();
    };
  }, []);

  return (
    hasStarted &&
    FEATURES.map(
      ({ overlay }, key) => overlay && createElement(overlay(), { key }),
    )
  );
}
