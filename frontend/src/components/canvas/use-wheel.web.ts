import { useCallback } from 'react';
import type { Point } from '@/domain/canvas/camera';

/** A ref for a view that zooms under the mouse wheel or a trackpad's pinch. */
export const useWheel = (
  onZoom: (focus: Point, factor: number) => void,
): ((view: unknown) => () => void) =>
  useCallback(
    (view) => {
      const element = view as HTMLElement | null;
      function zoom(event: WheelEvent) {
        event.preventDefault();
        const { left, top } = element!.getBoundingClientRect();
        // A pinch arrives as a wheel with Ctrl, in much smaller steps.
        const step = Math.max(
          -0.4,
          Math.min(0.4, event.deltaY / (event.ctrlKey ? 100 : 400)),
        );
        onZoom(
          { x: event.clientX - left, y: event.clientY - top },
          Math.exp(-step),
        );
      }
      // React's own wheel listener is passive, and could not stop the page from zooming.
      element?.addEventListener('wheel', zoom, { passive: false });
      return () => element?.removeEventListener('wheel', zoom);
    },
    [onZoom],
  );
