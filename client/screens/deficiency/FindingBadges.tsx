import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { PriorityBadge } from '@/components/PriorityBadge';
import { StatusBadge } from '@/components/StatusBadge';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { selectMediumDueDays } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import { effectivePriority, isOverdue } from '@shared/rules/lifecycle';
import type { Deficiency } from '@shared/schema/deficiency';

interface Props {
  finding: Deficiency;
  now: number;
}

export function FindingBadges({ finding, now }: Props): ReactElement {
  const { t } = useI18n();
  const dueDays = useAppSelector((state) => selectMediumDueDays(state, finding.siteId));
  // `now` can be a minute old, and a High is due from the moment that it is saved.
  const moment = Math.max(now, Date.parse(finding.updatedAt));
  return (
    <View style={styles.badges}>
      <PriorityBadge priority={effectivePriority(finding)} />
      <StatusBadge status={finding.status} />
      {finding.needsReview && <Badge tone="high" icon="flag" label={t('deficiency.needsReview')} />}
      {isOverdue(finding, dueDays, moment) && (
        <Badge tone="high" icon="clock" label={t('deficiency.overdue')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
