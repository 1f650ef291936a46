import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useI18n } from '@/hooks/useI18n';
import { FindingRow } from '@/screens/deficiency/FindingRow';
import { RecheckButtons } from '@/screens/deficiency/RecheckButtons';
import { selectRowContent } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import type { RootNavigation } from '@/types/routes';
import { isUnresolved } from '@shared/rules/lifecycle';
import { positionsOverlap } from '@shared/rules/positionParts';
import type { Finding } from '@shared/rules/siteData';

import { useOpenForm } from './FormContext';

const MOST_OFFERED = 3;

/** Offers what is already recorded on the chosen part, so that it is re-checked and not doubled. */
export function ExistingFindings(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const { form, row, bayId, inspectionId, entries } = useOpenForm();
  const { componentType, componentPosition } = entries;
  const ownId = form.values.deficiencyId;
  const findings = useAppSelector((state) => selectRowContent(state, row).findings);
  const onPart = useMemo(
    () =>
      [...findings.values()].filter(
        (finding) =>
          finding.bayId === bayId &&
          finding.id !== ownId &&
          finding.componentType === componentType &&
          isUnresolved(finding) &&
          positionsOverlap(finding.componentPosition, componentPosition),
      ),
    [findings, bayId, ownId, componentType, componentPosition],
  );
  if (onPart.length === 0) return null;

  const handleOpen = ({ siteId, id }: Finding): void =>
    navigation.navigate('Deficiency', { siteId, deficiencyId: id });
  const handleRechecked = form.phase === 'untouched' ? navigation.goBack : undefined;

  return (
    <Card title={t('record.existing.title')}>
      <Text variant="detail" color="textSecondary">
        {t('record.existing.message')}
      </Text>
      {onPart.slice(-MOST_OFFERED).map((finding) => (
        <Fragment key={finding.id}>
          <FindingRow finding={finding} rowCode={row.code} onPress={handleOpen} />
          <RecheckButtons
            finding={finding}
            inspectionId={inspectionId}
            onRechecked={handleRechecked}
          />
        </Fragment>
      ))}
    </Card>
  );
}
