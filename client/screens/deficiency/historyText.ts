import type { Translate } from '@/i18n';
import type { ComponentType, HistoryEntry, Priority, Status } from '@shared/schema/deficiency';

import { positionText } from './positionText';

/** What one edit did, a line per fact, the most telling first. */
export function historyText(
  t: Translate,
  entry: HistoryEntry,
  codeOfBay: (bayId: string) => string,
): string[] {
  const wording = {
    status: (value: string) => t(`common.status.${value as Status}`),
    priority: (value: string) => t(`common.priority.${value as Priority}`),
    bayId: codeOfBay,
    componentType: (value: string) => t(`common.component.${value as ComponentType}`),
    componentPosition: (value: string) => positionText(t, value),
    description: String,
    recommendedAction: String,
  };
  const { action, changes, askedStatus, reason } = entry;
  const lines = action ? [t(`history.action.${action}`)] : [];

  for (const field of Object.keys(wording) as (keyof typeof wording)[]) {
    const [from, to] = changes[field]?.map((value) => wording[field](String(value)) || '—') ?? [];
    if (from && to)
      lines.push(t('history.change', { field: t(`record.field.${field}`), from, to }));
  }
  // Another device's change can prevail over what this one asked for.
  if (askedStatus && !changes.status)
    lines.push(t('history.asked', { status: wording.status(askedStatus) }));
  if (reason) lines.push(t('history.reason', { reason }));
  if (changes.needsReview?.[1]) lines.push(t('history.flagged'));
  return lines.length > 0 ? lines : [t('history.noEffect')];
}
