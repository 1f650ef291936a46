import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { FindingRow } from '@/screens/deficiency/FindingRow';
import { RecheckButtons } from '@/screens/deficiency/RecheckButtons';
import { useAppSelector } from '@/store/hooks';
import { selectBayFindings } from '@/store/inspections';
import type { RootNavigation } from '@/types/routes';
import { wasSeenIn } from '@shared/rules/assessment';
import { bayIdOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';
import { isClosed, isUnresolved, takeMostUrgent } from '@shared/rules/lifecycle';
import type { Inspection } from '@shared/schema/inspection';
import type { RackRow } from '@shared/schema/layout';

import { BayCheckControl } from './BayCheckControl';

/** A list item is not virtualized inside, so the rest are left to Bay detail. */
const MAX_LISTED_FINDINGS = 4;

interface Props {
  inspection: Inspection;
  row: RackRow;
  bay: number;
  /** The bay whose High blocks this one. */
  blockedBy?: number;
  isNarrow: boolean;
}

export const BayLine = memo(function BayLine({
  inspection,
  row,
  bay,
  blockedBy = bay,
  isNarrow,
}: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const { id: inspectionId, siteId } = inspection;
  const bayId = bayIdOf(row.id, bay);
  const code = bayCode(row.code, bay);
  const isDraft = inspection.state === 'draft';
  const findings = useAppSelector((state) => selectBayFindings(state, siteId, bayId)).filter(
    (finding) => wasSeenIn(inspection, finding) || (isDraft && isUnresolved(finding)),
  );
  const destination = isDraft ? { siteId, bayId, inspectionId } : { siteId, bayId };
  const openBay = (): void => navigation.navigate('Bay', destination);
  const record = {
    icon: 'camera',
    label: t('bay.record'),
    onPress: () => navigation.navigate('RecordDeficiency', destination),
  } as const;

  return (
    <View
      testID="bay-line"
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      <View style={styles.line}>
        <Touchable
          aria-label={t('inspections.openBay', { code })}
          onPress={openBay}
          style={styles.code}
        >
          <Text variant="button">{code}</Text>
          <Icon name="chevron-right" size={16} color="textSecondary" />
        </Touchable>
        <View style={styles.actions}>
          <BayCheckControl siteId={siteId} inspectionId={inspectionId} bayId={bayId} />
          {isDraft && isNarrow && <IconButton large variant="tinted" {...record} />}
          {isDraft && !isNarrow && (
            <Button compact variant="outline" {...record} style={styles.record} />
          )}
        </View>
      </View>
      {isDraft && blockedBy !== bay && (
        <Notice
          kind="warning"
          icon="slash"
          title={t('bay.blocked.title')}
          message={t('bay.blocked.shared', { code: bayCode(row.code, blockedBy) })}
        />
      )}
      {takeMostUrgent(findings, MAX_LISTED_FINDINGS).map((finding) => (
        <Fragment key={finding.id}>
          <FindingRow
            finding={finding}
            rowCode={row.code}
            onPress={({ id }) => navigation.navigate('Deficiency', { siteId, deficiencyId: id })}
          />
          {isDraft && !isClosed(finding.status) && finding.inspectionId !== inspectionId && (
            <RecheckButtons finding={finding} inspectionId={inspectionId} />
          )}
        </Fragment>
      ))}
      {findings.length > MAX_LISTED_FINDINGS && (
        <Button
          variant="secondary"
          label={t('bay.findings.showMore', { left: findings.length - MAX_LISTED_FINDINGS })}
          onPress={openBay}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: Spacing.sm,
    marginBottom: Spacing.sm,
    padding: Spacing.sm,
    borderWidth: 1,
    borderRadius: Radius.row,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  code: {
    flexGrow: 1,
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.xs,
  },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  record: { minHeight: Sizes.gloveTarget },
});
