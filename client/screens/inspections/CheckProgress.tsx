import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

interface Props {
  checked: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

export function CheckProgress({ checked, total, style }: Props): ReactElement {
  const { t } = useI18n();
  const label = t('inspections.progress', { checked, count: total });
  return (
    <View style={[styles.progress, style]}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <ProgressBar
        label={label}
        value={checked / total}
        tone={checked === total ? 'low' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: Spacing.xs } });
