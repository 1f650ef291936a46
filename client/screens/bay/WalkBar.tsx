import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { BayCheckControl } from '@/screens/inspections/BayCheckControl';
import { selectStandingRows, type BayView } from '@/store/bays';
import { useAppSelector } from '@/store/hooks';
import { adjacentBay } from '@shared/rules/baySearch';
import { bayIdOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';

interface Walk {
  view: BayView;
  onWalk: (bayId: string) => void;
}

interface Props extends Walk {
  inspectionId: string | undefined;
  /** The buttons between Previous and Next. */
  children: ReactNode;
}

/** Stays under the thumbs, so that a walk down the aisle needs no scrolling. */
export function WalkBar({ inspectionId, children, ...walk }: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isWide = useBreakpoint() === 'wide';
  const { id, row } = walk.view;
  const check = inspectionId !== undefined && (
    <View style={styles.check}>
      <Text variant="detailStrong" color="textSecondary" style={styles.shrinking}>
        {t('bay.thisAssessment')}
      </Text>
      <BayCheckControl key={id} siteId={row.siteId} inspectionId={inspectionId} bayId={id} />
    </View>
  );

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      {!isWide && check}
      <View style={styles.line}>
        <StepButton {...walk} step={-1} />
        <View style={[styles.line, styles.middle]}>
          {children}
          {isWide && check}
        </View>
        <StepButton {...walk} step={1} />
      </View>
    </View>
  );
}

function StepButton({ view, onWalk, step }: Walk & { step: 1 | -1 }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isPhone = useBreakpoint() === 'phone';
  const rows = useAppSelector((state) => selectStandingRows(state, view.row.siteId));
  const target = adjacentBay(rows, view, step);
  const code = target && bayCode(target.row.code, target.bay);
  const name = t(step === 1 ? 'bay.next' : 'bay.previous');

  return (
    <Touchable
      aria-label={code ? `${name}, ${code}` : name}
      disabled={!target}
      onPress={() => target && onWalk(bayIdOf(target.row.id, target.bay))}
      style={[styles.step, !isPhone && styles.wideStep, { backgroundColor: colors.primaryTint }]}
    >
      <Icon name={step === 1 ? 'arrow-right' : 'arrow-left'} size={22} color="primaryText" />
      {code && (
        <Text variant="label" color="primaryText" numberOfLines={1} ellipsizeMode="head">
          {code}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderTopWidth: 1,
  },
  line: { flexDirection: 'row', gap: Spacing.sm },
  middle: { flex: 1, justifyContent: 'center' },
  check: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.sm,
    paddingLeft: Spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  step: {
    width: Sizes.button + Spacing.xs,
    minHeight: Sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.row,
  },
  wideStep: { width: 2 * Sizes.target },
});
