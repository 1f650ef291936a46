import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius, Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { Darkroom } from '@/screens/deficiency/Darkroom';
import { acceptsInput } from '@/store/formEditing';
import type { PhotoKind } from '@shared/schema/deficiency';
import { PHOTOS_PER_KIND } from '@shared/schema/limits';

import { useCurrentForm } from './FormContext';
import { PhotoTiles } from './PhotoTiles';
import { useFormPhotos } from './useFormPhotos';
import { useShutter } from './useShutter';

const SHUTTER_SIZE = 92;
const RAIL_WIDTH = 210;

interface Props {
  kind: PhotoKind;
  /** What is being photographed. */
  subject: string;
  /** Given once the form is complete. */
  saveButton: ReactNode;
  saveError: ReactNode;
  onClose: () => void;
}

export function Camera({ kind, subject, saveButton, saveError, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const form = useCurrentForm();
  const { width, height } = useWindowDimensions();
  const { photos, count, roomFor, add, remove } = useFormPhotos(kind);
  const camera = useRef<CameraView>(null);
  const strip = useRef<ScrollView>(null);
  const { state, capture, handleCameraReady, handleMountError } = useShutter(camera);
  const [isTorchOn, setTorchOn] = useState(false);
  const isLandscape = width > height;
  const aidStyle = [styles.aid, !isLandscape && styles.fill];
  const lastShot = count === photos.length && form.photos.findLast((photo) => photo.kind === kind);

  // iOS drops a shot whose camera goes away before the shot is written.
  const canClose = state !== 'capturing';
  usePreventRemove(form.phase !== 'finished', () => canClose && onClose());

  return (
    <Darkroom>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text role="heading" variant="cardTitle" numberOfLines={2} style={styles.fill}>
              {subject}
            </Text>
            <Text variant="cardTitle" aria-live="polite">
              {t('photos.camera.counter', { count, max: PHOTOS_PER_KIND })}
            </Text>
          </View>
          {state === 'unavailable' ? (
            <EmptyState
              icon="camera-off"
              title={t('photos.camera.missing')}
              message={t(`photos.camera.without.${kind}`)}
            />
          ) : (
            <CameraView
              ref={camera}
              facing="back"
              // Otherwise iOS saves a shot sideways when a landscape tablet points at the floor.
              responsiveOrientationWhenOrientationLocked
              enableTorch={isTorchOn}
              onCameraReady={handleCameraReady}
              onMountError={handleMountError}
              style={styles.fill}
            />
          )}
          <ScrollView
            ref={strip}
            horizontal
            onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            <PhotoTiles kind={kind} />
          </ScrollView>
        </View>
        <View style={[styles.controls, isLandscape && styles.rail]}>
          <View style={[styles.shooting, !isLandscape && styles.row]}>
            <Button
              compact
              style={aidStyle}
              role="switch"
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'primary' : 'ghost'}
              icon={isTorchOn ? 'zap' : 'zap-off'}
              label={t('photos.camera.torch')}
              onPress={() => setTorchOn(!isTorchOn)}
            />
            <Touchable
              aria-label={t('photos.camera.shutter')}
              disabled={state !== 'ready' || !acceptsInput(form)}
              onPress={() => roomFor(1) > 0 && add(capture())}
              style={styles.shutter}
            >
              <View style={styles.shutterDisc} />
            </Touchable>
            <Button
              compact
              style={aidStyle}
              variant="ghost"
              icon="rotate-ccw"
              label={t('photos.camera.retake')}
              disabled={!lastShot}
              onPress={() => lastShot && remove(lastShot)}
            />
          </View>
          {saveError}
          <View style={[styles.exits, !isLandscape && styles.row]}>
            <Button
              variant="secondary"
              label={t('common.done')}
              disabled={!canClose}
              onPress={onClose}
              style={styles.exit}
            />
            {saveButton}
          </View>
        </View>
      </View>
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tiles: { gap: Spacing.xs, padding: Spacing.md },
  controls: { gap: Spacing.md, padding: Spacing.md },
  rail: { width: RAIL_WIDTH },
  shooting: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: Spacing.xs },
  aid: { maxWidth: 160, minHeight: Sizes.gloveTarget },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: Spacing.xs,
    borderWidth: 4,
    borderColor: Colors.dark.onViewfinder,
    borderRadius: Radius.pill,
  },
  shutterDisc: { flex: 1, backgroundColor: Colors.dark.onViewfinder, borderRadius: Radius.pill },
  exits: { gap: Spacing.sm },
  exit: { flexGrow: 1 },
});
