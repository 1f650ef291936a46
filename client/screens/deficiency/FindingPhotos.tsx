import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectIsPhotoAwaited } from '@/store/unsent';
import type { Finding } from '@shared/rules/siteData';
import type { Photo } from '@shared/schema/deficiency';

import { byKind } from './photoGroups';
import { PHOTO_TILE_SIZE, PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

export function FindingPhotos({ finding: { photos } }: { finding: Finding }): ReactElement | null {
  const { t } = useI18n();
  const [viewedId, setViewedId] = useState<string | null>(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.kinds}>
      {byKind(photos).map(([kind, ofKind]) => (
        <View key={kind} style={styles.kind}>
          <Text variant="label" color="textSecondary">
            {t(`photos.heading.${kind}`)}
          </Text>
          <View style={styles.tiles}>
            {ofKind.map((photo, at) => (
              <Tile
                key={photo.id}
                photo={photo}
                number={at + 1}
                onPress={() => setViewedId(photo.id)}
              />
            ))}
          </View>
        </View>
      ))}
      {viewedId && (
        <PhotoViewer photos={photos} firstId={viewedId} onClose={() => setViewedId(null)} />
      )}
    </View>
  );
}

interface TileProps {
  photo: Photo;
  number: number;
  onPress: () => void;
}

function Tile({ photo, number, onPress }: TileProps): ReactElement {
  const { t } = useI18n();
  const isAwaited = useAppSelector((state) => selectIsPhotoAwaited(state, photo));
  const size = PHOTO_TILE_SIZE * (useBreakpoint() === 'phone' ? 1 : 1.5);
  return (
    <View style={[styles.tile, { width: size }]}>
      <Touchable aria-label={t(`photos.name.${photo.kind}`, { number })} onPress={onPress}>
        <PhotoThumbnail photo={photo} size={size} />
      </Touchable>
      {isAwaited && (
        <Text variant="label" color="mediumText">
          {t('photos.notReceived')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Spacing.md, columnGap: Spacing.xxl },
  kind: { maxWidth: '100%', gap: Spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  tile: { gap: Spacing.xs },
});
