import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PHOTO_TILE_SIZE, PhotoThumbnail } from '@/screens/deficiency/PhotoThumbnail';
import { PhotoViewer } from '@/screens/deficiency/PhotoViewer';
import type { FormPhoto } from '@/store/formPhotos';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import { canRemovePhoto } from '@shared/rules/permissions';
import type { PhotoKind } from '@shared/schema/deficiency';

import { useFormPhotos } from './useFormPhotos';

const BORDER_WIDTH = 2;

/** The form's photos of one kind, as siblings for a row to lay out. */
export function PhotoTiles({ kind }: { kind: PhotoKind }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const user = useAppSelector(selectUser);
  const { photos, count, remove } = useFormPhotos(kind);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const isRemovable = (photo: FormPhoto): boolean =>
    !('createdBy' in photo) || (!!user && canRemovePhoto(user, photo));

  return (
    <>
      {photos.map((photo, at) => (
        <View key={photo.id} style={styles.tile}>
          <Touchable
            aria-label={t(`photos.name.${kind}`, { number: at + 1 })}
            onPress={() => setViewedId(photo.id)}
            style={[styles.picture, { borderColor: colors.fieldBorder }]}
          >
            <PhotoThumbnail photo={photo} size={PHOTO_TILE_SIZE - 2 * BORDER_WIDTH} />
          </Touchable>
          {isRemovable(photo) && (
            <Touchable
              aria-label={t(`photos.remove.${kind}`, { number: at + 1 })}
              onPress={() => remove(photo)}
              style={styles.remove}
            >
              <View style={[styles.cross, { backgroundColor: colors.text }]}>
                <Icon name="x" size={18} color="card" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {Array.from({ length: count - photos.length }, (_, at) => (
        <View key={at} style={styles.tile}>
          <ActivityIndicator
            aria-label={t('photos.processing')}
            color={colors.primaryText}
            style={[styles.developing, { backgroundColor: colors.inset }]}
          />
        </View>
      ))}
      {viewedId && (
        <PhotoViewer photos={photos} firstId={viewedId} onClose={() => setViewedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding moves the remove button off the middle of the picture.
  tile: { paddingTop: Spacing.sm, paddingRight: Spacing.sm },
  picture: { borderWidth: BORDER_WIDTH, borderRadius: Radius.field + BORDER_WIDTH },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: Sizes.target,
    height: Sizes.target,
    alignItems: 'flex-end',
  },
  cross: { padding: Spacing.xs, borderRadius: Radius.pill },
  developing: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: Radius.field },
});
