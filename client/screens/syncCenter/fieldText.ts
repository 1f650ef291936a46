/** Any field of any record, and its value, in the user's words. */
import type { Locale } from '@/i18n';
import { changes } from '@/i18n/messages/changes';
import { positionText } from '@/screens/deficiency/positionText';
import { placeOf } from '@shared/rules/ids';
import { placeCode } from '@shared/rules/layout';
import { rowOf, type SiteData } from '@shared/rules/siteData';
import type { FieldValue } from '@shared/schema/conflict';
import type { ComponentType, Priority, Recheck, Review, Status } from '@shared/schema/deficiency';
import type { WritableEntity } from '@shared/schema/operations';

export type NamedField = keyof typeof changes.en.field;

export interface Wording extends Locale {
  /** Absent when the site is no longer on the device. */
  rows: SiteData['rows'] | undefined;
}

/** False for the ids and times that only hold a record together. */
export function isNamedField(field: string): field is NamedField {
  return field in changes.en.field;
}

function blankText({ t }: Wording, entity: WritableEntity, field: string): string {
  if (field === 'declaredLoadKg') return t('changes.blank.notDeclared');
  if (entity === 'palletLocation') return t('changes.blank.followsBay');
  if (entity === 'bay') return t('changes.blank.followsRow');
  return t(field === 'ratedCapacityKg' ? 'capacity.status.not_rated' : 'changes.blank.none');
}

export function valueText(
  wording: Wording,
  entity: WritableEntity,
  field: string,
  value: FieldValue,
): string {
  const { t, format, rows } = wording;
  if (value === null || value === '') return blankText(wording, entity, field);
  switch (field) {
    case 'priority':
      return t(`common.priority.${value as Priority}`);
    case 'status':
      return t(`common.status.${value as Status}`);
    case 'componentType':
      return t(`common.component.${value as ComponentType}`);
    case 'componentPosition':
      return positionText(t, String(value));
    case 'recheck':
      return t(`deficiency.recheck.${value as Recheck}`);
    case 'review':
      return t(`changes.review.${value as Review}`);
    case 'bayId':
    case 'locationId': {
      const row = rows && rowOf({ rows }, String(value));
      return row ? placeCode(row.code, placeOf(String(value))) : t('changes.changed');
    }
    case 'ratedCapacityKg':
    case 'declaredLoadKg':
      return format.kg(Number(value));
    case 'x':
    case 'y':
    case 'lengthM':
    case 'widthM':
    case 'depthM':
      return `${format.number(Number(value))}\u00a0m`;
    case 'rotationDeg':
      return `${value}°`;
    case 'mediumDueDays':
      return t('changes.days', { count: Number(value) });
    default:
      return String(value);
  }
}
