import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Radius, Spacing, Tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import type { Conflict } from '@shared/schema/conflict';

import { valueText } from './fieldText';
import { useWording } from './useWording';

const SIDES = [
  { name: 'kept', icon: 'check', tone: Tones.low },
  { name: 'lost', icon: 'x', tone: Tones.neutral },
] as const;

/** Both values, with who set each and when. */
export function ConflictSides({ conflict }: { conflict: Conflict }): ReactElement {
  const { colors } = useTheme();
  const wording = useWording(conflict.siteId);
  const { t, format } = wording;
  const myId = useAppSelector(selectUser)?.id;

  return (
    <View style={styles.sides}>
      {SIDES.map(({ name, icon, tone }) => {
        const { value, userId, userName, at } = conflict[name];
        return (
          <View
            key={name}
            accessible
            testID={`conflict-${name}`}
            style={[styles.side, { backgroundColor: colors[tone.tint] }]}
          >
            <View style={styles.verdict}>
              <Icon name={icon} size={14} color={tone.text} />
              <Text variant="label" color={tone.text}>
                {t(`sync.conflict.${name}`)}
              </Text>
            </View>
            <Text selectable variant="cardTitle">
              {valueText(wording, conflict.entity, conflict.field, value)}
            </Text>
            <Text variant="detail" color="textSecondary">
              {`${userId === myId ? t('sync.conflict.you') : userName} · ${format.dateTime(at)}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    gap: 2,
    padding: Spacing.sm,
    borderRadius: Radius.field,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
});
