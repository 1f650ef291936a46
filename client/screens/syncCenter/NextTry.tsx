import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/store/hooks';
import type { Retry } from '@/types/engine';

const SECOND_MS = 1000;

export function NextTry({ attempts, nextAt }: Pick<Retry, 'attempts' | 'nextAt'>): ReactElement {
  const { t, format } = useI18n();
  const now = useNow(SECOND_MS);
  const hasNetwork = useAppSelector(({ engine }) => engine.sync.hasNetwork);

  function whenText(): string {
    if (!hasNetwork) return t('sync.nextTry.onceConnected');
    if (nextAt === null) return t('sync.nextTry.onRequest');
    const count = Math.max(1, Math.round((nextAt - now) / SECOND_MS));
    if (count <= 60) return t('sync.nextTry.inSeconds', { count });
    return t('sync.nextTry.later', { when: format.relative(nextAt, now) });
  }

  return (
    <Text variant="detail" color="textSecondary">
      {`${t('sync.attempts', { count: attempts })} · ${whenText()}`}
    </Text>
  );
}
