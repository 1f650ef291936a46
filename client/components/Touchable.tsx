import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { haptics } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Press feedback is a plain style with no animated value, since a list holds hundreds of these. */
export function Touchable({
  onPress,
  role = 'button',
  style,
  ...rest
}: TouchableProps): ReactElement {
  const reducedMotion = useReducedMotion();

  const handlePress = (): void => {
    haptics.tap();
    onPress();
  };

  // In a browser, Space presses only buttons by itself.
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});
