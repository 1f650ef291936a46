import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rectangle } from '@shared/rules/layout';

import { distanceTo, panned, toScreen, zoomed, type Point } from './camera';
import { REACH } from './hitTest';
import type { CameraControls } from './useCamera';

/** A gloved tap slides a little. */
const TAP_SLOP = 10;
const FLING_SPEED = 500;
const FLING_SECONDS = 0.09;

interface Options {
  controls: CameraControls;
  /** In metres. A drag that starts here moves it instead of the plan. */
  movable: Rectangle | undefined;
  onTap: (point: Point) => void;
  onDrop?: (metres: Point) => void;
}

interface PlanGestures {
  gesture: ComposedGesture;
  /** How far the movable rectangle has been dragged, in metres. */
  drag: SharedValue<Point | null>;
}

export function usePlanGestures({ controls, movable, onTap, onDrop }: Options): PlanGestures {
  const drag = useSharedValue<Point | null>(null);
  const touchDown = useSharedValue<Point>({ x: 0, y: 0 });
  const betweenFingers = useSharedValue<Point>({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);

  const gesture = useMemo(() => {
    const { stage, live, settle, glideTo } = controls;

    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        touchDown.set({ x, y });
        hasPinched.set(false);
      })
      .onStart(({ numberOfPointers }) => {
        if (!movable || numberOfPointers > 1) return;
        const isGrabbed = distanceTo(toScreen(live.get(), movable), touchDown.get()) <= REACH;
        if (isGrabbed) drag.set({ x: 0, y: 0 });
      })
      .onChange(({ x, y, changeX, changeY }) => {
        const camera = live.get();
        const from = touchDown.get();
        if (drag.get())
          drag.set({ x: (x - from.x) / camera.scale, y: (y - from.y) / camera.scale });
        else live.set(panned(stage, camera, changeX, changeY));
      })
      .onEnd(({ velocityX, velocityY }, isComplete) => {
        const moved = drag.get();
        drag.set(null);
        if (moved) {
          if (isComplete && onDrop) scheduleOnRN(onDrop, moved);
        } else if (hasPinched.get() || Math.hypot(velocityX, velocityY) < FLING_SPEED) {
          settle();
        } else {
          glideTo(panned(stage, live.get(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS));
        }
      });

    const pinch = Gesture.Pinch()
      // The pinch's own focal point is measured from the window in a browser, not from the view.
      .onTouchesMove(({ allTouches: [one, other] }) => {
        if (one && other)
          betweenFingers.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
      })
      .onStart(() => {
        hasPinched.set(true);
        drag.set(null);
      })
      .onChange(({ scaleChange }) => {
        live.set(zoomed(stage, live.get(), scaleChange, betweenFingers.get()));
      })
      .onEnd(() => settle());

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .maxDuration(1000)
      .onEnd(({ x, y }, isComplete) => {
        if (isComplete) scheduleOnRN(onTap, { x, y });
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [controls, movable, onTap, onDrop, drag, touchDown, betweenFingers, hasPinched]);

  return { gesture, drag };
}
