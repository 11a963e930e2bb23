import { useCallback } from 'react';
import type { Point } from '@/domain/canvas/camera';

/** The click would land on the backdrop of the sheet that the tap has just opened, and close it. */
const dropClick = (event: TouchEvent) =>
  event.cancelable && event.preventDefault();

/** A ref for the canvas, which handles what only a browser sends: the wheel, and the click after a touch. */
export const useBrowserInput = (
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
      element?.addEventListener('touchend', dropClick);
      return () => {
        element?.removeEventListener('wheel', zoom);
        element?.removeEventListener('touchend', dropClick);
      };
    },
    [onZoom],
  );
