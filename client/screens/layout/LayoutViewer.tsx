import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { BayPicker } from '@/screens/bay/BayPicker';
import { PriorityComponentChips } from '@/screens/list/PriorityComponentChips';
import { selectKindFilter } from '@/store/filters';
import { useAppSelector } from '@/store/hooks';
import type { RootNavigation } from '@/types/routes';
import { bayIdOf } from '@shared/rules/ids';
import type { SiteData } from '@shared/rules/siteData';

import { Legend } from './Legend';
import { Plan } from './Plan';
import { planRows } from './planRows';
import { Toolbar } from './Toolbar';

interface Props {
  data: SiteData;
  /** Left out for those who may not edit. */
  onEdit?: () => void;
}

export function LayoutViewer({ data, onEdit }: Props): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const isPhone = useBreakpoint() === 'phone';
  const siteId = data.site.id;
  const [isPicking, setPicking] = useState(false);
  // The list's filter applies only while its chips are in sight, so no red bay is hidden unawares.
  const [showsFilter, setShowsFilter] = useState(false);
  const kinds = useAppSelector((state) => selectKindFilter(state, siteId));
  const isFiltered = showsFilter && kinds.priorities.length + kinds.components.length > 0;
  const filter = isFiltered ? kinds : undefined;
  const rows = useMemo(() => planRows(data, filter), [data, filter]);

  const openBay = (bayId: string): void => {
    setPicking(false);
    navigation.navigate('Bay', { siteId, bayId });
  };
  const edit = onEdit && { icon: 'edit-2' as const, label: t('layout.edit'), onPress: onEdit };

  return (
    <>
      <Toolbar
        end={
          edit &&
          (isPhone ? (
            <IconButton variant="tinted" {...edit} />
          ) : (
            <Button compact variant="secondary" {...edit} />
          ))
        }
        below={showsFilter && <PriorityComponentChips siteId={siteId} />}
      >
        <Button compact icon="search" label={t('bay.jump')} onPress={() => setPicking(true)} />
        <Chip
          icon="filter"
          label={t('layout.filter')}
          selected={showsFilter}
          onPress={() => setShowsFilter(!showsFilter)}
        />
      </Toolbar>
      <Plan
        site={data.site}
        rows={rows}
        frame="racks"
        onTap={(address) => address && openBay(bayIdOf(address.row.id, address.bay))}
      />
      <Legend rows={rows} isFiltered={isFiltered} />
      {isPicking && (
        <BayPicker
          siteId={siteId}
          title={t('bay.jump')}
          onPick={openBay}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
