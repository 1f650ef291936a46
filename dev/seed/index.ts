import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';

import type { User } from '@shared/schema/accounts';
import { MAX_OPERATIONS_PER_PUSH } from '@shared/schema/limits';

import type { ServerContext } from '../../server/context';
import { createOrganization, setSubscription } from '../../server/services/organizations';
import { storePhoto } from '../../server/services/photos';
import { push } from '../../server/services/sync/push';
import { createUser } from '../../server/services/users';
import { COLLEAGUE, TEST_LOGINS } from './logins';
import { drawPicture } from './pictures';
import { siteStory } from './siteStory';
import type { Person, Visit } from './story';
import { WAREHOUSES } from './warehouses';

const PHOTOS_AT_ONCE = 4;
const SHIFT_START_HOUR = 8;

/** Fills an empty database through the services that real devices use. */
export async function seed(context: ServerContext): Promise<void> {
  const sites = WAREHOUSES.map((warehouse) => ({ warehouse, id: randomUUID() }));
  const people = await createAccounts(
    context,
    sites.map(({ id }) => id),
  );
  const visits = sites.flatMap(({ warehouse, id }) => {
    const inspectors: Person[] = ['inspector', 'colleague'];
    const assigned = inspectors.filter((person) => people[person].siteIds.includes(id));
    return siteStory(warehouse, id, assigned);
  });
  for (const visit of visits) await pushVisit(context, people[visit.by], visit);

  const photos = visits.flatMap(({ by, photos = [] }) => photos.map((photo) => ({ by, ...photo })));
  await pLimit(PHOTOS_AT_ONCE).map(photos, async ({ by, picture, ...ids }) =>
    storePhoto(context, people[by], { ...ids, bytes: await drawPicture(picture) }),
  );
}

async function createAccounts(
  { db }: ServerContext,
  siteIds: string[],
): Promise<Record<Person, User>> {
  await createOrganization(db, 'Haddad Wholesale', TEST_LOGINS.newAdmin);
  const lapsed = await createOrganization(db, 'Brodie Storage', TEST_LOGINS.inactive);
  await setSubscription(db, lapsed.orgId, 'inactive');

  const admin = await createOrganization(db, 'Calder Freight', TEST_LOGINS.admin);
  const add = ({ email, name }: typeof COLLEAGUE, role: User['role'], assigned: string[] = []) =>
    createUser(db, admin.orgId, { email, name, role, siteIds: assigned });
  return {
    admin,
    manager: await add(TEST_LOGINS.manager, 'manager'),
    inspector: await add(TEST_LOGINS.inspector, 'inspector', siteIds.slice(0, 2)),
    colleague: await add(COLLEAGUE, 'inspector', siteIds),
  };
}

async function pushVisit({ db, now }: ServerContext, actor: User, visit: Visit): Promise<void> {
  const lastShiftStart = addHours(startOfDay(addHours(now(), -SHIFT_START_HOUR)), SHIFT_START_HOUR);
  for (let start = 0; start < visit.operations.length; start += MAX_OPERATIONS_PER_PUSH) {
    const results = await push(db, {
      operations: visit.operations.slice(start, start + MAX_OPERATIONS_PER_PUSH),
      actor,
      deviceId: `${visit.by}'s tablet`,
      now: Math.round(lastShiftStart.getTime() - visit.daysAgo * millisecondsInDay),
      clockOffsetMs: 0,
      withRecords: false,
    });
    const refused = results.find(({ result }) => result !== 'applied');
    if (refused) throw new Error(`Sample data was not applied: ${JSON.stringify(refused)}`);
  }
}
