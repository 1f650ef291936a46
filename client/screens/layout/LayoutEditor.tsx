import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { standingRows } from '@shared/rules/layout';
import { overlappedRow } from '@shared/rules/rowBlock';
import type { SiteData } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { Plan } from './Plan';
import { planRows } from './planRows';
import { RowActions } from './RowActions';
import { RowForm } from './RowForm';
import { Toolbar } from './Toolbar';
import { useRowMoves } from './useRowMoves';

interface Props {
  data: SiteData;
  onClose: () => void;
}

export function LayoutEditor({ data, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const rows = standingRows(data.rows);
  const coloured = useMemo(() => planRows(data, undefined), [data]);
  const [selectedId, setSelectedId] = useState<string>();
  const [form, setForm] = useState<{ row?: RackRow }>();
  const selected = rows.find(({ id }) => id === selectedId);
  const moves = useRowMoves(selected);

  const select = (id: string | undefined): void => {
    if (id !== selectedId) moves.forget();
    setSelectedId(id);
  };
  const openForm = (row?: RackRow): void => {
    moves.forget();
    setForm({ row });
  };
  const overlapped =
    selected &&
    overlappedRow(
      [selected],
      rows.filter((row) => row !== selected),
    );

  return (
    <>
      {form && <RowForm data={data} row={form.row} onClose={() => setForm(undefined)} />}
      <View style={form ? styles.waiting : styles.fill}>
        <Toolbar end={<Button compact icon="check" label={t('common.done')} onPress={onClose} />}>
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={t('layout.addRows')}
            onPress={() => openForm()}
          />
        </Toolbar>
        <View style={styles.fill}>
          <Plan
            site={data.site}
            rows={coloured}
            frame="site"
            selected={selected}
            onTap={(address) => select(address?.row.id)}
            onDrop={moves.drop}
          />
          <View style={styles.notices}>
            {moves.error && <Notice kind="error" message={moves.error} />}
            {overlapped && (
              <Notice kind="warning" message={t('layout.overlaps', { code: overlapped.code })} />
            )}
          </View>
        </View>
        <RowActions
          rows={rows}
          selected={selected}
          moves={moves}
          onSelect={select}
          onEdit={() => openForm(selected)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Still mounted, so that the plan keeps its zoom.
  waiting: { display: 'none' },
  // Over the plan, so that a message never shifts it under the finger.
  notices: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: Sizes.dialogWidth,
    gap: Spacing.xs,
    padding: Spacing.sm,
    pointerEvents: 'none',
  },
});
