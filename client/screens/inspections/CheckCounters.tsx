import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import type { BayCounts } from '@shared/rules/assessment';

import { CheckBadge } from './CheckBadge';

export function CheckCounters({ counts }: { counts: BayCounts }): ReactElement {
  return (
    <View style={styles.counters}>
      <CheckBadge state="ok" count={counts.ok} />
      <CheckBadge state="deficient" count={counts.deficient} />
      {counts.skipped > 0 && <CheckBadge state="skipped" count={counts.skipped} />}
      {counts.unchecked > 0 && <CheckBadge state="unchecked" count={counts.unchecked} />}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
