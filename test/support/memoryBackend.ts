import { randomUUID } from 'node:crypto';

import type { SubscriptionStatus } from '@/types/adapters';
import { packSite } from '@shared/rules/packing';
import { canSeeSite } from '@shared/rules/permissions';
import { absentSite, findFinding } from '@shared/rules/siteData';
import { SiteDraft, withChanges } from '@shared/rules/siteDraft';
import { summarizeSite } from '@shared/rules/summary';
import { ROLES } from '@shared/schema/accounts';

import { validateAndApply } from './validateAndApply';

export function settableSubscription(status = 'active') {
  const subscription = { status, getStatus: async () => subscription.status };
  return subscription satisfies SubscriptionStatus;
}

/** A signed-in session for each role. The token is the role's name. */
function cannedSessions(orgId) {
  const sessions = ROLES.map((role) => {
    const about = { email: `${role}@example.com`, name: `Test ${role}`, role, disabled: false };
    const user = { ...about, id: randomUUID(), orgId, siteIds: [] };
    return [role, { accessToken: role, refreshToken: role, user, subscriptionStatus: 'active' }];
  });
  return Object.fromEntries(sessions);
}

/** A stand-in for the server on the same shared rules, for tests that are about the device. */
export function memoryBackend(clock) {
  const updatedAt = new Date(clock.now()).toISOString();
  const organization = { id: randomUUID(), name: 'Test', subscriptionStatus: 'active', updatedAt };
  const sessions = cannedSessions(organization.id);
  const sites = new Map();
  const stamps = new Map();
  const photoFiles = new Map();

  function store(siteId, changes) {
    const { data, log } = sites.get(siteId) ?? { data: absentSite(siteId), log: [] };
    sites.set(siteId, { data: withChanges(data, changes), log: log.concat(changes) });
  }

  function apply(operation, actor, deviceId) {
    const { id, entityId, payload } = operation;
    const siteId = payload.siteId ?? entityId;
    const draft = new SiteDraft(sites.get(siteId)?.data ?? absentSite(siteId));
    const server = { stamps, newId: randomUUID };
    const context = { actor, deviceId, now: clock.now(), clockOffsetMs: 0, server };
    const { result, changes, refusal } = validateAndApply(draft, operation, context);
    if (changes) store(siteId, changes);
    return { id, result, code: refusal?.code, reason: refusal?.message };
  }

  function receivePhoto(form) {
    const id = form.get('id');
    const photo = [...sites.values()]
      .flatMap(({ data }) => findFinding(data, form.get('deficiencyId'))?.photos ?? [])
      .find((candidate) => candidate.id === id);
    photoFiles.set(id, form.get('file'));
    const record = { ...photo, remoteKey: id, version: photo.version + 1 };
    store(photo.siteId, [{ entity: 'photo', record }]);
    return { remoteKey: id };
  }

  const cursorOf = (siteId) => `${siteId}_${sites.get(siteId).log.length}`;

  const routes = {
    '/health': () => ({ service: 'rackwalk' }),
    '/auth/logout': () => ({}),
    '/me': ({ user }) => ({ user, organization }),
    '/sites': ({ user }) => ({
      sites: [...sites.values()]
        .filter(({ data }) => canSeeSite(user, data.site))
        .map(({ data }) => ({ ...data.site, ...summarizeSite(data) })),
    }),
    '/sites/ID/bundle': ({ id }) => ({ ...packSite(sites.get(id).data), cursor: cursorOf(id) }),
    '/sync/push': ({ user, body, headers }) => ({
      results: JSON.parse(body).map((operation) => apply(operation, user, headers['X-Device-Id'])),
    }),
    '/sync/pull': ({ query }) => {
      const [siteId, seen] = query.get('cursor').split('_');
      return {
        changes: sites.get(siteId).log.slice(seen),
        cursor: cursorOf(siteId),
        hasMore: false,
      };
    },
    '/photos': ({ body }) => receivePhoto(body),
    '/photos/ID': ({ id }) => photoFiles.get(id),
  };

  return {
    serverUrl: 'http://memory.invalid',
    sessions,
    store,
    dataOf: (siteId) => sites.get(siteId).data,
    push: (role, ...operations) => operations.map((op) => apply(op, sessions[role].user, role)),
    async fetch(url, { headers, body }) {
      const { pathname, searchParams: query } = new URL(url);
      const [id] = /[0-9a-f-]{36}/.exec(pathname) ?? [];
      const user = sessions[headers.Authorization?.replace('Bearer ', '')]?.user;
      const reply = routes[pathname.replace(id, 'ID')]({ id, user, query, headers, body });
      return reply instanceof Blob ? new Response(reply) : Response.json(reply);
    },
  };
}
