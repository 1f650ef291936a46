import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tones, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import type { QueueItem } from '@/types/engine';

import { Entry } from './Entry';
import { ItemSummary } from './ItemSummary';
import { NextTry } from './NextTry';

const LOOKS: Record<QueueItem['state'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'clock' },
  sending: { tone: 'primary', icon: 'upload-cloud' },
  retrying: { tone: 'medium', icon: 'rotate-cw' },
  held: { tone: 'medium', icon: 'pause' },
  failed: { tone: 'high', icon: 'alert-circle' },
  rejected: { tone: 'high', icon: 'alert-circle' },
};

interface Props {
  item: QueueItem;
  onDiscard: (operationId: string) => void;
}

export const QueueRow = memo(function QueueRow({ item, onDiscard }: Props): ReactElement {
  const { t } = useI18n();
  const { state, problem, attempts, nextAt, operation } = item;
  const look = LOOKS[state];
  const label = t(`sync.state.${state === 'rejected' ? 'failed' : state}`);

  return (
    <Entry
      testID="queue-item"
      stripe={look.tone}
      actions={
        state === 'rejected' && (
          <Button
            compact
            variant="dangerSoft"
            label={t('sync.discardMine')}
            onPress={() => onDiscard(operation.id)}
          />
        )
      }
    >
      <ItemSummary item={item} badge={<Badge {...look} label={label} />} />
      {problem && (
        <Text variant="detailStrong" color={Tones[look.tone].text}>
          {state === 'held' ? t('sync.heldBack') : describeProblem(t, problem)}
        </Text>
      )}
      {attempts > 0 && <NextTry attempts={attempts} nextAt={nextAt} />}
    </Entry>
  );
});
