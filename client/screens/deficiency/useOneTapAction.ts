import { useEffect, useState } from 'react';

import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import type { Command } from '@/store/command';

const REST_MS = 700;

interface OneTapAction {
  act: (command: Command, confirmation: string, onDone?: () => void) => void;
  isResting: boolean;
}

/** A Save is quicker than a double tap, so buttons that stay in place rest for a moment after it. */
export function useOneTapAction(): OneTapAction {
  const { run, busy, error } = useAction();
  const [isResting, setResting] = useState(false);

  useEffect(() => {
    if (error) toast.error(error);
  }, [error]);

  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  return {
    act: (command, confirmation, onDone) => {
      setResting(true);
      void run(command, () => {
        toast.success(confirmation);
        onDone?.();
      });
    },
    isResting: busy || isResting,
  };
}
