import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { capacityStatus, utilizationPercent, type LocationView } from '@shared/rules/capacity';

import { CapacityBadges } from './CapacityBadges';
import type { CapacityForm } from './useCapacityForm';
import { WeightField } from './WeightField';

interface Props {
  form: CapacityForm;
  location: LocationView;
  /** The rating that the location has without one of its own. */
  inherited: number | null;
  onSubmit: () => void;
}

/** One location's rating and load, with the utilization that they would give. */
export function LocationFields({ form, location, inherited, onSubmit }: Props): ReactElement {
  const { t, format } = useI18n();
  const { ratedCapacityKg, declaredLoadKg: load, blocked } = { ...location, ...form.edited };
  const rated = ratedCapacityKg ?? inherited;
  const ratingHint =
    inherited === null
      ? t('capacity.edit.unrated')
      : t('capacity.edit.inherits', { weight: format.kg(inherited) });

  return (
    <>
      <WeightField
        form={form}
        weight="ratedCapacityKg"
        initial={location.ratedCapacityKg}
        hint={ratingHint}
        onSubmit={onSubmit}
      />
      <WeightField
        form={form}
        weight="declaredLoadKg"
        initial={location.declaredLoadKg}
        hint={t('capacity.edit.loadHint')}
        onSubmit={onSubmit}
      />
      <View style={styles.outcome}>
        {form.isValid && rated !== null && load !== null && (
          <Text variant="number">{format.percent(utilizationPercent(load, rated))}</Text>
        )}
        {form.isValid && (
          <CapacityBadges
            location={{ status: capacityStatus(load, rated), blocked, loadedWhileBlocked: false }}
          />
        )}
      </View>
      {blocked && !!load && (
        <Notice
          kind="warning"
          title={t('capacity.loadedWhileBlocked')}
          message={t('capacity.unloadNow')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { minHeight: Sizes.strip, flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
});
