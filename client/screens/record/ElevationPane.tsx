import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { BayElevation } from '@/screens/bay/BayElevation';

import { useOpenForm } from './FormContext';

export function ElevationPane(): ReactElement {
  const { t } = useI18n();
  const { row, bayId, entries, edit } = useOpenForm();
  const { componentType, componentPosition } = entries;
  // The drawing has hundreds of shapes, and must not render again on every keystroke.
  const elevation = useMemo(
    () => (
      <BayElevation
        siteId={row.siteId}
        bayId={bayId}
        selected={componentType ? { componentType, componentPosition } : undefined}
        onPressPart={edit}
      />
    ),
    [row.siteId, bayId, componentType, componentPosition, edit],
  );

  return (
    <ScrollView contentContainerStyle={styles.pane}>
      <Card title={t('record.tapPart')}>{elevation}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pane: { padding: Spacing.lg } });
