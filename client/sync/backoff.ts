import type { Clock, Unsubscribe } from '@/types/adapters';
import type { Retry } from '@/types/engine';

import { problemOf } from './problem';

const FIRST_DELAYS_MS = [5_000, 30_000, 120_000];
const LATER_DELAY_MS = 600_000;
const MAX_ATTEMPTS = 10;

/** Counts the failed attempts at one job and runs the next when it is due. */
export class Backoff {
  retry: Retry | null = null;
  private cancelWait: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  /** Whether an attempt is due: neither waiting nor out of attempts. */
  get isDue(): boolean {
    return !this.cancelWait && this.retry?.nextAt !== null;
  }

  /** A failure counts only with a network, and only for an attempt that was due. */
  fail(error: unknown): void {
    const problem = problemOf(error);
    if (problem.code === 'offline') return;
    if (this.retry && !this.isDue) {
      this.retry = { ...this.retry, problem };
      return;
    }
    const attempts = (this.retry?.attempts ?? 0) + 1;
    this.retry = { attempts, nextAt: null, problem };
    if (attempts >= MAX_ATTEMPTS) return;
    const delayMs = FIRST_DELAYS_MS[attempts - 1] ?? LATER_DELAY_MS;
    this.retry.nextAt = this.clock.now() + delayMs;
    this.cancelWait = this.clock.after(delayMs, () => {
      this.cancelWait = null;
      this.onDue();
    });
  }

  reset(): void {
    this.cancelWait?.();
    this.cancelWait = null;
    this.retry = null;
  }
}
