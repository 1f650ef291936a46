import type { ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

import { Darkroom } from './Darkroom';
import { byKind } from './photoGroups';
import { PhotoPane, type ViewedPhoto } from './PhotoPane';

interface Props {
  photos: readonly ViewedPhoto[];
  firstId: string;
  onClose: () => void;
}

/** Finding and repair photos get a pane each, so that before and after can be compared. */
export function PhotoViewer({ photos, firstId, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.viewer')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Darkroom>
          <View style={[styles.panes, width > height && styles.sideBySide]}>
            {byKind(photos).map(([kind, ofKind]) => (
              <PhotoPane key={kind} photos={ofKind} firstId={firstId} />
            ))}
          </View>
          <IconButton
            large
            variant="tinted"
            icon="x"
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </Darkroom>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: Spacing.xs },
  sideBySide: { flexDirection: 'row' },
  close: { position: 'absolute', top: Spacing.sm, right: Spacing.sm },
});
