import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Page } from '@/components/Page';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startApp } from '@/store/session';

export function UnreadableScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const problem = useAppSelector(({ engine }) => engine.problem);
  const reason = problem ? describeProblem(t, problem) : '';
  return (
    <Page>
      <ErrorState
        title={t('signIn.unreadableTitle')}
        message={t('signIn.unreadableMessage', { reason })}
        onRetry={() => dispatch(startApp())}
      />
    </Page>
  );
}
