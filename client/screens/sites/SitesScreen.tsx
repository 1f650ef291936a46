import { useEffect, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { OfflineBanner } from '@/navigation/OfflineBanner';
import { SyncButton } from '@/navigation/SyncButton';
import { UpdateNotice } from '@/screens/browser/UpdateNotice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCan, selectUser } from '@/store/selectors';
import { preloadLastOpenedSite, selectSitesWorstFirst } from '@/store/sites';
import { refreshNow } from '@/store/syncCenter';
import type { RootScreenProps } from '@/types/routes';

import { SiteGrid } from './SiteGrid';

export function SitesScreen({ navigation }: RootScreenProps<'Sites'>): ReactElement {
  const { t } = useI18n();
  const user = useAppSelector(selectUser);
  const canManageUsers = useAppSelector((state) => selectCan(state, 'manageUsers'));
  const canCreate = useAppSelector((state) => selectCan(state, 'editLayout'));
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(preloadLastOpenedSite()), [dispatch]);

  const actions = (
    <>
      {canManageUsers && (
        <IconButton
          variant="band"
          icon="users"
          label={t('navigation.screen.Users')}
          onPress={() => navigation.navigate('Users')}
        />
      )}
      <IconButton
        variant="band"
        icon="settings"
        label={t('navigation.screen.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <SyncButton />
    </>
  );

  return (
    <Screen
      title={t('navigation.screen.Sites')}
      subtitle={user?.name}
      actions={actions}
      banner={<OfflineBanner />}
    >
      <Sites onNewSite={canCreate ? () => navigation.navigate('SiteForm') : undefined} />
    </Screen>
  );
}

function Sites({ onNewSite }: { onNewSite?: () => void }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const sites = useAppSelector(selectSitesWorstFirst);
  const hasNetwork = useAppSelector(({ engine }) => engine.sync.hasNetwork);
  const problem = useAppSelector(({ engine: { sync } }) =>
    sync.isRunning ? undefined : sync.retry?.problem,
  );
  const handleRefresh = (): void => void dispatch(refreshNow());

  if (!sites) {
    if (hasNetwork && !problem) return <LoadingState />;
    const message = problem ? describeProblem(t, problem) : t('failures.offline');
    return <ErrorState title={t('sites.listFailed')} message={message} onRetry={handleRefresh} />;
  }
  if (sites.length > 0) return <SiteGrid sites={sites} onNewSite={onNewSite} />;
  return (
    <EmptyState
      icon="home"
      title={t('sites.emptyTitle')}
      message={t(onNewSite ? 'sites.emptyAdmin' : 'sites.emptyOthers')}
      action={
        onNewSite
          ? { label: t('sites.newSite'), icon: 'plus', onPress: onNewSite }
          : { label: t('signIn.checkAgain'), icon: 'refresh-cw', onPress: handleRefresh }
      }
    >
      <UpdateNotice />
    </EmptyState>
  );
}
