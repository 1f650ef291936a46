import { useLayoutEffect, useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rectangle } from '@shared/rules/layout';

import { anticipated, fitCamera, hasOutgrown, type Camera, type Stage } from './camera';

const GLIDE_MS = 260;

export interface CameraControls {
  stage: Stage;
  /** Changes on every frame of a gesture, without rendering. */
  live: SharedValue<Camera>;
  /** Worklet. Has the plan drawn afresh where the camera now is. */
  settle(): void;
  /** Worklet. */
  glideTo(camera: Camera): void;
  fit(): void;
}

/** Until the user moves it, the camera keeps `subject` fitted to the view. */
export function useCamera(
  stage: Stage,
  { x, y, width, height }: Rectangle,
): { drawn: Camera; isMoving: boolean; controls: CameraControls } {
  const fitted = useMemo(
    () => fitCamera(stage.view, { x, y, width, height }),
    [stage, x, y, width, height],
  );
  const [chosen, setChosen] = useState<{ camera: Camera; isMoving: boolean } | null>(null);
  const live = useSharedValue(fitted);
  const ordered = useSharedValue(fitted);

  useLayoutEffect(() => {
    if (chosen) return;
    ordered.set(fitted);
    live.set(fitted);
  }, [chosen, fitted, live, ordered]);

  const controls = useMemo((): CameraControls => {
    const settle = (): void => {
      'worklet';
      const camera = live.get();
      ordered.set(camera);
      scheduleOnRN(setChosen, { camera, isMoving: false });
    };
    const glideTo = (camera: Camera): void => {
      'worklet';
      const timing = { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) };
      live.set(withTiming({ ...camera }, timing, (finished) => finished && settle()));
    };
    return { stage, live, settle, glideTo, fit: () => setChosen(null) };
  }, [stage, live, ordered]);

  useAnimatedReaction(
    () => live.get(),
    (now) => {
      if (!hasOutgrown(stage, ordered.get(), now)) return;
      const camera = anticipated(stage.view, ordered.get(), now);
      ordered.set(camera);
      scheduleOnRN(setChosen, { camera, isMoving: true });
    },
  );

  return { drawn: chosen?.camera ?? fitted, isMoving: !!chosen?.isMoving, controls };
}
