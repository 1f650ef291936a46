import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useI18n } from '@/hooks/useI18n';
import type { BayView } from '@/store/bays';
import { bayIdOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';

interface Props {
  view: BayView;
  onWalk: (bayId: string) => void;
}

export function BlockedNotice({
  view: { row, bay, blockedBy },
  onWalk,
}: Props): ReactElement | null {
  const { t } = useI18n();
  if (!blockedBy) return null;
  const look = { kind: 'error', icon: 'slash', title: t('bay.blocked.title') } as const;
  if (blockedBy === bay) return <Notice {...look} message={t('bay.blocked.own')} />;

  const code = bayCode(row.code, blockedBy);
  return (
    <Notice
      {...look}
      message={t('bay.blocked.shared', { code })}
      action={{
        label: t('bay.blocked.open', { code }),
        onPress: () => onWalk(bayIdOf(row.id, blockedBy)),
      }}
    />
  );
}
