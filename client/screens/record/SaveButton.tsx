import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useI18n } from '@/hooks/useI18n';

import { useCurrentForm } from './FormContext';

interface Props {
  onPress: () => void;
}

export function SaveButton({ onPress }: Props): ReactElement {
  const { t } = useI18n();
  const isSaving = useCurrentForm().phase === 'saving';
  return (
    <Button
      icon="check"
      label={t('common.save')}
      busy={isSaving}
      onPress={onPress}
      style={styles.save}
    />
  );
}

export function SaveAndAddButton({ onPress }: Props): ReactElement {
  const { t } = useI18n();
  const isSaving = useCurrentForm().phase === 'saving';
  return (
    <Button
      variant="secondary"
      label={t('record.saveAndAdd')}
      disabled={isSaving}
      onPress={onPress}
      style={styles.saveAndAdd}
    />
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 3 },
  saveAndAdd: { flexGrow: 1, flexShrink: 1 },
});
