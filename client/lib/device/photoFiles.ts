import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/types/adapters';

const ROOT = 'photos';

const fileAt = (path: string): File => new File(Paths.document, ROOT, path);

async function moveInto(path: string, source: File): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const photoFiles: PhotoFiles = {
  keep: async (temporaryUri, path) => moveInto(path, new File(temporaryUri)),

  // A write is not atomic and a move is, so a killed app leaves no half of a photo behind.
  async write(path, bytes) {
    const staged = new File(Paths.cache, randomUUID());
    staged.write(bytes);
    await moveInto(path, staged);
  },

  async asFormPart(path) {
    const file = fileAt(path);
    return file.exists ? file : null;
  },

  async show(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, release: () => undefined } : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    if (!directory.exists) return [];
    const files = directory.list().filter((entry) => entry instanceof File);
    return files.map((file) => `${folder}/${file.name}`);
  },

  remove: async (paths) => paths.map(fileAt).forEach(deleteIfPresent),

  freeBytes: async () => Paths.availableDiskSpace,
};
