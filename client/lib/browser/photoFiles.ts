import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { PhotoFiles } from '@/types/adapters';

import { JPEG_TYPE } from '../jpeg';

export function createPhotoFiles(): PhotoFiles {
  const store = createStore('rackwalk.photos', 'files');

  async function read(path: string): Promise<Blob | null> {
    const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
    return bytes ? new Blob([bytes], { type: JPEG_TYPE }) : null;
  }

  return {
    async keep(temporaryUri, path) {
      const image = await fetch(temporaryUri);
      await set(path, new Uint8Array(await image.arrayBuffer()), store);
      URL.revokeObjectURL(temporaryUri);
    },

    write: (path, bytes) => set(path, bytes, store),

    asFormPart: read,

    async show(path) {
      const file = await read(path);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async list(folder) {
      const prefix = `${folder}/`;
      const beneath = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await store('readonly', (files) => promisifyRequest(files.getAllKeys(beneath)));
      return keys.map(String).filter((path) => !path.includes('/', prefix.length));
    },

    remove: (paths) => delMany(paths, store),

    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
