import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '@/domain/canvas/camera';

/** Points are in the view's coordinates. */
export type CanvasGestures = {
  onTouch: (at: Point) => void;
  onDrag: (by: Point, fingers: number) => void;
  onDrop: (isCancelled: boolean) => void;
  onPan: (by: Point) => void;
  onZoom: (focus: Point, factor: number) => void;
  onTap: (at: Point) => void;
  onHold: (at: Point) => void;
};

const TAP_SLOP = 8;

/** A clear sheet over the drawing that turns touches and the mouse into gestures. */
export const GestureLayer = memo(function GestureLayer({
  gestures,
}: {
  gestures: { current: CanvasGestures };
}) {
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: TAP_SLOP,
    averageTouches: true,
    onBegin: (event) => gestures.current.onTouch(event),
    onUpdate: (event) =>
      gestures.current.onDrag(
        { x: event.changeX, y: event.changeY },
        event.numberOfPointers,
      ),
    onDeactivate: (event) => gestures.current.onDrop(event.canceled),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: (event) =>
      gestures.current.onZoom(
        { x: event.focalX, y: event.focalY },
        event.scaleChange,
      ),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: TAP_SLOP,
    onActivate: (event) => gestures.current.onTap(event),
  });
  const hold = useLongPressGesture({
    disableReanimated: true,
    maxDistance: TAP_SLOP,
    minDuration: 600,
    onActivate: (event) => gestures.current.onHold(event),
  });
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector
        gesture={useCompetingGestures(
          useSimultaneousGestures(pan, pinch),
          hold,
          tap,
        )}
      >
        <View collapsable={false} style={{ flex: 1 }} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
