import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BandButton } from '@/components/BandButton';
import { useSiteId } from '@/context/SiteContext';
import { useI18n } from '@/hooks/useI18n';
import { BayPicker } from '@/screens/bay/BayPicker';
import type { RootNavigation } from '@/types/routes';

/** For the band of a screen that has no bay at hand: it asks for one, then opens the form. */
export function RecordButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const siteId = useSiteId();
  const { t } = useI18n();
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (bayId: string): void => {
    setIsPicking(false);
    navigation.navigate('RecordDeficiency', { siteId, bayId });
  };

  return (
    <>
      <BandButton icon="plus" label={t('list.record')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <BayPicker
          siteId={siteId}
          title={t('list.whichBay')}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
