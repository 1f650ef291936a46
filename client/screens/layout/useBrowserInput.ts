import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

import { zoomed } from './camera';
import type { CameraControls } from './useCamera';

const REST_MS = 150;
const WHEEL_RATE = 0.002;
/** Browsers report a pinch on a trackpad as small wheel steps with Ctrl held. */
const TRACKPAD_RATE = 0.01;

/** The click that follows a touch would otherwise land on the screen that the tap opened. */
const preventClick = (event: TouchEvent): void => event.preventDefault();

/** What only a browser needs, chiefly the mouse wheel. Gives the ref for the plan's view. */
export function useBrowserInput({ stage, live, settle }: CameraControls): RefObject<View | null> {
  const ref = useRef<View>(null);

  useEffect(() => {
    const element: unknown = ref.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    let rest: ReturnType<typeof setTimeout> | undefined;

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY * (event.ctrlKey ? TRACKPAD_RATE : WHEEL_RATE));
      const focus = { x: event.clientX - left, y: event.clientY - top };
      live.set(zoomed(stage, live.get(), factor, focus));
      clearTimeout(rest);
      rest = setTimeout(settle, REST_MS);
    };

    element.addEventListener('wheel', handleWheel, { passive: false });
    element.addEventListener('touchend', preventClick);
    return () => {
      element.removeEventListener('touchend', preventClick);
      element.removeEventListener('wheel', handleWheel);
      clearTimeout(rest);
    };
  }, [stage, live, settle]);

  return ref;
}
