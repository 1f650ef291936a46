import { randomUUID } from 'node:crypto';

import { checkIdOf } from '@shared/rules/ids';

/** Builders of operations. Each result can be pushed as it is, or saved through a device engine. */

export function change(entity, entityId, payload, baseVersion = 1) {
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, baseVersion };
}

export function removal(entity, entityId, payload = {}, baseVersion = 1) {
  return { ...change(entity, entityId, payload, baseVersion), op: 'delete' };
}

const creation = (entity, payload) => change(entity, randomUUID(), payload, 0);

export function newSite(fields = {}) {
  return creation('site', {
    name: 'North Hall',
    city: 'Leeds',
    widthM: 100,
    depthM: 60,
    ...fields,
  });
}

export function newRow(siteId, fields = {}) {
  return creation('rackRow', {
    siteId,
    code: 'A',
    x: 2,
    y: 2,
    lengthM: 10.8,
    depthM: 1.1,
    rotationDeg: 0,
    bayCount: 4,
    levelCount: 3,
    positionCount: 2,
    ...fields,
  });
}

export function newDeficiency(siteId, bayId, fields = {}) {
  return creation('deficiency', {
    siteId,
    bayId,
    componentType: 'beam',
    componentPosition: 'level:2 face:front',
    priority: 'medium',
    description: 'Beam is bent',
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export function newPhoto(deficiencyId, fields = {}) {
  return creation('photo', { deficiencyId, kind: 'finding', width: 1600, height: 1200, ...fields });
}

export function newInspection(siteId, fields = {}) {
  return creation('inspection', { siteId, startedAt: new Date().toISOString(), ...fields });
}

export function newCheck(inspectionId, bayId, result = 'ok') {
  return change('bayCheck', checkIdOf(inspectionId, bayId), { inspectionId, bayId, result }, 0);
}
