import type { Translate } from '@/i18n';
import { partText } from '@/screens/deficiency/positionText';
import type { Entries } from '@/store/findingForms';
import { bayIndexOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';
import type { RackRow } from '@shared/schema/layout';

/** "Bay A-03 · Beam · Level 2, front", as far as the form says. */
export function subjectText(
  t: Translate,
  row: RackRow,
  bayId: string,
  { componentType, componentPosition = '' }: Partial<Entries> = {},
): string {
  const bay = t('bay.title', { code: bayCode(row.code, bayIndexOf(bayId)) });
  return componentType ? `${bay} · ${partText(t, { componentType, componentPosition })}` : bay;
}
