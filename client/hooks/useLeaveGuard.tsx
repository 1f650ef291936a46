import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';

import { useI18n } from './useI18n';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  question: ReactElement | null;
  /** Call this before navigating away from a form that was just saved. */
  allowLeaving(): void;
}

/** Asks before any kind of Back throws typed text away. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const { t } = useI18n();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    question: heldAction && (
      <ConfirmDialog
        destructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(heldAction)}
        onClose={() => setHeldAction(null)}
      />
    ),
    allowLeaving() {
      isAllowed.current = true;
    },
  };
}
