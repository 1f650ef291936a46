import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PriorityBadge } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { partText, positionText } from '@/screens/deficiency/positionText';
import type { BayView } from '@/store/bays';
import { effectivePriority } from '@shared/rules/lifecycle';
import { formatPosition, type ComponentPosition } from '@shared/rules/position';
import { POSITION_PARTS } from '@shared/rules/positionParts';
import { COMPONENT_TYPES, type ComponentType, type Priority } from '@shared/schema/deficiency';

import { countTo, SIDES, type RackPart } from './elevationGeometry';

interface Props {
  view: BayView;
  onPressPart: (part: RackPart) => void;
}

/** What most sets a bay's components of one type apart. The form asks for the rest. */
function mainPositions(componentType: ComponentType, levelCount: number): ComponentPosition[] {
  if (POSITION_PARTS[componentType].includes('side')) return SIDES.map((side) => ({ side }));
  return componentType === 'beam' ? countTo(levelCount).map((level) => ({ level })) : [];
}

export function ComponentList({ view, onPressPart }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Card title={t('bay.components')}>
      <View role="group" aria-label={t('bay.components')}>
        {COMPONENT_TYPES.map((componentType) => {
          const worst = view.unresolved.find((finding) => finding.componentType === componentType);
          return (
            <ComponentLine
              key={componentType}
              componentType={componentType}
              levelCount={view.levelCount}
              priority={worst && effectivePriority(worst)}
              onPressPart={onPressPart}
            />
          );
        })}
      </View>
    </Card>
  );
}

interface LineProps extends Pick<Props, 'onPressPart'> {
  componentType: ComponentType;
  levelCount: number;
  /** That of its worst unresolved finding. */
  priority: Priority | undefined;
}

function ComponentLine({
  componentType,
  levelCount,
  priority,
  onPressPart,
}: LineProps): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const positions = mainPositions(componentType, levelCount);

  return (
    <View style={[styles.line, { borderColor: colors.hairline }]}>
      <Touchable
        onPress={() => onPressPart({ componentType, componentPosition: '' })}
        style={styles.name}
      >
        <View style={styles.words}>
          <Text variant="cardTitle">{t(`common.component.${componentType}`)}</Text>
          {priority && <PriorityBadge priority={priority} />}
        </View>
        {positions.length === 0 && <Icon name="chevron-right" color="textSecondary" />}
      </Touchable>
      <View style={styles.positions}>
        {positions.map((position) => {
          const part = { componentType, componentPosition: formatPosition(position) };
          return (
            <Chip
              key={part.componentPosition}
              large
              label={String(position.level ?? positionText(t, part.componentPosition))}
              aria-label={partText(t, part)}
              onPress={() => onPressPart(part)}
              style={styles.position}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: Spacing.xs,
    borderTopWidth: 1,
  },
  name: {
    flexGrow: 1,
    flexBasis: 120,
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
  },
  positions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  position: { paddingHorizontal: Spacing.md },
});
