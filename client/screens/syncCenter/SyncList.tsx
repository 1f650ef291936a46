import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { VirtualList } from '@/components/VirtualList';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { selectConflictsLatestFirst } from '@/store/conflicts';
import { useAppSelector } from '@/store/hooks';
import { selectQueueGroups } from '@/store/syncCenter';
import type { ConflictItem, QueueItem } from '@/types/engine';

import { ConflictRow } from './ConflictRow';
import { DiscardDialog } from './DiscardDialog';
import { QueueRow } from './QueueRow';

interface Heading {
  section: 'conflicts' | 'failed' | 'waiting';
  count: number;
}
type Line = Heading | ConflictItem | QueueItem;

function headed(section: Heading['section'], items: Line[]): Line[] {
  return items.length > 0 ? [{ section, count: items.length }, ...items] : [];
}

function keyOf(line: Line): string {
  if ('section' in line) return line.section;
  return 'conflict' in line ? line.conflict.id : line.operation.id;
}

function typeOf(line: Line): string {
  if ('section' in line) return 'heading';
  return 'conflict' in line ? 'conflict' : 'queued';
}

function SectionHeading({ section, count }: Heading): ReactElement {
  const { t, format } = useI18n();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {t(`sync.section.${section}`)}
      </Text>
      <Badge tone="primary" label={format.number(count)} />
    </View>
  );
}

/** What needs a decision comes first; then the queue, in the order in which it is sent. */
export function SyncList({ header }: { header: ReactElement | null }): ReactElement {
  const { t } = useI18n();
  const conflicts = useAppSelector(selectConflictsLatestFirst);
  const { failed, waiting } = useAppSelector(selectQueueGroups);
  const [discardingId, setDiscardingId] = useState<string | null>(null);

  const lines = useMemo(
    () => [
      ...headed('conflicts', conflicts),
      ...headed('failed', failed),
      ...headed('waiting', waiting),
    ],
    [conflicts, failed, waiting],
  );
  const renderItem = useCallback<ListRenderItem<Line>>(({ item }) => {
    if ('section' in item) return <SectionHeading {...item} />;
    // The key keeps a recycled cell from showing another conflict's error or question.
    if ('conflict' in item) return <ConflictRow key={item.conflict.id} {...item} />;
    return <QueueRow item={item} onDiscard={setDiscardingId} />;
  }, []);

  const empty = (
    <EmptyState
      icon="inbox"
      tone="neutral"
      title={t('sync.empty.title')}
      message={t('sync.empty.message')}
    />
  );
  if (lines.length === 0 && !header) return empty;
  return (
    <>
      <VirtualList
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        // Waiting items hold no button, so a keyboard needs this to scroll them.
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {discardingId !== null && (
        <DiscardDialog operationId={discardingId} onClose={() => setDiscardingId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.lg,
    paddingBottom: Spacing.sm,
  },
});
