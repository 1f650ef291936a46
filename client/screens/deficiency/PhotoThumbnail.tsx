import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { usePhotoUri, type PhotoRef } from '@/store/photos';

/** Three fit across a card on a phone. */
export const PHOTO_TILE_SIZE = 96;

interface Props {
  /** Without one, the tile shows that there is no photo. */
  photo: PhotoRef | undefined;
  size: number;
}

/** Decorative: the row or button around it carries the label. */
export function PhotoThumbnail({ photo, size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.inset }]}
    >
      {photo ? <Picture photo={photo} /> : <Icon name="camera-off" color="textSecondary" />}
    </View>
  );
}

function Picture({ photo }: { photo: PhotoRef }): ReactElement | null {
  const uri = usePhotoUri(photo, 'thumb');
  if (uri === undefined) return null;
  if (uri === null) return <Icon name="image" color="textSecondary" />;
  return <Image source={uri} recyclingKey={photo.id} cachePolicy="memory" style={styles.picture} />;
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.field,
  },
  picture: { width: '100%', height: '100%' },
});
