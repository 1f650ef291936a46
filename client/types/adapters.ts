/** What the app needs from the device. `lib/` implements it for iOS, Android and browsers. */

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** All or nothing. Older Android refuses a call with over 999 keys or a value over 2 MB. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Paths are relative, like `folder/name.jpg`, because iOS moves the documents folder on update. */
export interface PhotoFiles {
  /** Moves a temporary image into lasting storage. */
  keep(temporaryUri: string, path: string): Promise<void>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The file as a `FormData` part, or null when it is gone. */
  asFormPart(path: string): Promise<Blob | null>;
  /** An address that an image view can show until it is released, or null when the file is gone. */
  show(path: string): Promise<ShownImage | null>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  remove(paths: string[]): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface ShownImage {
  uri: string;
  release(): void;
}

export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageCompressor {
  /** An upright JPEG at quality 0.8 without metadata, never larger than its source. */
  toJpeg(sourceUri: string, longEdgePx: number): Promise<TemporaryImage>;
  /** Frees a temporary image, such as a camera shot, that will not be kept. */
  discard(temporaryUri: string): Promise<void>;
}

export interface Connectivity {
  /** Whether the device has any network. It says nothing of whether the server answers. */
  hasNetwork(): boolean;
  onNetworkChange(listener: (hasNetwork: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): Unsubscribe;
}

export interface SsoBrowser {
  /** Runs the browser round trip from `GET /auth/sso/start`. Null when the user closes it. */
  authorize(startUrl: string): Promise<SsoReturn | null>;
}

export type SsoReturn = { code: string; codeVerifier: string } | { error: string };

export interface SubscriptionStatus {
  getStatus(): Promise<'active' | 'inactive'>;
}

/** All that storage and sync are handed. */
export interface EngineAdapters {
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Stores with different names share nothing. A name holds only letters, digits and `-`. */
  openStore(name: string): KeyValueStore;
  secrets: SecretStore;
  photoFiles: PhotoFiles;
  images: ImageCompressor;
  connectivity: Connectivity;
  ssoBrowser: SsoBrowser;
  clock: Clock;
  newId(): string;
}

/** What screens do differently by platform. A missing member means the platform lacks it. */
export interface PlatformFeatures {
  openSystemSettings?(): Promise<void>;
  /** Resolves with the temporary addresses of the chosen images. */
  chooseImageFiles?(): Promise<string[]>;
  /** Resolves once the camera on screen gives pictures at its full size. */
  prepareCamera?(): Promise<void>;
  updates?: AppUpdates;
}

export interface AppUpdates {
  /** Resolves once a newer version has been downloaded. */
  ready: Promise<unknown>;
  /** Restarts the app in that version. */
  apply(): void;
}
