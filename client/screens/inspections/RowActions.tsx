import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { haptics } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { checkBays, uncheckBays } from '@/store/inspections';
import { passableBays } from '@shared/rules/assessment';
import { bayIdOf } from '@shared/rules/ids';
import { uncheckedBays } from '@shared/rules/inspections';
import type { SiteData } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

interface Props {
  data: SiteData;
  inspectionId: string;
  row: RackRow;
  /** The bays that the last sweep of this row marked OK, which Undo clears. */
  swept?: string[];
  onSwept: (bayIds?: string[]) => void;
  /** Left out when no other row has bays to check. */
  onNextRow?: () => void;
}

export function RowActions({
  data,
  inspectionId,
  row,
  swept,
  onSwept,
  onNextRow,
}: Props): ReactElement {
  const { t } = useI18n();
  const isPhone = useBreakpoint() === 'phone';
  const { run, error } = useAction();

  const inspection = { siteId: data.site.id, inspectionId };
  const passable = passableBays(data, inspectionId, row);
  const heldBack = uncheckedBays(data, inspectionId, row).length - passable.length;

  const handleSweep = (): void => {
    const bayIds = passable.map((bay) => bayIdOf(row.id, bay));
    void run(checkBays(inspection, bayIds, 'ok'), () => {
      haptics.success();
      onSwept(bayIds);
    });
  };
  const handleUndo = (bayIds: string[]): void =>
    void run(uncheckBays(inspection, bayIds), () => onSwept());

  const next =
    onNextRow &&
    ({ icon: 'arrow-right', label: t('inspections.nextRow'), onPress: onNextRow } as const);
  const leftOut = heldBack > 0 ? ` ${t('inspections.heldBack', { count: heldBack })}` : '';
  return (
    <>
      {!!error && <Notice kind="error" message={error} />}
      {swept && (
        <Notice
          kind={heldBack > 0 ? 'warning' : 'success'}
          message={t('inspections.swept', { count: swept.length, code: row.code }) + leftOut}
          action={{ label: t('common.undo'), onPress: () => handleUndo(swept) }}
          style={styles.notice}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant={passable.length > 0 ? 'primary' : 'secondary'}
          icon="check-square"
          label={t('inspections.restOk')}
          disabled={passable.length === 0}
          onPress={handleSweep}
          style={styles.sweep}
        />
        {next &&
          (isPhone ? (
            <IconButton large variant="tinted" {...next} />
          ) : (
            <Button variant="outline" {...next} />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: Spacing.xs, paddingRight: Spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  sweep: { flex: 1 },
});
