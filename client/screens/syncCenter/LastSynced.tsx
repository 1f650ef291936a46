import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';

const TICK_MS = 15_000;

export function LastSynced({ at }: { at: number | null }): ReactElement {
  const { t, format } = useI18n();
  const now = useNow(TICK_MS);
  return (
    <Text variant="detail" color="textSecondary">
      {at === null
        ? t('sync.neverSynced')
        : t('sync.lastSynced', { when: format.relative(at, Math.max(at, now)) })}
    </Text>
  );
}
