/** What a device sends again when the server has gone back to a backup. */
import { isWorse } from '@shared/rules/blocking';
import { bayIdOf, checkIdOf } from '@shared/rules/ids';
import { checkResultOf } from '@shared/rules/inspections';
import {
  effectivePriority,
  freshRepairPhotos,
  isClosed,
  isUnresolved,
} from '@shared/rules/lifecycle';
import { can } from '@shared/rules/permissions';
import {
  contentOf,
  findFinding,
  isAbsent,
  type Finding,
  type SiteData,
} from '@shared/rules/siteData';
import type { User } from '@shared/schema/accounts';
import { deficiencyFields, photoFields } from '@shared/schema/deficiency';
import type { Inspection } from '@shared/schema/inspection';
import { rackRowFields, siteFields } from '@shared/schema/layout';
import { upsert, type Intent, type Operation } from '@shared/schema/operations';

interface Loss {
  held: SiteData;
  restored: SiteData;
  user: User;
  queued: readonly Operation[];
  /** The photos of which the device has a file. */
  photoIds: ReadonlySet<string>;
}

export function lostWork(loss: Loss): Intent[] {
  const findings = [...loss.held.contents.values()].flatMap((row) => [...row.findings.values()]);
  const assessments = [...loss.held.inspections.values()].filter((one) => isWorkedOn(one, loss));
  const inspectionIds = [...loss.restored.inspections.keys(), ...assessments.map(({ id }) => id)];
  return [
    ...(can(loss.user.role, 'editLayout') ? lostLayout(loss) : []),
    ...assessments.flatMap((assessment) => lostOfAssessment(assessment, loss)),
    ...findings.flatMap((finding) => lostOfFinding(finding, inspectionIds, loss)),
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

/** An assessment comes back in its sender's name, so a device that only read it leaves it alone. */
function isWorkedOn({ id, inspectorId }: Inspection, { user, queued }: Loss): boolean {
  const isNeeded = queued.some(
    ({ entityId, payload }) => (payload.inspectionId ?? entityId) === id,
  );
  return isNeeded || inspectorId === user.id;
}

function lostOfAssessment(assessment: Inspection, { held, restored }: Loss): Intent[] {
  const { id, startedAt, state, completedAt, skippedReason } = assessment;
  const kept = restored.inspections.get(id);
  const intents = kept ? [] : [upsert('inspection', id, 0, { startedAt })];
  for (const [rowKey, content] of held.contents) {
    if (held.rows.get(rowKey)?.deleted) continue;
    const keptVersions = contentOf(restored, rowKey).checks.get(id)?.versions;
    content.checks.get(id)?.versions.forEach((version, at) => {
      const result = checkResultOf(content, id, at + 1);
      if (!result || version <= (keptVersions?.[at] ?? 0)) return;
      const check = { inspectionId: id, bayId: bayIdOf(rowKey, at + 1), result };
      intents.push(upsert('bayCheck', checkIdOf(id, check.bayId), 0, check));
    });
  }
  if (state === 'completed' && kept?.state !== state) {
    intents.push(upsert('inspection', id, 0, { state, completedAt, skippedReason }));
  }
  return intents;
}

/** A lost reopening or raise, unless someone has closed or knowingly lowered the finding since. */
function lostWarning(finding: Finding, kept: Finding, { role }: User): Intent[] {
  const { id, history } = finding;
  const priority = effectivePriority(finding);
  const isAnswered = kept.history
    .filter((entry) => !history.some((known) => known.id === entry.id))
    .some(
      ({ alarm, askedStatus, changes }) =>
        alarm === 'answered' ||
        isClosed(askedStatus ?? 'open') ||
        changes.priority?.[0] === priority,
    );
  if (isAnswered || !isUnresolved(finding)) return [];
  if (isUnresolved(kept)) {
    const wasRaised = isWorse(priority, effectivePriority(kept));
    return wasRaised ? [upsert('deficiency', id, kept.version, { priority })] : [];
  }
  const reopenReason = history.findLast((entry) => entry.spentPhotoIds)?.reason;
  if (reopenReason && can(role, 'judgeDeficiencies')) {
    return [upsert('deficiency', id, kept.version, { status: 'open', reopenReason, priority })];
  }
  // A High from before the closing makes it need review, which keeps its bays blocked.
  return priority === 'high' ? [upsert('deficiency', id, 0, { priority })] : [];
}

function lostOfFinding(finding: Finding, inspectionIds: string[], loss: Loss): Intent[] {
  const { restored, user, photoIds } = loss;
  const { id, createdAt, updatedAt, status, dismissReason } = finding;
  const priority = effectivePriority(finding);
  const kept = findFinding(restored, id);
  const photos = finding.photos
    .filter((photo) => photoIds.has(photo.id))
    .filter((photo) => !kept?.photos.some((other) => other.id === photo.id && other.remoteKey))
    .map((photo) => upsert('photo', photo.id, 0, photoFields.parse(photo)));

  if (kept) return [...lostWarning(finding, kept, user), ...photos];

  const inspectionId = inspectionIds.find((known) => known === finding.inspectionId);
  const fields = { ...deficiencyFields.parse(finding), priority, createdAt, updatedAt };
  const intents = [upsert('deficiency', id, 0, { ...fields, inspectionId }), ...photos];
  // Where this user cannot vouch for the status, the finding comes back open, which is safe.
  const canVouch = {
    open: false,
    repair_scheduled: true,
    dismissed: can(user.role, 'judgeDeficiencies'),
    repaired: freshRepairPhotos(finding).some((photo) => photoIds.has(photo.id)),
  }[status];
  if (canVouch && !finding.needsReview) {
    intents.push(upsert('deficiency', id, 0, { status, dismissReason, updatedAt }));
  }
  return intents;
}
