import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { FindingRow } from '@/screens/deficiency/FindingRow';
import { partText } from '@/screens/deficiency/positionText';
import { RecheckButtons } from '@/screens/deficiency/RecheckButtons';
import type { BayView } from '@/store/bays';
import type { RootNavigation } from '@/types/routes';
import type { Finding } from '@shared/rules/siteData';

const PAGE_SIZE = 10;
/** As many as fit on screen. The rest of the page renders after the first paint. */
const FIRST_PAINT_COUNT = 3;

interface Props {
  view: BayView;
  inspectionId: string | undefined;
}

export function BayFindings({
  view: { row, unresolved, closed },
  inspectionId,
}: Props): ReactElement {
  const { t } = useI18n();
  const [showsClosed, setShowsClosed] = useState(false);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const renderedCount = useDeferredValue(limit, FIRST_PAINT_COUNT);
  const listed = showsClosed ? [...unresolved, ...closed] : unresolved;

  return (
    <Card title={t('bay.findings.title')}>
      {unresolved.length === 0 && <Text color="textSecondary">{t('bay.findings.none')}</Text>}
      {listed.slice(0, renderedCount).map((finding) => (
        <BayFinding
          key={finding.id}
          finding={finding}
          rowCode={row.code}
          inspectionId={inspectionId}
        />
      ))}
      {listed.length > limit && (
        <Button
          variant="secondary"
          label={t('bay.findings.showMore', { left: listed.length - limit })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      {closed.length > 0 && unresolved.length <= limit && (
        <Button
          compact
          variant="ghost"
          icon={showsClosed ? 'chevron-up' : 'chevron-down'}
          label={
            showsClosed
              ? t('bay.findings.hideClosed')
              : t('bay.findings.showClosed', { count: closed.length })
          }
          aria-expanded={showsClosed}
          onPress={() => {
            setShowsClosed(!showsClosed);
            setLimit(unresolved.length + PAGE_SIZE);
          }}
        />
      )}
    </Card>
  );
}

interface BayFindingProps extends Pick<Props, 'inspectionId'> {
  finding: Finding;
  rowCode: string;
}

const BayFinding = memo(function BayFinding({
  finding,
  rowCode,
  inspectionId,
}: BayFindingProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const handleOpen = ({ siteId, id }: Finding): void =>
    navigation.navigate('Deficiency', { siteId, deficiencyId: id });

  return (
    <View style={styles.finding}>
      <Text variant="detailStrong" color="textSecondary">
        {partText(t, finding)}
      </Text>
      <FindingRow finding={finding} rowCode={rowCode} onPress={handleOpen} />
      <RecheckButtons finding={finding} inspectionId={inspectionId} />
    </View>
  );
});

const styles = StyleSheet.create({
  finding: { gap: Spacing.xs },
});
