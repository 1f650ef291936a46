import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Provider, useStore } from 'react-redux';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { pausable } from '@/store/pausable';

/**
 * Holds one screen. Out of view, the screen keeps its state and scroll position but hears nothing
 * from the store, so a Save renders only what the user is looking at.
 */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const liveStore = useStore();
  const [store] = useState(() => pausable(liveStore));
  useLayoutEffect(() => store.setPaused(!isFocused), [store, isFocused]);

  // The screens under a deep link wait until Back reaches them.
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setWasSeen(true);

  return (
    <View style={[styles.scene, !isFocused && styles.covered]}>
      <Provider store={store}>
        <ErrorBoundary onBack={navigation.goBack}>{wasSeen && children}</ErrorBoundary>
      </Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would otherwise let the Tab key and find-in-page reach a covered tab.
  // It would also restyle all of it on the way out, and again on the way back.
  covered: {
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden', contentVisibility: 'hidden' } }),
  },
});
