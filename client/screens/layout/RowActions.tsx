import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PickerField } from '@/components/PickerField';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import type { RackRow } from '@shared/schema/layout';

import { DeleteRowDialog } from './DeleteRowDialog';
import type { RowMoves } from './useRowMoves';

interface Props {
  rows: RackRow[];
  selected: RackRow | undefined;
  moves: RowMoves;
  onSelect: (rowId: string) => void;
  onEdit: () => void;
}

/** The picker is the way to a row for a keyboard or a screen reader. */
export function RowActions({ rows, selected, moves, onSelect, onEdit }: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isPhone = useBreakpoint() === 'phone';
  const [doomed, setDoomed] = useState<RackRow>();
  const actions = [
    { icon: 'sliders', label: t('common.edit'), act: onEdit },
    { icon: 'rotate-cw', label: t('layout.rotate'), act: moves.rotate },
    { icon: 'corner-up-left', label: t('common.undo'), act: moves.undo },
    { icon: 'trash-2', label: t('common.delete'), act: () => setDoomed(selected) },
  ] as const;

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <View style={styles.line}>
        <PickerField
          label={t('layout.row')}
          options={rows.map(({ id, code }) => ({ value: id, label: code }))}
          value={selected?.id ?? null}
          onChange={onSelect}
          style={styles.picker}
        />
        {actions.map(({ act, ...look }) => {
          const button = { ...look, disabled: !selected || !act, onPress: () => act?.() };
          return isPhone ? (
            <IconButton key={look.icon} large variant="tinted" {...button} />
          ) : (
            <Button
              key={look.icon}
              variant={look.icon === 'trash-2' ? 'dangerSoft' : 'secondary'}
              {...button}
            />
          );
        })}
      </View>
      <Text variant="detail" color="textSecondary" aria-live="polite">
        {t(selected ? 'layout.dragHint' : 'layout.selectHint')}
      </Text>
      {doomed && <DeleteRowDialog row={doomed} onClose={() => setDoomed(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderTopWidth: 1,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: Spacing.xs },
  picker: { flex: 1, maxWidth: 240 },
});
