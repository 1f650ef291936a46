import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectHasReachedServer } from '@/store/unsent';
import { baysAtRisk } from '@shared/rules/blocking';
import { bayCode } from '@shared/rules/layout';
import type { Deficiency } from '@shared/schema/deficiency';
import type { RackRow } from '@shared/schema/layout';

interface Props {
  finding: Deficiency;
  row: RackRow;
  /** Also says so when the server has it, and not only when it does not. */
  confirmsArrival?: boolean;
}

/** What an unresolved High blocks, what to do about it, and whether anyone else can know yet. */
export function HighAdvice({ finding, row, confirmsArrival }: Props): ReactElement {
  const { t } = useI18n();
  const isSent = useAppSelector((state) => selectHasReachedServer(state, finding.id));
  const codes = baysAtRisk(finding)
    .filter((bay) => bay >= 1 && bay <= row.bayCount)
    .sort((a, b) => a - b)
    .map((bay) => bayCode(row.code, bay));

  return (
    <>
      <Notice
        kind="error"
        icon="slash"
        title={t('deficiency.high.blocked', {
          count: codes.length,
          bays: codes.join(t('deficiency.high.and')),
        })}
        message={t('deficiency.high.instruction')}
      />
      {isSent && confirmsArrival && <Notice kind="success" message={t('deficiency.high.sent')} />}
      {!isSent && (
        <Notice kind="warning" icon="upload-cloud" message={t('deficiency.high.unsent')} />
      )}
    </>
  );
}
