import { useCallback } from 'react';

import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { refreshNow } from '@/store/syncCenter';

/** A sync that the user asked for, so a failure is reported. */
export function useRefresh(sync = refreshNow): { refreshing: boolean; onRefresh: () => void } {
  const { t } = useI18n();
  const { run, busy } = useAction();
  const onRefresh = useCallback(
    () => void run(sync(), (problem) => problem && toast.error(describeProblem(t, problem))),
    [run, sync, t],
  );
  return { refreshing: busy, onRefresh };
}
