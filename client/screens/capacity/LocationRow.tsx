import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Sizes, Spacing, Tones, type ColorName } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { viewLocation, type LocationView } from '@shared/rules/capacity';
import { placeOfSlot } from '@shared/rules/ids';
import type { RowContent } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { CAPACITY_TONES, CapacityBadges } from './CapacityBadges';
import { weightTexts } from './weightTexts';

const NO_VALUE = '–';
const PENCIL_SIZE = 18;

interface Props {
  row: RackRow;
  content: RowContent;
  slot: number;
  /** Lines instead of columns, for a phone. */
  stacked: boolean;
  /** Left out for someone who may not edit. */
  onPress?: (location: LocationView) => void;
}

export const LocationRow = memo(function LocationRow({
  row,
  content,
  slot,
  stacked,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const location = viewLocation(row, content, placeOfSlot(slot));
  const facts = stacked ? <Lines location={location} /> : <Cells location={location} />;
  const frame = { testID: 'location-row', style: [styles.row, { borderColor: colors.hairline }] };
  if (!onPress)
    return (
      <View {...frame} accessible>
        {facts}
      </View>
    );
  return (
    <Touchable {...frame} onPress={() => onPress(location)}>
      {facts}
      <Icon name="edit-2" size={PENCIL_SIZE} color="primaryText" />
    </Touchable>
  );
});

export function ColumnHeadings({ editable }: { editable: boolean }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const columns = [
    ['location', styles.code],
    ['rated', styles.figure],
    ['declared', styles.figure],
    ['utilization', styles.figure],
    ['statusColumn', styles.status],
  ] as const;
  return (
    <View style={[styles.row, styles.headings, { backgroundColor: colors.inset }]}>
      {columns.map(([name, style]) => (
        <Text key={name} variant="label" color="textSecondary" style={style}>
          {t(`capacity.${name}`)}
        </Text>
      ))}
      {editable && <View style={styles.pencil} />}
    </View>
  );
}

function inkOf({ status, blocked }: LocationView): ColorName {
  return Tones[blocked && status === 'ok' ? 'neutral' : CAPACITY_TONES[status]].text;
}

function Cells({ location }: { location: LocationView }): ReactElement {
  const { format } = useI18n();
  const { code, ratedCapacityKg: rated, declaredLoadKg: load, utilization } = location;
  return (
    <>
      <Text variant="cardTitle" style={styles.code}>
        {code}
      </Text>
      <Text style={styles.figure}>{rated === null ? NO_VALUE : format.kg(rated)}</Text>
      <Text style={styles.figure}>{load === null ? NO_VALUE : format.kg(load)}</Text>
      <Text variant="button" color={inkOf(location)} style={styles.figure}>
        {utilization === null ? NO_VALUE : format.percent(utilization)}
      </Text>
      <CapacityBadges location={location} style={styles.status} />
    </>
  );
}

function Lines({ location }: { location: LocationView }): ReactElement {
  const locale = useI18n();
  const { format } = locale;
  const { code, utilization } = location;
  const weights = weightTexts(locale, location);
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.code}>
          <Text variant="cardTitle">{code}</Text>
          {weights.length > 0 && (
            <Text variant="detail" color="textSecondary">
              {weights.join(' · ')}
            </Text>
          )}
        </View>
        {utilization !== null && (
          <Text variant="section" color={inkOf(location)}>
            {format.percent(utilization)}
          </Text>
        )}
      </View>
      <CapacityBadges location={location} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderBottomWidth: 1,
  },
  headings: { minHeight: Sizes.strip, borderBottomWidth: 0 },
  code: { flex: 1.2 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  status: { flex: 2.4, marginLeft: Spacing.md },
  pencil: { width: PENCIL_SIZE },
  lines: { flex: 1, gap: Spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.sm },
});
