import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Radius, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentFindingIds } from '@/store/unsent';
import { placeCode, placeOfFinding } from '@shared/rules/layout';
import { effectivePriority, isUnresolved } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';

import { FindingBadges } from './FindingBadges';
import { PhotoThumbnail } from './PhotoThumbnail';

const THUMBNAIL_SIZE = 68;

interface Props {
  finding: Finding;
  rowCode: string;
  selected?: boolean;
  onPress: (finding: Finding) => void;
}

export const FindingRow = memo(function FindingRow({
  finding,
  rowCode,
  selected,
  onPress,
}: Props): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const now = useNow();
  const isUnsent = useAppSelector((state) => selectUnsentFindingIds(state).has(finding.id));
  const code = placeCode(rowCode, placeOfFinding(finding));

  return (
    <ListRow
      testID="finding-row"
      stripe={isUnresolved(finding) ? effectivePriority(finding) : 'neutral'}
      selected={selected}
      onPress={() => onPress(finding)}
    >
      <PhotoThumbnail photo={finding.photos[0]} size={THUMBNAIL_SIZE} />
      <View style={styles.facts}>
        <View>
          <View style={styles.line}>
            <Text variant="cardTitle" style={styles.fill}>
              {`${code} · ${t(`common.component.${finding.componentType}`)}`}
            </Text>
            <View
              role="img"
              aria-label={t(isUnsent ? 'deficiency.notSynced' : 'deficiency.synced')}
              style={[styles.syncMark, isUnsent && { backgroundColor: colors.offline }]}
            >
              <Icon
                name={isUnsent ? 'upload-cloud' : 'cloud'}
                size={18}
                color={isUnsent ? 'onOffline' : 'textSecondary'}
              />
            </View>
          </View>
          <View style={styles.line}>
            <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.fill}>
              {finding.description}
            </Text>
            <Text variant="label" color="textSecondary">
              {format.relative(finding.createdAt, now)}
            </Text>
          </View>
        </View>
        <FindingBadges finding={finding} now={now} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  facts: { flex: 1, gap: Spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  fill: { flex: 1 },
  syncMark: { paddingHorizontal: Spacing.xs, paddingVertical: 2, borderRadius: Radius.pill },
});
