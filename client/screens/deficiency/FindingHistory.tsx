import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Radius, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import { bayIndexOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';
import { rowOf, type Finding } from '@shared/rules/siteData';

import { historyText } from './historyText';

const PAGE_SIZE = 20;

export function FindingHistory({ finding }: { finding: Finding }): ReactElement {
  const { t } = useI18n();
  const rows = useAppSelector((state) => selectSiteData(state, finding.siteId)?.rows);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const latestFirst = finding.history.slice(-shownCount).reverse();
  const codeOfBay = (bayId: string): string =>
    bayCode((rows && rowOf({ rows }, bayId)?.code) ?? '', bayIndexOf(bayId));

  return (
    <Card title={t('history.title')}>
      <View role="list" aria-label={t('history.title')}>
        {latestFirst.map((entry) => (
          <Step
            key={entry.id}
            lines={historyText(t, entry, codeOfBay)}
            name={entry.userName}
            at={entry.updatedAt}
          />
        ))}
        <Step
          isOrigin
          lines={[t('history.recorded')]}
          name={finding.createdByName}
          at={finding.createdAt}
        />
      </View>
      {finding.history.length > shownCount && (
        <Button
          compact
          variant="ghost"
          label={t('history.more')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

interface StepProps {
  lines: string[];
  name: string;
  at: string;
  isOrigin?: boolean;
}

function Step({ lines, name, at, isOrigin }: StepProps): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        {!isOrigin && <View style={[styles.line, { backgroundColor: colors.hairline }]} />}
      </View>
      <View style={[styles.words, !isOrigin && styles.spaced]}>
        {lines.map((line, index) => (
          <Text key={line} variant={index === 0 ? 'cardTitle' : 'body'}>
            {line}
          </Text>
        ))}
        <Text variant="detail" color="textSecondary">
          {`${name} · ${format.dateTime(at)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: Spacing.md },
  rail: { alignItems: 'center', gap: Spacing.xs, paddingTop: Spacing.xs },
  dot: { width: Spacing.sm, height: Spacing.sm, borderRadius: Radius.pill },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: Spacing.md },
});
