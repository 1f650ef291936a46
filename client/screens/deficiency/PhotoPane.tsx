import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { usePhotoUri, type PhotoRef } from '@/store/photos';
import { selectIsPhotoAwaited } from '@/store/unsent';
import type { Photo } from '@shared/schema/deficiency';

import { usePhotoZoom } from './usePhotoZoom';

export type ViewedPhoto = PhotoRef & Pick<Photo, 'kind' | 'takenAt'>;

interface Props {
  /** At least one, all of one kind. */
  photos: ViewedPhoto[];
  firstId: string;
}

export function PhotoPane({ photos, firstId }: Props): ReactElement {
  const { t, format } = useI18n();
  const [shownId, setShownId] = useState(firstId);
  const at = Math.max(
    0,
    photos.findIndex(({ id }) => id === shownId),
  );
  const photo = photos[at]!;
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumb');
  const isAwaited = useAppSelector((state) => selectIsPhotoAwaited(state, photo));
  const zoom = usePhotoZoom();
  const uri = full ?? thumbnail;
  const name = t(`photos.name.${photo.kind}`, { number: at + 1 });

  const handleStep = (step: number): void => {
    zoom.reset();
    setShownId(photos[at + step]!.id);
  };

  return (
    <View style={styles.fill}>
      <View style={styles.caption}>
        <Text variant="cardTitle">{`${name} / ${photos.length}`}</Text>
        <Text variant="detail" color="textSecondary">
          {format.dateTime(photo.takenAt)}
        </Text>
        {full === null && (
          <Text variant="detail" color="mediumText">
            {t(isAwaited ? 'photos.notReceived' : 'photos.needsConnection')}
          </Text>
        )}
      </View>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.handleLayout} style={styles.frame}>
          <Animated.View style={[styles.fill, zoom.style]}>
            {!!uri && (
              <Image
                source={uri}
                accessibilityLabel={name}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                draggable={false}
                style={styles.fill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          large
          variant="tinted"
          icon="chevron-left"
          label={t('photos.previous')}
          disabled={at === 0}
          onPress={() => handleStep(-1)}
        />
        <IconButton
          large
          variant="tinted"
          icon="zoom-out"
          label={t('photos.zoomOut')}
          onPress={() => zoom.zoomBy(1 / 2)}
        />
        <IconButton
          large
          variant="tinted"
          icon="zoom-in"
          label={t('photos.zoomIn')}
          onPress={() => zoom.zoomBy(2)}
        />
        <IconButton
          large
          variant="tinted"
          icon="chevron-right"
          label={t('photos.next')}
          disabled={at === photos.length - 1}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: {
    minHeight: Sizes.gloveTarget + 2 * Spacing.sm,
    justifyContent: 'center',
    paddingLeft: Spacing.lg,
    paddingRight: Sizes.gloveTarget + 2 * Spacing.sm,
  },
  frame: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: Spacing.sm,
  },
});
