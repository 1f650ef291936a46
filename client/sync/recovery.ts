/** What a device sends again when the server has gone back to a backup. */
import { isWorse } from '@shared/rules/blocking';
import { effectivePriority, freshRepairPhotos, isUnresolved } from '@shared/rules/lifecycle';
import { can } from '@shared/rules/permissions';
import { findFinding, isAbsent, type Finding, type SiteData } from '@shared/rules/siteData';
import type { Role } from '@shared/schema/accounts';
import { deficiencyFields, photoFields } from '@shared/schema/deficiency';
import { rackRowFields, siteFields } from '@shared/schema/layout';
import { upsert, type Intent } from '@shared/schema/operations';

interface Loss {
  held: SiteData;
  restored: SiteData;
  role: Role;
  /** The photos of which the device has a file. */
  photoIds: ReadonlySet<string>;
}

export function lostWork(loss: Loss): Intent[] {
  const findings = [...loss.held.contents.values()].flatMap((row) => [...row.findings.values()]);
  return [
    ...(can(loss.role, 'editLayout') ? lostLayout(loss) : []),
    ...findings.flatMap((finding) => lostOfFinding(finding, loss)),
  ];
}

/** Findings need their site and rows back first. */
function lostLayout({ held, restored }: Loss): Intent[] {
  const { site } = held;
  const intents = isAbsent(restored) ? [upsert('site', site.id, 0, siteFields.parse(site))] : [];
  for (const [key, row] of held.rows) {
    const kept = restored.rows.get(key);
    if (row.deleted || (kept && kept.updatedAt >= row.updatedAt)) continue;
    const fields = { ...rackRowFields.parse(row), updatedAt: row.updatedAt };
    // Sending the same rating again would replace the ratings beneath it.
    const isRerated = kept?.ratedCapacityKg !== row.ratedCapacityKg;
    const ratedCapacityKg = isRerated ? row.ratedCapacityKg : undefined;
    intents.push(upsert('rackRow', row.id, kept?.version ?? 0, { ...fields, ratedCapacityKg }));
  }
  return intents;
}

function lostOfFinding(finding: Finding, { restored, role, photoIds }: Loss): Intent[] {
  const { id, createdAt, updatedAt, status, dismissReason } = finding;
  const priority = effectivePriority(finding);
  const kept = findFinding(restored, id);
  const photos = finding.photos
    .filter((photo) => photoIds.has(photo.id))
    .filter((photo) => !kept?.photos.some((other) => other.id === photo.id && other.remoteKey))
    .map((photo) => upsert('photo', photo.id, 0, photoFields.parse(photo)));

  if (kept) {
    const lostRaise =
      updatedAt > kept.updatedAt &&
      isUnresolved(finding) &&
      isUnresolved(kept) &&
      isWorse(priority, effectivePriority(kept));
    return lostRaise ? [upsert('deficiency', id, kept.version, { priority }), ...photos] : photos;
  }

  const fields = { ...deficiencyFields.parse(finding), priority, createdAt, updatedAt };
  const intents = [upsert('deficiency', id, 0, fields), ...photos];
  // Where this user cannot vouch for the status, the finding comes back open, which is safe.
  const canVouch = {
    open: false,
    repair_scheduled: true,
    dismissed: can(role, 'judgeDeficiencies'),
    repaired: freshRepairPhotos(finding).some((photo) => photoIds.has(photo.id)),
  }[status];
  if (canVouch && !finding.needsReview) {
    intents.push(upsert('deficiency', id, 0, { status, dismissReason, updatedAt }));
  }
  return intents;
}
