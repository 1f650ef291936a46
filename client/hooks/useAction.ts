import { useCallback, useRef, useState } from 'react';

import { describeProblem } from '@/i18n/describeProblem';
import { problemOf, type Command } from '@/store/command';
import { useAppDispatch } from '@/store/hooks';
import type { Problem } from '@/types/engine';

import { useI18n } from './useI18n';

export interface Action {
  /** Never rejects, and does nothing while an earlier run is under way. True means success. */
  run<Result>(command: Command<Result>, onDone?: (result: Result) => void): Promise<boolean>;
  busy: boolean;
  problem: Problem | null;
  /** The problem in the user's language. */
  error: string | null;
  clearError(): void;
}

export function useAction(): Action {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  // The second tap of a double tap can come before `busy` is rendered.
  const isRunning = useRef(false);

  const run = useCallback<Action['run']>(
    async (command, onDone) => {
      if (isRunning.current) return false;
      isRunning.current = true;
      setBusy(true);
      setProblem(null);
      let result;
      try {
        result = await dispatch(command);
      } catch (error) {
        setProblem(problemOf(error));
        return false;
      } finally {
        isRunning.current = false;
        setBusy(false);
      }
      onDone?.(result);
      return true;
    },
    [dispatch],
  );
  const clearError = useCallback(() => setProblem(null), []);

  return { run, busy, problem, error: problem && describeProblem(t, problem), clearError };
}
