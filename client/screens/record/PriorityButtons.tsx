import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing, Tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PRIORITIES } from '@shared/schema/deficiency';

import { useOpenForm } from './FormContext';
import { usePriorityWording } from './usePriorityWording';

export function PriorityButtons(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const inRow = useBreakpoint() !== 'phone';
  const { entries, errors, suggestedPriority, edit } = useOpenForm();
  const { meaningOf, hint } = usePriorityWording();
  const label = t('record.field.priority');

  return (
    <Field label={label} hint={hint} error={errors.priority}>
      <View role="radiogroup" aria-label={label} style={[styles.group, inRow && styles.row]}>
        {PRIORITIES.map((priority) => {
          const isChosen = priority === entries.priority;
          const { fill, onFill, text } = Tones[priority];
          const surface = {
            borderColor: colors[fill],
            backgroundColor: colors[isChosen ? fill : 'card'],
          };
          return (
            <Touchable
              key={priority}
              role="radio"
              aria-checked={isChosen}
              onPress={() => edit({ priority })}
              style={[styles.button, inRow && styles.fill, surface]}
            >
              <Icon name={PRIORITY_ICONS[priority]} size={26} color={isChosen ? onFill : text} />
              <View style={styles.fill}>
                <Text variant="button" color={isChosen ? onFill : text}>
                  {t(`common.priority.${priority}`)}
                </Text>
                <Text variant="detail" color={isChosen ? onFill : 'textSecondary'}>
                  {meaningOf(priority)}
                </Text>
              </View>
              {priority === suggestedPriority && (
                <View style={inRow && styles.onEdge}>
                  <Badge solid tone="primary" label={t('record.suggested')} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: Spacing.xs },
  row: { flexDirection: 'row', gap: Spacing.sm },
  button: {
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderWidth: 2,
    borderRadius: Radius.row,
  },
  fill: { flex: 1 },
  onEdge: { position: 'absolute', top: -Spacing.md, right: Spacing.sm },
});
