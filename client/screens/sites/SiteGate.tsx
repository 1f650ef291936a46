import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { SiteContext } from '@/context/SiteContext';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { SiteScreen } from '@/navigation/SiteScreen';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import type { ProblemCode } from '@/types/engine';
import type { RootNavigation } from '@/types/routes';

import { DownloadProgress } from './DownloadProgress';
import { LowStorageDialog } from './LowStorageDialog';
import { useSiteOpening, type Opening } from './useSiteOpening';

const NO_SUCH_SITE: ProblemCode[] = ['site_forbidden', 'not_found', 'invalid_request'];

interface Props {
  siteId: string;
  children: ReactNode;
}

/** Shows its children only while the site's records are in the store. */
export function SiteGate({ siteId, children }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { t } = useI18n();
  const { opening, insist } = useSiteOpening(siteId);
  const isLoaded = useAppSelector((state) => selectSiteData(state, siteId) !== undefined);
  const name = useAppSelector(
    ({ engine }) => engine.sites?.find(({ card }) => card.id === siteId)?.card.name,
  );
  const handleLeave = (): void => navigation.popTo('Sites');

  return (
    <SiteContext value={siteId}>
      {isLoaded ? (
        children
      ) : (
        <SiteScreen title={name ?? t('navigation.screen.Site')} onBack={handleLeave}>
          <Obstacle siteId={siteId} opening={opening} onInsist={insist} onLeave={handleLeave} />
        </SiteScreen>
      )}
    </SiteContext>
  );
}

interface ObstacleProps {
  siteId: string;
  opening: Opening;
  onInsist: () => void;
  onLeave: () => void;
}

function Obstacle({ siteId, opening, onInsist, onLeave }: ObstacleProps): ReactElement {
  const { t } = useI18n();
  const download = useAppSelector(({ engine }) => engine.downloads[siteId]);

  if (download) {
    return (
      <EmptyState icon="download-cloud" title={t('sites.preparing')}>
        <DownloadProgress download={download} />
      </EmptyState>
    );
  }
  if (opening === 'underWay') return <LoadingState />;
  if (opening === 'lowStorage') return <LowStorageDialog onConfirm={onInsist} onClose={onLeave} />;
  if (opening === 'finished' || NO_SUCH_SITE.includes(opening.code)) {
    return (
      <EmptyState
        icon="slash"
        tone="neutral"
        title={t('sites.goneTitle')}
        message={t('sites.goneMessage')}
        action={{ label: t('sites.allSites'), onPress: onLeave }}
      />
    );
  }
  if (opening.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="medium"
        title={t('sites.unavailableTitle')}
        message={t('sites.unavailableMessage')}
        action={{ label: t('sites.allSites'), onPress: onLeave }}
      />
    );
  }
  return (
    <ErrorState
      title={t('sites.openFailed')}
      message={describeProblem(t, opening)}
      onRetry={onInsist}
    />
  );
}
