import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '@/components/Screen';
import { useSiteId } from '@/context/SiteContext';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';

import { OfflineBanner } from './OfflineBanner';
import { SyncButton } from './SyncButton';

/** The frame of every screen of a site: it always shows whether work is waiting to be sent. */
export function SiteScreen({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: Omit<ScreenProps, 'banner'>): ReactElement {
  const navigation = useNavigation();
  const siteId = useSiteId();
  const siteName = useAppSelector((state) => selectSiteData(state, siteId)?.site.name);
  // From a tab this leaves the site, where `goBack` would go to the tab before.
  const handleBack = onBack ?? (() => navigation.dispatch(StackActions.pop()));

  return (
    <Screen
      title={title}
      subtitle={subtitle ?? siteName}
      onBack={handleBack}
      actions={
        <>
          {actions}
          <SyncButton />
        </>
      }
      banner={<OfflineBanner />}
    >
      {children}
    </Screen>
  );
}
