import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { selectStandingRows } from '@/store/bays';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import { searchBays, type BayAddress } from '@shared/rules/baySearch';
import { rowSafety } from '@shared/rules/blocking';
import { bayIdOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';
import { contentOf } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { countTo } from './elevationGeometry';
import { TileGrid, type Tile } from './TileGrid';

/** More rows than this are offered in ranges first. */
const MOST_TILES = 42;
const RANGE_LENGTH = 20;

interface Props {
  siteId: string;
  title: string;
  onPick: (bayId: string) => void;
  onClose: () => void;
}

export function BayPicker({ siteId, title, onPick, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const data = useAppSelector((state) => selectSiteData(state, siteId));
  const allRows = useAppSelector((state) => selectStandingRows(state, siteId));
  const [typed, setTyped] = useState('');
  /** Each tap narrows the rows on offer: to a range, then to one row. The latest is first. */
  const [steps, setSteps] = useState<RackRow[][]>([]);

  const matches = searchBays(allRows, typed);
  const rows = steps[0] ?? matches.rows;
  const typedBays = steps.length > 0 ? [] : matches.bays;
  const onlyRow = rows.length === 1 && typedBays.length === 0 ? rows[0] : undefined;

  const pick = ({ row, bay }: BayAddress): void => onPick(bayIdOf(row.id, bay));
  const bayTile = ({ row, bay }: BayAddress): Tile => ({
    label: onlyRow ? String(bay) : bayCode(row.code, bay),
    name: t('bay.title', { code: bayCode(row.code, bay) }),
    priority: data && rowSafety(contentOf(data, row.id).findings).worst.get(bay),
    onPress: () => pick({ row, bay }),
  });
  const rangeTile = (range: RackRow[]): Tile => {
    const [first = '', ...others] = range.map(({ code }) => code);
    const last = others.pop();
    return {
      label: last ? `${first} – ${last}` : first,
      name: last ? t('bay.picker.range', { first, last }) : t('bay.row', { code: first }),
      onPress: () => setSteps([range, ...steps]),
    };
  };
  const handleType = (text: string): void => {
    setTyped(text);
    setSteps([]);
  };

  const actions = (
    <>
      {steps.length > 0 && (
        <Button
          variant="ghost"
          icon="arrow-left"
          label={t('bay.picker.otherRows')}
          onPress={() => setSteps(steps.slice(1))}
        />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Dialog title={title} icon="map-pin" onClose={onClose} actions={actions}>
      {allRows[0] ? (
        <View style={styles.choices}>
          <SearchField
            label={t('bay.picker.code', { example: bayCode(allRows[0].code, 1) })}
            value={typed}
            enterKeyHint="go"
            onChangeText={handleType}
            onSubmitEditing={() => matches.certain && pick(matches.certain)}
          />
          <TileGrid title={t('bay.picker.matches')} tiles={typedBays.map(bayTile)} />
          {onlyRow ? (
            <TileGrid
              title={t('bay.picker.baysOf', { code: onlyRow.code })}
              tiles={countTo(onlyRow.bayCount).map((bay) => bayTile({ row: onlyRow, bay }))}
            />
          ) : (
            <TileGrid title={t('bay.picker.rows')} tiles={rangesOf(rows).map(rangeTile)} />
          )}
          {rows.length + typedBays.length === 0 && (
            <Notice kind="info" message={t('bay.picker.noMatch')} />
          )}
        </View>
      ) : (
        <Notice kind="info" message={t('bay.picker.noRows')} />
      )}
    </Dialog>
  );
}

function rangesOf(rows: RackRow[]): RackRow[][] {
  const length = rows.length > MOST_TILES ? RANGE_LENGTH : 1;
  return countTo(Math.ceil(rows.length / length)).map((range) =>
    rows.slice((range - 1) * length, range * length),
  );
}

const styles = StyleSheet.create({
  // Keeps the field from jumping about as the matches change.
  choices: { minHeight: 300, gap: Spacing.md },
});
