/** What the engine tells the rest of the app. Every value is immutable. */
import type { RefusalCode } from '@shared/rules/refusals';
import type { SiteData } from '@shared/rules/siteData';
import type { Subscription, User } from '@shared/schema/accounts';
import type { Conflict } from '@shared/schema/conflict';
import type { ComponentType, Photo, Priority } from '@shared/schema/deficiency';
import type { ErrorCode } from '@shared/schema/errors';
import type { Operation } from '@shared/schema/operations';
import type { SiteCard } from '@shared/schema/sync';

export type ProblemCode =
  | ErrorCode
  | RefusalCode
  | 'offline'
  | 'unreachable'
  | 'storage_failed'
  | 'storage_too_new'
  | 'photo_lost';

export interface Problem {
  code: ProblemCode;
  /** In English, for a code that this version of the app has no words for. */
  message: string;
}

export interface Account {
  user: User;
  /** The last known. */
  subscription: Subscription;
}

export interface Preferences {
  /** Null follows the device. */
  language: 'en' | 'fr' | 'es' | null;
  appearance: 'system' | 'light' | 'dark';
  photoQuality: 'standard' | 'high';
  /** The site list preloads this site. */
  lastOpenedSiteId?: string;
}

export interface SiteEntry {
  /** Its counts include unsent work. */
  card: SiteCard;
  /** Null when the site is not downloaded. `syncedAt` is null until a site made here is sent. */
  copy: { syncedAt: number | null } | null;
}

export type Download =
  | { phase: 'fetching' | 'storing' }
  /** The site can already be used in this phase. */
  | { phase: 'thumbnails'; done: number; total: number };

/** What an operation or conflict is about, as its user knows it. */
export interface Subject {
  siteName: string;
  /** A row, bay or location code. */
  code?: string;
  priority?: Priority;
  componentType?: ComponentType;
}

export interface Retry {
  attempts: number;
  /** Null once the attempts are used up. */
  nextAt: number | null;
  problem: Problem;
}

export interface QueueItem {
  operation: Operation;
  siteId: string;
  savedAt: number;
  subject: Subject;
  /** `failed` is out of attempts, `rejected` was refused, and `held` waits behind a rejected one. */
  state: 'pending' | 'sending' | 'retrying' | 'failed' | 'rejected' | 'held';
  attempts: number;
  nextAt: number | null;
  problem: Problem | null;
}

export interface ConflictItem {
  conflict: Conflict;
  subject: Subject;
}

/** A photo whose files are on the device, before or after its record is saved. */
export type LocalPhoto = Pick<Photo, 'id' | 'siteId' | 'kind' | 'width' | 'height' | 'takenAt'>;

/** An unsaved form. Its photos' files are kept for as long as it lists them. */
export interface Draft<Values = unknown> {
  values: Values;
  photos: LocalPhoto[];
}

export interface SyncStatus {
  hasNetwork: boolean;
  /** False from a request without an answer until the next answer. */
  isReachable: boolean;
  isRunning: boolean;
  /** When the server last listed the sites. Each copy has its own `syncedAt`. */
  lastSyncAt: number | null;
  /** Set while the last sync stands failed. */
  retry: Retry | null;
}

export interface EngineState {
  phase: 'starting' | 'signedOut' | 'signedIn' | 'unreadable';
  /** Why storage is unreadable, or why the user was signed out. */
  problem: Problem | null;
  account: Account | null;
  preferences: Preferences;
  /** Null until the server has listed them once. */
  sites: SiteEntry[] | null;
  /** The sites in memory: confirmed records with unsent work over them. */
  siteData: Record<string, SiteData>;
  downloads: Record<string, Download>;
  /** What the server does not have yet, oldest first. */
  queue: QueueItem[];
  /** How many items the running sync has sent so far. */
  sentCount: number;
  conflicts: ConflictItem[];
  drafts: Record<string, Draft>;
  sync: SyncStatus;
}

export type Publish = (patch: Partial<EngineState>) => void;
