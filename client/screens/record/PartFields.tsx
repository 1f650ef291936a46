import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { PickerField } from '@/components/PickerField';
import { TextField } from '@/components/TextField';
import { Radius, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { selectRowContent } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import { bayIndexOf } from '@shared/rules/ids';
import { levelCountOf } from '@shared/rules/layout';
import { formatPosition, parsePosition, type ComponentPosition } from '@shared/rules/position';
import { POSITION_PARTS, positionFor, type PositionPart } from '@shared/rules/positionParts';
import { COMPONENT_TYPES, type ComponentType } from '@shared/schema/deficiency';
import { LIMITS } from '@shared/schema/limits';

import { useOpenForm } from './FormContext';

const CHOICES = { side: ['left', 'right'], face: ['front', 'rear'] } as const;

export function PartFields(): ReactElement {
  const { t } = useI18n();
  const { entries, errors, edit } = useOpenForm();
  const { componentType, componentPosition } = entries;
  const position = parsePosition(componentPosition);

  const handleComponent = (picked: ComponentType): void =>
    edit({ componentType: picked, componentPosition: positionFor(picked, componentPosition) });

  return (
    <View style={styles.fields}>
      <PickerField
        label={t('record.field.componentType')}
        options={COMPONENT_TYPES.map((value) => ({ value, label: t(`common.component.${value}`) }))}
        value={componentType}
        error={errors.componentType}
        onChange={handleComponent}
        style={styles.component}
      />
      {position &&
        componentType &&
        POSITION_PARTS[componentType].map((part) => (
          <PositionField key={part} part={part} position={position} />
        ))}
      {!position && (
        <TextField
          label={t('record.field.componentPosition')}
          value={componentPosition}
          maxLength={LIMITS.componentPosition.max}
          onChangeText={(typed) => edit({ componentPosition: typed })}
          style={styles.component}
        />
      )}
    </View>
  );
}

interface PositionFieldProps {
  part: PositionPart;
  position: ComponentPosition;
}

function PositionField({ part, position }: PositionFieldProps): ReactElement {
  const { t } = useI18n();
  const { row, bayId, edit } = useOpenForm();
  const bays = useAppSelector((state) => selectRowContent(state, row).bays);
  const label = t(`record.part.${part}`);
  const handleChange = (value?: string | number): void =>
    edit({ componentPosition: formatPosition({ ...position, [part]: value }) });

  if (part === 'level' || part === 'pallet') {
    const count =
      part === 'level' ? levelCountOf({ row, bays }, bayIndexOf(bayId)) : row.positionCount;
    const options = Array.from({ length: count + 1 }, (_, value) => ({
      value,
      label: value ? String(value) : '—',
    }));
    return (
      <PickerField
        label={label}
        options={options}
        value={position[part] ?? 0}
        onChange={handleChange}
        style={styles.number}
      />
    );
  }

  return (
    <Field label={label} style={styles.grow}>
      <View style={styles.pair}>
        {CHOICES[part].map((choice) => (
          <Chip
            large
            key={choice}
            label={t(`deficiency.position.${choice}`)}
            selected={position[part] === choice}
            onPress={() => handleChange(position[part] === choice ? undefined : choice)}
            style={[styles.grow, styles.choice]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  component: { flexGrow: 6, flexBasis: 190 },
  number: { flexGrow: 1, flexBasis: 104 },
  grow: { flexGrow: 1 },
  pair: { flexDirection: 'row', gap: Spacing.xs },
  choice: { paddingHorizontal: Spacing.sm, borderRadius: Radius.field },
});
