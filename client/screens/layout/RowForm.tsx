import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormScroll } from '@/components/FormScroll';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTheme } from '@/hooks/useTheme';
import { addRows, editRow } from '@/store/layout';
import type { SiteData } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { FitNotice } from './FitNotice';
import { Plan } from './Plan';
import { planRows } from './planRows';
import { RowFields } from './RowFields';
import { suggestedValues, valuesOfRow } from './rowValues';
import { useRowForm } from './useRowForm';

interface Props {
  data: SiteData;
  /** The row as it was when the form opened. Without one, the form adds rows. */
  row?: RackRow;
  onClose: () => void;
}

/** The form, beside a plan that shows what it would make. */
export function RowForm({ data, row, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isWide = useBreakpoint() === 'wide';
  const { site } = data;
  const backdrop = useMemo(
    () => planRows(data, undefined).filter((other) => other.row.id !== row?.id),
    [data, row],
  );
  const others = backdrop.map((other) => other.row);
  const form = useRowForm(() => (row ? valuesOfRow(row) : suggestedValues(data)), others);
  const { rows, values } = form;
  const { question } = useLeaveGuard(form.hasChanges);
  const { run, busy, error, clearError } = useAction();
  useEffect(clearError, [clearError, rows, site.widthM, site.depthM]);

  const count = rows.length;
  const bays = count * values.bayCount;
  const locations = bays * values.levelCount * values.positionCount;

  const handleSave = (): void => {
    if (!form.check()) return toast.error(t('layout.form.checkFields'));
    void run(row ? editRow(row, rows[0]!) : addRows(site.id, rows), () => {
      toast.success(row ? t('common.saved') : t('layout.form.added', { count }));
      onClose();
    });
  };

  const footer = (
    <>
      {error && <Notice kind="error" message={error} />}
      <FitNotice site={site} rows={rows} others={others} />
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={row ? t('common.save') : t('layout.form.add', { count })}
          busy={busy}
          onPress={handleSave}
          style={styles.fill}
        />
      </View>
    </>
  );

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={styles.fill}>
        <Plan site={site} rows={backdrop} proposed={rows} frame="site" />
      </View>
      <View style={[isWide ? styles.beside : styles.below, { borderColor: colors.hairline }]}>
        <FormScroll footer={footer}>
          <View>
            <Text role="heading" variant="section">
              {row ? t('bay.row', { code: row.code }) : t('layout.addRows')}
            </Text>
            {!row && (
              <Text variant="detail" color="textSecondary" aria-live="polite">
                {`${t('layout.bays', { count: bays })} · ${t('layout.locations', { count: locations })}`}
              </Text>
            )}
          </View>
          <RowFields form={form} isNew={!row} />
        </FormScroll>
      </View>
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  beside: { width: 500, borderLeftWidth: 1 },
  below: { flex: 2.8, borderTopWidth: 1 },
  buttons: { flexDirection: 'row', gap: Spacing.sm },
});
