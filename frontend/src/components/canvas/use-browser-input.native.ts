import type { CanvasGestures } from './gesture-layer';

/** A phone has no wheel or arrow keys: it pinches and drags. */
export const useBrowserInput = (_gestures: {
  current: CanvasGestures;
}): undefined => undefined;
