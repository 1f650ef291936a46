import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useSiteId } from '@/context/SiteContext';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { useAppSelector } from '@/store/hooks';
import { selectCan, selectSiteData } from '@/store/selectors';
import { standingRows } from '@shared/rules/layout';
import type { SiteData } from '@shared/rules/siteData';

import { LayoutEditor } from './LayoutEditor';
import { LayoutViewer } from './LayoutViewer';
import { RowForm } from './RowForm';

export function LayoutScreen(): ReactElement {
  const { t } = useI18n();
  const siteId = useSiteId();
  const data = useAppSelector((state) => selectSiteData(state, siteId));
  return (
    <SiteScreen title={t('navigation.screen.Layout')}>{data && <Layout data={data} />}</SiteScreen>
  );
}

function Layout({ data }: { data: SiteData }): ReactElement {
  const { t } = useI18n();
  const canEdit = useAppSelector((state) => selectCan(state, 'editLayout'));
  const [mode, setMode] = useState<'viewing' | 'editing' | 'firstRows'>('viewing');
  const handleClose = (): void => setMode('viewing');

  if (canEdit && mode === 'firstRows') return <RowForm data={data} onClose={handleClose} />;
  if (canEdit && mode === 'editing') return <LayoutEditor data={data} onClose={handleClose} />;
  if (standingRows(data.rows).length > 0) {
    return <LayoutViewer data={data} onEdit={canEdit ? () => setMode('editing') : undefined} />;
  }
  return (
    <EmptyState
      icon="grid"
      title={t('layout.empty.title')}
      message={t(canEdit ? 'layout.empty.admin' : 'layout.empty.others')}
      action={
        canEdit
          ? { label: t('layout.addRows'), icon: 'plus', onPress: () => setMode('firstRows') }
          : undefined
      }
    />
  );
}
