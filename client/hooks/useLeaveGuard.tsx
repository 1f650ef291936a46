import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardDialog } from '@/components/DiscardDialog';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  question: ReactElement | null;
  /** Call this before navigating away from a form that was just saved. */
  allowLeaving(): void;
}

/** Asks before any kind of Back throws typed text away. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    question: heldAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(heldAction)}
        onClose={() => setHeldAction(null)}
      />
    ),
    allowLeaving() {
      isAllowed.current = true;
    },
  };
}
