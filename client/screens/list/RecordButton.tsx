import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useSiteId } from '@/context/SiteContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { BayPicker } from '@/screens/bay/BayPicker';
import type { RootNavigation } from '@/types/routes';

/** For the band of a screen that has no bay at hand: it asks for one, then opens the form. */
export function RecordButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const siteId = useSiteId();
  const { t } = useI18n();
  const [isPicking, setIsPicking] = useState(false);
  const isPhone = useBreakpoint() === 'phone';
  const opener = {
    variant: 'band',
    icon: 'plus',
    label: t('list.record'),
    onPress: () => setIsPicking(true),
  } as const;

  const handlePick = (bayId: string): void => {
    setIsPicking(false);
    navigation.navigate('RecordDeficiency', { siteId, bayId });
  };

  return (
    <>
      {isPhone ? <IconButton {...opener} /> : <Button compact {...opener} />}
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
