import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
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

import { CheckBadge } from './CheckBadge';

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
  if (!phase) return null;

  const unresolved = findings.filter(isUnresolved);
  // A closed one that awaits review takes no recheck, yet its bay cannot be OK.
  const recheckable = unresolved.filter(({ status }) => !isClosed(status)).length;
  const verdict = unresolved.length > 0 ? 'deficient' : 'ok';
  const isOpen = phase === 'draft' && result === null;

  return (
    <View style={styles.control}>
      <View style={styles.line}>
        {phase === 'draft' && result === 'ok' && (
          <IconButton
            large
            icon="rotate-ccw"
            label={t('inspections.undoCheck')}
            onPress={() => void run(uncheckBays(inspection, [bayId]))}
          />
        )}
        {!isOpen && (
          <View style={styles.result}>
            <CheckBadge state={result ?? 'unchecked'} />
          </View>
        )}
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
            style={styles.button}
          />
        )}
      </View>
      {!!error && (
        <Text role="alert" variant="detail" color="highText">
          {error}
        </Text>
      )}
    </View>
  );
}

/** The result takes the button's place, so that a double tap does not land on Undo. */
const SLOT_WIDTH = 156;

const styles = StyleSheet.create({
  control: { flexShrink: 1, gap: Spacing.xs },
  line: { minHeight: Sizes.gloveTarget, flexDirection: 'row', alignItems: 'center' },
  result: { flexShrink: 1, flexBasis: 'auto', width: SLOT_WIDTH, alignItems: 'center' },
  button: { flexShrink: 1, minWidth: SLOT_WIDTH, minHeight: Sizes.gloveTarget },
});
