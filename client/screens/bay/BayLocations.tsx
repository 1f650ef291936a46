import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { CAPACITY_TONES, CapacityBadges } from '@/screens/capacity/CapacityBadges';
import { weightTexts } from '@/screens/capacity/weightTexts';
import type { BayView } from '@/store/bays';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import type { LocationView } from '@shared/rules/capacity';

import { BayLevelsDialog } from './BayLevelsDialog';

interface Props {
  view: BayView;
  /** Left out for those who may not edit capacity. */
  onEdit?: (locationId: string) => void;
  /** Stands above the locations. */
  children: ReactNode;
}

export function BayLocations({ view, onEdit, children }: Props): ReactElement {
  const { t } = useI18n();
  const canEditLayout = useAppSelector((state) => selectCan(state, 'editLayout'));
  const [edited, setEdited] = useState<BayView>();

  return (
    <Card title={t('bay.locations')}>
      {children}
      <View style={styles.list}>
        {view.locations.map((location) => (
          <LocationLine
            key={`${location.level}-${location.position}`}
            location={location}
            onEdit={onEdit}
          />
        ))}
      </View>
      {canEditLayout && (
        <Button
          variant="outline"
          icon="layers"
          label={t('bay.levels.edit')}
          onPress={() => setEdited(view)}
        />
      )}
      {edited && <BayLevelsDialog view={edited} onClose={() => setEdited(undefined)} />}
    </Card>
  );
}

function LocationLine({
  location,
  onEdit,
}: Pick<Props, 'onEdit'> & { location: LocationView }): ReactElement {
  const locale = useI18n();
  const { id, code, utilization } = location;
  const weights = weightTexts(locale, location);
  if (utilization !== null) weights.push(locale.format.percent(utilization));

  return (
    <ListRow
      testID="bay-location"
      stripe={location.blocked ? 'high' : CAPACITY_TONES[location.status]}
      onPress={onEdit && (() => onEdit(id))}
      style={styles.location}
    >
      <View style={styles.facts}>
        <Text variant="cardTitle">{code}</Text>
        {weights.length > 0 && (
          <Text variant="detail" color="textSecondary">
            {weights.join(' · ')}
          </Text>
        )}
      </View>
      <CapacityBadges location={location} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.xs },
  location: {
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: Spacing.xs,
    paddingVertical: Spacing.sm,
  },
  facts: { flexGrow: 1, flexShrink: 1 },
});
