import { MAX_PHOTOS_PER_DEFICIENCY } from '../../schema/limits';
import type { Payload } from '../../schema/operations';
import { freshRepairPhotos } from '../lifecycle';
import { canRemovePhoto } from '../permissions';
import { Refusal } from '../refusals';
import { findFinding, type Finding } from '../siteData';
import type { Edit } from './edit';
import { requireFields } from './validate';

export function addPhoto(edit: Edit, payload: Payload<'photo'>): void {
  const { photos } = parentOf(edit, payload);
  // A photo never changes once it is recorded.
  if (photos.some(({ id }) => id === edit.operation.entityId)) return;
  edit.requireCreation();
  if (photos.length >= MAX_PHOTOS_PER_DEFICIENCY) throw new Refusal('too_many_photos');
  requireFields(payload, ['deficiencyId', 'kind', 'width', 'height']);
  edit.write('photo', {
    id: edit.operation.entityId,
    siteId: edit.data.site.id,
    version: 0,
    updatedAt: edit.author.at,
    deficiencyId: payload.deficiencyId,
    kind: payload.kind,
    width: payload.width,
    height: payload.height,
    takenAt: edit.trueTime(payload.takenAt),
    remoteKey: null,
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
