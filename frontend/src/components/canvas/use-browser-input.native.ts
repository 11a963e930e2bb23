import type { Point } from '@/domain/canvas/camera';

/** A phone has no wheel: it pinches. */
export const useBrowserInput = (
  _onZoom: (focus: Point, factor: number) => void,
): undefined => undefined;
