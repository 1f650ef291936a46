import { randomUUID } from 'node:crypto';

import type { EngineAdapters } from '@/types/adapters';

import { fakeClock } from './fakeClock';

const ANDROID_MAX_KEYS = 999;
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

const never = () => new Promise<never>(() => {});

function checkBatch(keys) {
  if (keys.length > ANDROID_MAX_KEYS) throw new Error('Too many SQL variables');
  return keys;
}

/** As a native store does, it turns half an emoji into a replacement character. */
function asStored(value) {
  const bytes = Buffer.from(value);
  if (bytes.length > ANDROID_MAX_VALUE_BYTES) throw new Error('Row too big for CursorWindow');
  return bytes.toString();
}

/** A tablet's storage, camera cache, radio and clock, in memory and with older Android's limits. */
export function fakeTablet({ serverUrl, fetch, clock = fakeClock(), newId = randomUUID }) {
  let running = { isAlive: false, network: new Set(), foreground: new Set() };
  let shots = 0;
  const tablet = {
    clock,
    fetch,
    stores: new Map<string, Map<string, string>>(),
    secrets: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    cache: new Map<string, Uint8Array>(),
    hasNetwork: true,
    clockErrorMs: 0,
    /** Runs before each access, and may throw or call `kill`. */
    beforeAccess: (_kind: 'read' | 'write' | 'remove' | 'secret' | 'file', _keys: string[]) => {},
    afterWrite: () => {},
    setNetwork(hasNetwork) {
      tablet.hasNetwork = hasNetwork;
      if (running.isAlive) for (const listener of running.network) listener(hasNetwork);
    },
    comeToForeground: () => running.foreground.forEach((listener) => listener()),
    shoot(bytes) {
      const uri = `cache://${(shots += 1)}`;
      tablet.cache.set(uri, bytes);
      return uri;
    },
    isAlive: () => running.isAlive,
    /** From now on, nothing that the running app asks for happens or is answered. */
    kill() {
      running.isAlive = false;
    },
    launch,
  };

  function launch(): EngineAdapters {
    tablet.kill();
    const app = (running = { isAlive: true, network: new Set(), foreground: new Set() });
    async function access(kind, keys, act) {
      if (app.isAlive) tablet.beforeAccess(kind, keys);
      if (!app.isAlive) return never();
      const result = act();
      if (kind === 'write') tablet.afterWrite();
      return app.isAlive ? result : never();
    }
    const listen = (listeners) => (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    const { files, cache, secrets } = tablet;

    return {
      serverUrl,
      newId,
      fetch: (url, init) => (app.isAlive ? tablet.fetch(url, init) : never()),
      clock: {
        now: () => clock.now() + tablet.clockErrorMs,
        after: (delayMs, run) => clock.after(delayMs, () => app.isAlive && run()),
      },
      connectivity: {
        hasNetwork: () => tablet.hasNetwork,
        onNetworkChange: listen(app.network),
        onForeground: listen(app.foreground),
      },
      openStore(name) {
        const values = tablet.stores.get(name) ?? new Map();
        tablet.stores.set(name, values);
        return {
          getAllKeys: () => access('read', [], () => [...values.keys()]),
          getMany: (keys) =>
            access('read', keys, () =>
              Object.fromEntries(checkBatch(keys).map((key) => [key, values.get(key) ?? null])),
            ),
          setMany: (entries) =>
            access('write', Object.keys(entries), () => {
              const stored = Object.entries(entries).map(([key, value]) => [key, asStored(value)]);
              for (const [key, value] of checkBatch(stored)) values.set(key, value);
            }),
          removeMany: (keys) =>
            access('remove', keys, () => checkBatch(keys).forEach((key) => values.delete(key))),
        };
      },
      secrets: {
        get: (key) => access('secret', [key], () => secrets.get(key) ?? null),
        set: (key, value) => access('secret', [key], () => void secrets.set(key, value)),
        remove: (key) => access('secret', [key], () => void secrets.delete(key)),
      },
      photoFiles: {
        keep: (uri, path) =>
          access('file', [path], () => {
            files.set(path, cache.get(uri));
            cache.delete(uri);
          }),
        write: (path, bytes) => access('file', [path], () => void files.set(path, bytes)),
        asFormPart: async (path) =>
          files.has(path) ? new Blob([files.get(path)], { type: 'image/jpeg' }) : null,
        show: async (path) => (files.has(path) ? { uri: path, release() {} } : null),
        list: async (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`)),
        remove: (paths) => access('file', paths, () => paths.forEach((path) => files.delete(path))),
        freeBytes: async () => 2 ** 32,
      },
      images: {
        toJpeg: async (uri, edge) => ({
          uri: tablet.shoot(cache.get(uri)),
          width: edge,
          height: edge,
        }),
        discard: async (uri) => void cache.delete(uri),
      },
      ssoBrowser: { authorize: async () => null },
    };
  }

  return tablet;
}
