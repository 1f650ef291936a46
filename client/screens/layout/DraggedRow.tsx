import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Shadows } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Rectangle } from '@shared/rules/layout';

import { toScreen, type Camera, type Point } from './camera';

interface Props {
  camera: Camera;
  row: Rectangle;
  drag: SharedValue<Point | null>;
}

/** Follows the finger, while the row itself stays put until it is dropped. */
export function DraggedRow({ camera, row, drag }: Props): ReactElement {
  const { colors } = useTheme();
  const { x: left, y: top, width, height } = toScreen(camera, row);
  const following = useAnimatedStyle(() => {
    const { x, y } = drag.get() ?? { x: 0, y: 0 };
    return {
      opacity: drag.get() ? 0.8 : 0,
      transform: [{ translateX: x * camera.scale }, { translateY: y * camera.scale }],
    };
  });
  const shape = { left, top, width, height, backgroundColor: colors.primary };
  return <Animated.View style={[styles.row, shape, following]} />;
}

const styles = StyleSheet.create({
  row: { ...Shadows.floating, position: 'absolute', pointerEvents: 'none' },
});
