import { photoFields } from '../../schema/deficiency';
import { MAX_PHOTOS_PER_DEFICIENCY } from '../../schema/limits';
import type { Payload } from '../../schema/operations';
import { freshRepairPhotos } from '../lifecycle';
import { canRemovePhoto } from '../permissions';
import { Refusal } from '../refusals';
import { findFinding, type Finding } from '../siteData';
import { parseOrRefuse, type Edit } from './edit';

export function addPhoto(edit: Edit, payload: Payload<'photo'>): void {
  const { photos } = parentOf(edit, payload);
  // A photo never changes once it is recorded.
  if (photos.some(({ id }) => id === edit.operation.entityId)) return;
  edit.requireCreation();
  if (photos.length >= MAX_PHOTOS_PER_DEFICIENCY) throw new Refusal('too_many_photos');
  edit.write('photo', {
    remoteKey: null,
    ...edit.blank(),
    ...parseOrRefuse(photoFields, { ...payload, takenAt: edit.trueTime(payload.takenAt) }),
    createdBy: edit.author.userId,
    deleted: false,
  });
}

export function removePhoto(edit: Edit, payload: Payload<'photo'>): void {
  const finding = parentOf(edit, payload);
  const photo = finding.photos.find(({ id }) => id === edit.operation.entityId);
  if (!photo) return;
  if (!canRemovePhoto(edit.context.actor, photo)) throw new Refusal('forbidden');
  const proof = finding.status === 'repaired' ? freshRepairPhotos(finding) : [];
  if (proof.length === 1 && proof[0] === photo) throw new Refusal('repair_photo_required');
  edit.write('photo', { ...photo, deleted: true });
}

function parentOf({ data }: Edit, { deficiencyId }: Payload<'photo'>): Finding {
  const finding = deficiencyId && findFinding(data, deficiencyId);
  if (!finding) throw new Refusal('not_found');
  return finding;
}
