import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Spacing } from '@/constants/theme';
import { usePlatform } from '@/context/PlatformContext';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PHOTO_TILE_SIZE } from '@/screens/deficiency/PhotoThumbnail';
import type { PhotoKind } from '@shared/schema/deficiency';
import { PHOTOS_PER_KIND } from '@shared/schema/limits';

import { PhotoTiles } from './PhotoTiles';
import { useFormPhotos } from './useFormPhotos';

interface Props {
  kind: PhotoKind;
  error?: string;
  onCamera: (kind: PhotoKind) => void;
}

export function PhotoField({ kind, error, onCamera }: Props): ReactElement {
  const { t } = useI18n();
  const { chooseImageFiles } = usePlatform();
  const { count, roomFor, add } = useFormPhotos(kind);

  const handleFiles = async (choose: () => Promise<string[]>): Promise<void> => {
    if (roomFor(1) === 0) return;
    const uris = await choose();
    for (const uri of uris.slice(0, roomFor(uris.length))) add(Promise.resolve(uri));
  };

  const counter = (
    <Text variant="label" color="textSecondary">{`${count} / ${PHOTOS_PER_KIND}`}</Text>
  );
  return (
    <Field label={t(`photos.heading.${kind}`)} accessory={counter} error={error}>
      <View style={styles.tiles}>
        <PhotoTiles kind={kind} />
        <SourceTile
          icon="camera"
          label={t(`photos.add.${kind}`)}
          onPress={() => roomFor(1) > 0 && onCamera(kind)}
        />
        {chooseImageFiles && (
          <SourceTile
            icon="upload"
            label={t('photos.chooseFile')}
            onPress={() => void handleFiles(chooseImageFiles)}
          />
        )}
      </View>
    </Field>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SourceTile({ icon, label, onPress }: SourceTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = icon === 'camera' ? colors.primaryTint : colors.card;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.source, { backgroundColor, borderColor: colors.primaryText }]}
    >
      <Icon name={icon} size={26} color="primaryText" />
      <Text variant="label" color="primaryText" style={styles.sourceLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.xs, marginTop: -Spacing.xs },
  source: {
    width: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    marginTop: Spacing.sm,
    marginRight: Spacing.sm,
    padding: Spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: Radius.field,
  },
  sourceLabel: { textAlign: 'center' },
});
