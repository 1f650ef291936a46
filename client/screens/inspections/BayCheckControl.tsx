import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { Radius, Sizes, Spacing, Tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import {
  checkBays,
  selectBayFindings,
  selectCheckResult,
  selectInspection,
  uncheckBays,
  type InspectionRef,
} from '@/store/inspections';
import { isClosed, isUnresolved } from '@shared/rules/lifecycle';

import { CHECK_LOOKS, type BayState } from './CheckBadge';

interface Props extends InspectionRef {
  bayId: string;
}

/** A bay's result in an inspection, and in a draft the way to give or undo it. */
export function BayCheckControl({ bayId, ...inspection }: Props): ReactElement | null {
  const { t } = useI18n();
  const { run, error } = useAction();
  const phase = useAppSelector((state) => selectInspection(state, inspection)?.state);
  const result = useAppSelector((state) => selectCheckResult(state, inspection, bayId));
  const findings = useAppSelector((state) => selectBayFindings(state, inspection.siteId, bayId));
  // Not beside the control, which a list reuses for other bays.
  useEffect(() => {
    if (error) toast.error(error);
  }, [error]);
  if (!phase) return null;

  const unresolved = findings.filter(isUnresolved);
  // A closed one that awaits review takes no recheck, yet its bay cannot be OK.
  const recheckable = unresolved.filter(({ status }) => !isClosed(status)).length;
  const verdict = unresolved.length > 0 ? 'deficient' : 'ok';
  const isOpen = phase === 'draft' && result === null;

  return (
    <View style={styles.control}>
      {phase === 'draft' && result === 'ok' && (
        <IconButton
          icon="rotate-ccw"
          label={t('inspections.undoCheck')}
          onPress={() => void run(uncheckBays(inspection, [bayId]))}
        />
      )}
      {!isOpen && <Result state={result ?? 'unchecked'} />}
      {isOpen && recheckable > 0 && (
        <Badge
          tone="medium"
          icon="eye"
          label={t('inspections.toRecheck', { count: recheckable })}
        />
      )}
      {isOpen && recheckable === 0 && (
        <Button
          compact
          variant={verdict === 'ok' ? 'secondary' : 'dangerSoft'}
          icon="check"
          label={t(verdict === 'ok' ? 'inspections.checkOk' : 'inspections.checkDeficient')}
          onPress={() => void run(checkBays(inspection, [bayId], verdict))}
          style={styles.slot}
        />
      )}
    </View>
  );
}

/** It takes the button's place and size, so that a double tap does not land on Undo. */
function Result({ state }: { state: BayState }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { tone, icon } = CHECK_LOOKS[state];
  const { tint, text } = Tones[tone];
  return (
    <View style={[styles.slot, styles.result, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={text} />
      <Text variant="button" color={text}>
        {t(`inspections.result.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexShrink: 1,
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  slot: { flexShrink: 1, minWidth: 156, minHeight: Sizes.gloveTarget },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.pill,
  },
});
