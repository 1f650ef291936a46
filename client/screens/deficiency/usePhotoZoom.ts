import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const WHOLE = { scale: 1, x: 0, y: 0 };

interface PhotoZoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  handleLayout: (event: LayoutChangeEvent) => void;
  zoomBy: (factor: number) => void;
  reset: () => void;
}

/** Pinch, drag and double tap for a picture that fills its frame and cannot leave it. */
export function usePhotoZoom(): PhotoZoom {
  const centre = useSharedValue({ x: 0, y: 0 });
  const focus = useSharedValue({ x: 0, y: 0 });
  const view = useSharedValue(WHOLE);

  const place = (scale: number, x: number, y: number): void => {
    'worklet';
    const slackX = centre.get().x * (scale - 1);
    const slackY = centre.get().y * (scale - 1);
    view.set({ scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
  };

  const zoomAt = (factor: number, focalX: number, focalY: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MAX_SCALE);
    const pinX = focalX - centre.get().x;
    const pinY = focalY - centre.get().y;
    place(next, pinX + ((x - pinX) * next) / scale, pinY + ((y - pinY) * next) / scale);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      // A browser gives the pinch's focal point in the window's coordinates, not the pane's.
      .onTouchesMove(({ allTouches: [one, other] }) => {
        if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
      })
      .onChange(({ scaleChange }) => zoomAt(scaleChange, focus.get().x, focus.get().y)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        place(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => zoomAt(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)),
  );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    handleLayout: ({ nativeEvent: { layout } }) =>
      centre.set({ x: layout.width / 2, y: layout.height / 2 }),
    zoomBy: (factor) => zoomAt(factor, centre.get().x, centre.get().y),
    reset: () => view.set(WHOLE),
  };
}
