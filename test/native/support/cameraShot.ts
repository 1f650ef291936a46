import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** Leaves a file in the cache, as the camera does, and returns its address. */
export function cameraShot(bytes: Uint8Array) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}
