import { useCallback } from 'react';
import type { Point } from '@/domain/canvas/camera';
import type { CanvasGestures } from './gesture-layer';

const PAN_STEP = 60;
const PAN_KEYS: Record<string, Point> = {
  ArrowLeft: { x: PAN_STEP, y: 0 },
  ArrowRight: { x: -PAN_STEP, y: 0 },
  ArrowUp: { x: 0, y: PAN_STEP },
  ArrowDown: { x: 0, y: -PAN_STEP },
};

/** The click would land on the backdrop of the sheet that the tap has just opened, and close it. */
const dropClick = (event: TouchEvent) =>
  event.cancelable && event.preventDefault();

/** A ref for the canvas, which handles what only a browser sends: the wheel, arrow keys, and the click after a touch. */
export const useBrowserInput = (gestures: {
  current: CanvasGestures;
}): ((view: unknown) => () => void) =>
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
        gestures.current.onZoom(
          { x: event.clientX - left, y: event.clientY - top },
          Math.exp(-step),
        );
      }
      function pan(event: KeyboardEvent) {
        const by = PAN_KEYS[event.key];
        if (!by || event.altKey || event.metaKey) return;
        event.preventDefault();
        gestures.current.onPan(by);
      }
      element?.setAttribute('tabindex', '0');
      element?.addEventListener('keydown', pan);
      // React's own wheel listener is passive, and could not stop the page from zooming.
      element?.addEventListener('wheel', zoom, { passive: false });
      element?.addEventListener('touchend', dropClick);
      return () => {
        element?.removeEventListener('keydown', pan);
        element?.removeEventListener('wheel', zoom);
        element?.removeEventListener('touchend', dropClick);
      };
    },
    [gestures],
  );
