import type { ReactElement } from 'react';

import { TwoPane } from '@/components/TwoPane';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import type { RootScreenProps } from '@/types/routes';

import { ElevationPane } from './ElevationPane';
import { FindingDetail } from './FindingDetail';
import { useFinding } from './useFinding';

export function DeficiencyScreen({
  route: { params },
  navigation,
}: RootScreenProps<'Deficiency'>): ReactElement {
  const { t } = useI18n();
  const { siteId } = params;
  const finding = useFinding(params)?.finding;
  const elevation = finding && (
    <ElevationPane
      title={t('deficiency.whereInBay')}
      siteId={siteId}
      bayId={finding.bayId}
      componentType={finding.componentType}
      componentPosition={finding.componentPosition}
      onPressPart={(part) =>
        navigation.navigate('RecordDeficiency', { siteId, bayId: finding.bayId, ...part })
      }
    />
  );

  return (
    <SiteScreen title={t('navigation.screen.Deficiency')}>
      <TwoPane
        main="right"
        leftShare={0.38}
        left={elevation}
        right={<FindingDetail {...params} />}
      />
    </SiteScreen>
  );
}
