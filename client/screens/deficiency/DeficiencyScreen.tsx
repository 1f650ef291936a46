import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import type { RootScreenProps } from '@/types/routes';

import { FindingDetail } from './FindingDetail';

export function DeficiencyScreen({ route }: RootScreenProps<'Deficiency'>): ReactElement {
  const { t } = useI18n();
  return (
    <SiteScreen title={t('deficiency.title')}>
      <FindingDetail {...route.params} />
    </SiteScreen>
  );
}
