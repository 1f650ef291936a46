import { useState, type ReactElement } from 'react';

import { BandButton } from '@/components/BandButton';
import { EmptyState } from '@/components/EmptyState';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { useBay } from '@/store/bays';
import type { RootScreenProps } from '@/types/routes';

import { BayDetail } from './BayDetail';
import { BayPicker } from './BayPicker';
import type { RackPart } from './elevationGeometry';

export function BayScreen({ navigation, route: { params } }: RootScreenProps<'Bay'>): ReactElement {
  const { t } = useI18n();
  // Returning from a form replaces `params` with an equal object, so callbacks use its fields.
  const { siteId, bayId, inspectionId } = params;
  const view = useBay(siteId, bayId);
  const [isPicking, setPicking] = useState(false);
  const jump = { label: t('bay.jump'), icon: 'search', onPress: () => setPicking(true) } as const;

  // The same screen moves along, so Back leaves at once however far the walk went.
  const walkTo = (nextBayId: string): void => {
    setPicking(false);
    navigation.setParams({ bayId: nextBayId });
  };
  const record = (part?: RackPart): void =>
    navigation.navigate('RecordDeficiency', {
      siteId,
      bayId,
      ...(inspectionId && { inspectionId }),
      ...part,
    });

  return (
    <SiteScreen
      title={view ? t('bay.title', { code: view.code }) : t('bay.missing.title')}
      actions={view && <BandButton {...jump} />}
    >
      {view ? (
        <BayDetail view={view} inspectionId={inspectionId} onWalk={walkTo} onRecord={record} />
      ) : (
        <EmptyState
          icon="map-pin"
          title={t('bay.missing.heading')}
          message={t('bay.missing.message')}
          action={jump}
        />
      )}
      {isPicking && (
        <BayPicker
          siteId={siteId}
          title={t('bay.jump')}
          onPick={walkTo}
          onClose={() => setPicking(false)}
        />
      )}
    </SiteScreen>
  );
}
