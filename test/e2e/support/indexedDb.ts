import { expect, type Page } from '@playwright/test';

const USER_DATABASE_PREFIX = 'rackwalk-http';

interface Query {
  databaseName: string;
  storeName: string;
  keyPrefix?: string;
}

function readValues<Value>(page: Page, query: Query): Promise<Value[]> {
  return page.evaluate(async ({ databaseName, storeName, keyPrefix = '' }) => {
    const getResult = (request: IDBRequest) =>
      new Promise<IDBRequest['result']>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database: IDBDatabase = await getResult(indexedDB.open(databaseName));
    const store = database.transaction(storeName).objectStore(storeName);
    const keyRange = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
    return getResult(store.getAll(keyRange)).finally(() => database.close());
  }, query);
}

export function readPhotoFiles(page: Page) {
  return readValues<Uint8Array>(page, { databaseName: 'rackwalk.photos', storeName: 'files' });
}

async function readDrafts(page: Page) {
  const databases = await page.evaluate(() => indexedDB.databases());
  const databaseName = databases.find(({ name }) => name.startsWith(USER_DATABASE_PREFIX)).name;
  const query = { databaseName, storeName: 'entries', keyPrefix: 'draft:' };
  return (await readValues<string>(page, query)).map((json) => JSON.parse(json));
}

/** A photo renders before the transaction that adds it to the draft commits. */
export async function waitForDraftPhoto(page: Page) {
  await expect.poll(() => readDrafts(page)).toMatchObject([{ photos: [expect.anything()] }]);
}
