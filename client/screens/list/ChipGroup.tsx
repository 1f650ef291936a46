import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { Facet } from '@shared/rules/findingFilter';

interface Props {
  facet: Facet;
  wraps?: boolean;
  children: ReactNode;
}

export function ChipGroup({ facet, wraps, children }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View
      role="group"
      aria-label={t(`list.section.${facet}`)}
      style={[styles.group, wraps && styles.wrapped]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: Spacing.xs },
  wrapped: { flexWrap: 'wrap' },
});
