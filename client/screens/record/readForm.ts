import type { Translate } from '@/i18n';
import { readOptionalNumber, readText } from '@/i18n/readInput';
import { changedFields } from '@/store/command';
import type { Entries, FindingForm } from '@/store/findingForms';
import { photoCount } from '@/store/formPhotos';
import {
  GAP_MM,
  gapLimitMm,
  suggestPriority,
  usualDamage,
  usualRemedy,
} from '@shared/rules/damage';
import { locationAt } from '@shared/rules/positionParts';
import type { Finding } from '@shared/rules/siteData';
import type { Priority } from '@shared/schema/deficiency';
import { LIMITS } from '@shared/schema/limits';
import type { Payload } from '@shared/schema/operations';

type Checked =
  | 'repairPhoto'
  | 'dismissReason'
  | 'componentType'
  | 'gap'
  | 'priority'
  | 'description'
  | 'recommendedAction';
export type FormErrors = Partial<Record<Checked, string>>;

export interface FormReading {
  /** What each control shows. */
  entries: Entries;
  suggestedPriority: Priority | null;
  errors: FormErrors;
  /** What a Save sends. Null while there is an error. */
  fields: Payload<'deficiency'> | null;
}

const BLANK: Entries = {
  componentType: null,
  componentPosition: '',
  damages: [],
  gap: '',
  bend: 'across',
  priority: null,
  description: '',
  recommendedAction: '',
  status: 'open',
  dismissReason: '',
  removedPhotoIds: [],
};

function draftedTexts(
  t: Translate,
  { componentType, damages, bend, priority }: Entries,
  gapMm: number | null,
): Partial<Entries> {
  if (!componentType) return {};
  const facts = damages.map((damage) => t(`damage.kind.${damage}`).toLowerCase());
  if (gapMm !== null)
    facts.push(t(`damage.gap.${componentType === 'upright' ? bend : 'any'}`, { gapMm }));
  const component = t(`common.component.${componentType}`);
  const remedy = usualRemedy(componentType, damages, priority);
  return {
    description:
      facts.length > 0 ? t('damage.sentence', { component, facts: facts.join(', ') }) : '',
    recommendedAction: remedy ? t(`damage.remedy.${remedy}`) : '',
  };
}

/** `finding` is the saved finding as it stands now, when the form edits one. */
export function readForm(t: Translate, form: FindingForm, finding?: Finding): FormReading {
  const edits = changedFields<Partial<Entries>>({}, form.values.edits);
  const chosen: Entries = { ...BLANK, ...finding, dismissReason: '', ...edits };
  const { componentType, componentPosition, priority, status } = chosen;
  chosen.damages = componentType
    ? usualDamage(componentType).filter((damage) => chosen.damages.includes(damage))
    : [];

  const limitMm = gapLimitMm(componentType, chosen.bend);
  const gap = readOptionalNumber(t, limitMm === null ? '' : chosen.gap, GAP_MM);
  const gapMm = gap.value ?? null;
  const measured = gapMm === null || limitMm === null ? null : { gapMm, limitMm };
  const entries = finding ? chosen : { ...chosen, ...draftedTexts(t, chosen, gapMm), ...edits };

  const newStatus = finding && status !== finding.status ? status : undefined;
  const reason =
    newStatus === 'dismissed' ? readText(t, entries.dismissReason, LIMITS.reason) : null;
  const description = readText(t, entries.description, LIMITS.description);
  const action = readText(t, entries.recommendedAction, LIMITS.recommendedAction);
  const lacksProof = status === 'repaired' && photoCount(form, finding, 'repair') === 0;
  const errors: FormErrors = {
    repairPhoto: lacksProof ? t('problems.refusal.repair_photo_required') : undefined,
    dismissReason: reason?.error,
    componentType: componentType ? undefined : t('record.chooseComponent'),
    gap: gap.error,
    priority: priority ? undefined : t('record.choosePriority'),
    description: description.error,
    recommendedAction: action.error,
  };

  const reading = {
    entries,
    errors,
    suggestedPriority: suggestPriority(entries.damages, measured),
  };
  if (!componentType || !priority || Object.values(errors).some(Boolean))
    return { ...reading, fields: null };
  const isMoved = componentPosition !== finding?.componentPosition;
  const fields = changedFields<Payload<'deficiency'>>(finding ?? {}, {
    componentType,
    componentPosition,
    locationId: isMoved
      ? locationAt(finding?.bayId ?? form.values.bayId, componentPosition)
      : undefined,
    priority,
    description: description.value,
    recommendedAction: action.value,
    status: newStatus,
    dismissReason: reason?.value,
  });
  return { ...reading, fields };
}
