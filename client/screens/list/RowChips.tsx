import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useI18n } from '@/hooks/useI18n';
import { searchBays } from '@shared/rules/baySearch';
import { rowKeyOf } from '@shared/rules/ids';
import { standingRows } from '@shared/rules/layout';

import { ChipGroup } from './ChipGroup';
import { FacetChip } from './FacetChips';
import type { Listing } from './useListing';

const PAGE_SIZE = 40;

/** A chip for each row. A large site gets a search, and its rows a page at a time. */
export function RowChips({ listing }: { listing: Listing }): ReactElement {
  const { siteId, data, view, counts } = listing;
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);

  const all = standingRows(data.rows);
  const found = searchBays(all, typed).rows;
  const page = found.slice(0, limit);
  const chosenElsewhere = view.rows
    .flatMap((key) => data.rows.get(key) ?? [])
    .filter((row) => !page.includes(row));

  return (
    <>
      {all.length > PAGE_SIZE && (
        <SearchField label={t('list.rows.search')} value={typed} onChangeText={setTyped} />
      )}
      <ChipGroup wraps facet="rows">
        {[...chosenElsewhere, ...page].map(({ id, code }) => (
          <FacetChip
            key={id}
            siteId={siteId}
            facet="rows"
            value={rowKeyOf(id)}
            label={t('bay.row', { code })}
            count={counts.rows.get(rowKeyOf(id)) ?? 0}
          />
        ))}
      </ChipGroup>
      {found.length === 0 && <Text color="textSecondary">{t('list.rows.none')}</Text>}
      {found.length > limit && (
        <Button
          compact
          variant="ghost"
          icon="chevron-down"
          label={t('list.rows.more', { left: found.length - limit })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
