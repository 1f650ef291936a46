import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { PhotoThumbnail } from '@/screens/deficiency/PhotoThumbnail';
import type { QueueItem } from '@/types/engine';
import type { WritableEntity } from '@shared/schema/operations';

import { operationLines, subjectText } from './itemText';
import { useWording } from './useWording';

const ICONS: Record<WritableEntity, IconName> = {
  site: 'home',
  rackRow: 'map',
  bay: 'grid',
  palletLocation: 'package',
  inspection: 'clipboard',
  bayCheck: 'check-square',
  deficiency: 'alert-triangle',
  photo: 'image',
  conflict: 'git-merge',
};

interface Props {
  item: QueueItem;
  /** Shown at the end of the title's line, or under it where there is no room. */
  badge?: ReactNode;
}

/** A queued change as its author knows it: what, where and when. */
export function ItemSummary({ item, badge }: Props): ReactElement {
  const { operation, siteId, subject, savedAt } = item;
  const { entity, entityId, op } = operation;
  const wording = useWording(siteId);
  const priority = entity === 'deficiency' ? subject.priority : undefined;

  return (
    <View style={styles.summary}>
      {entity === 'photo' && op === 'upsert' ? (
        <PhotoThumbnail
          photo={{ id: entityId, siteId, remoteKey: null }}
          size={Sizes.gloveTarget}
        />
      ) : (
        <IconTile
          icon={priority ? PRIORITY_ICONS[priority] : ICONS[entity]}
          tone={priority}
          size={Sizes.gloveTarget}
        />
      )}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="cardTitle" style={styles.title}>
            {subjectText(wording.t, entity, subject)}
          </Text>
          {badge}
        </View>
        {operationLines(wording, operation).map((line) => (
          <Text key={line} variant="detail" numberOfLines={item.problem ? undefined : 2}>
            {line}
          </Text>
        ))}
        <Text variant="detail" color="textSecondary">
          {`${subject.siteName} · ${wording.format.dateTime(savedAt)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.md },
  words: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
