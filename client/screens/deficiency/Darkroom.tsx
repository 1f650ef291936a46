import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors } from '@/constants/theme';
import { SchemeContext } from '@/context/SchemeContext';

/** The black ground of the camera and the viewer. Controls on it are dark in any appearance. */
export function Darkroom({ children }: PropsWithChildren): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const margins = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  return (
    <SchemeContext value="dark">
      <View style={styles.ground}>
        <View style={[styles.safeArea, margins]}>{children}</View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: Colors.dark.viewfinder },
  safeArea: { flex: 1 },
});
