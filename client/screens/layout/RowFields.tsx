import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

import { NUMBER_RULES, type RowFormState } from './useRowForm';

interface Props {
  form: RowFormState;
  isNew: boolean;
}

export function RowFields({ form, isNew }: Props): ReactElement {
  const { t } = useI18n();
  const { values, field, choose } = form;
  const number = (name: keyof typeof NUMBER_RULES, hint?: string): ReactElement => (
    <TextField
      selectTextOnFocus
      label={t(`layout.field.${name}`)}
      unit={NUMBER_RULES[name].unit}
      inputMode={NUMBER_RULES[name].whole ? 'numeric' : 'decimal'}
      hint={hint}
      style={styles.field}
      {...field(name)}
    />
  );

  return (
    <View style={styles.fields}>
      <View style={styles.line}>
        <TextField
          selectTextOnFocus
          label={t(isNew ? 'layout.field.firstCode' : 'layout.field.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.field}
          {...field('code')}
        />
        {isNew && number('rowCount')}
      </View>
      <View style={styles.line}>
        {number('bayCount')}
        {number('levelCount')}
        {number('positionCount')}
      </View>
      {!isNew && (
        <Text variant="detail" color="textSecondary">
          {t('layout.form.levelsHint')}
        </Text>
      )}
      <View style={styles.line}>
        {number('ratedCapacityKg', t(isNew ? 'layout.form.ratingHint' : 'layout.form.rerateHint'))}
      </View>

      <Text role="heading" variant="cardTitle">
        {t('layout.form.placement')}
      </Text>
      {values.rowCount > 1 && (
        <Segmented
          label={t('layout.form.arrangement')}
          options={[
            { value: 'pairs', label: t('layout.form.pairs') },
            { value: 'single', label: t('layout.form.single') },
          ]}
          value={values.backToBack ? 'pairs' : 'single'}
          onChange={(value) => choose({ backToBack: value === 'pairs' })}
        />
      )}
      <View style={styles.line}>
        {values.rowCount > 1 && number('aisleM')}
        {number('bayWidthM')}
        {number('depthM')}
      </View>
      <Segmented<0 | 90>
        label={t('layout.form.direction')}
        options={[
          { value: 0, label: t('layout.form.across') },
          { value: 90, label: t('layout.form.down') },
        ]}
        value={values.rotationDeg}
        onChange={(rotationDeg) => choose({ rotationDeg })}
      />
      <View style={styles.line}>
        {number('x')}
        {number('y')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: Spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  field: { flexGrow: 1, flexBasis: 138 },
});
