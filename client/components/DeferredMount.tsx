import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children in an interruptible render after the screen's first paint. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
