import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { editSite } from '@/store/sites';
import { fitsSite } from '@shared/rules/layout';
import { boundsOfRows, overlappedRow, toMillimetre } from '@shared/rules/rowBlock';
import type { RackRow, RackRowFields, Site } from '@shared/schema/layout';
import { LIMITS } from '@shared/schema/limits';

interface Props {
  site: Site;
  rows: RackRowFields[];
  others: RackRow[];
}

/** Says before Save that rows would cross a wall or another row. */
export function FitNotice({ site, rows, others }: Props): ReactElement | undefined {
  const { t } = useI18n();
  const { run, error } = useAction();

  if (rows.every((row) => fitsSite(row, site))) {
    const overlapped = overlappedRow(rows, others);
    return (
      overlapped && (
        <Notice kind="warning" message={t('layout.overlaps', { code: overlapped.code })} />
      )
    );
  }

  const { x, y, width, height } = boundsOfRows(rows);
  const needed = {
    widthM: Math.max(site.widthM, Math.ceil(toMillimetre(x + width))),
    depthM: Math.max(site.depthM, Math.ceil(toMillimetre(y + height))),
  };
  const enlarge = {
    label: t('layout.form.enlarge'),
    onPress: () => void run(editSite(site, { ...site, ...needed })),
  };
  return (
    <Notice
      kind={error ? 'error' : 'warning'}
      message={
        error ?? t('layout.form.needsRoom', { ...needed, width: site.widthM, depth: site.depthM })
      }
      action={Math.max(needed.widthM, needed.depthM) <= LIMITS.siteSizeM.max ? enlarge : undefined}
    />
  );
}
