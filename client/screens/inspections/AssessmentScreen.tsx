import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TwoPane } from '@/components/TwoPane';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useSiteData } from '@/hooks/useSiteData';
import { useTheme } from '@/hooks/useTheme';
import { SiteScreen } from '@/navigation/SiteScreen';
import { selectSiteDataWithHistory } from '@/store/inspectionHistory';
import type { RootScreenProps } from '@/types/routes';
import { inspectionCounts, nextRowToCheck, rowsCovered } from '@shared/rules/assessment';
import type { SiteData } from '@shared/rules/siteData';
import type { Inspection } from '@shared/schema/inspection';

import { AssessmentSummary } from './AssessmentSummary';
import { Checklist } from './Checklist';
import { CompleteBar } from './CompleteBar';
import { RowActions } from './RowActions';

export function AssessmentScreen({ route }: RootScreenProps<'Assessment'>): ReactElement {
  const { t } = useI18n();
  const data = useSiteData(selectSiteDataWithHistory);
  const inspection = data.inspections.get(route.params.inspectionId);
  return (
    <SiteScreen title={t('navigation.screen.Assessment')}>
      {inspection ? (
        // Completing starts the screen afresh, at the summary.
        <Assessment key={inspection.id + inspection.state} data={data} inspection={inspection} />
      ) : (
        <EmptyState
          icon="archive"
          title={t('inspections.goneTitle')}
          message={t('inspections.keptOffline')}
        />
      )}
    </SiteScreen>
  );
}

function Assessment({
  data,
  inspection,
}: {
  data: SiteData;
  inspection: Inspection;
}): ReactElement {
  const { colors } = useTheme();
  const isWide = useBreakpoint() === 'wide';
  const rows = useMemo(() => rowsCovered(data, inspection), [data, inspection]);
  const counts = useMemo(() => inspectionCounts(data, inspection), [data, inspection]);
  const [openRowId, setOpenRowId] = useState<string | null | undefined>(
    () => (nextRowToCheck(data, inspection) ?? rows[0])?.id,
  );
  // By row id, so that Undo outlasts a visit to another row and a turn of the tablet.
  const [sweeps, setSweeps] = useState<Record<string, string[] | undefined>>({});

  const openRow = rows.find(({ id }) => id === openRowId) ?? (isWide ? rows[0] : undefined);
  const nextRow = nextRowToCheck(data, inspection, openRow);
  const isDraft = inspection.state === 'draft';
  const checklist = { data, inspection, rows, openRow, onOpenRow: setOpenRowId };
  const footer = [styles.footer, { backgroundColor: colors.card, borderColor: colors.hairline }];
  const rowActions = isDraft && openRow && (
    <RowActions
      data={data}
      inspectionId={inspection.id}
      row={openRow}
      swept={sweeps[openRow.id]}
      onSwept={(bayIds) => setSweeps((all) => ({ ...all, [openRow.id]: bayIds }))}
      onNextRow={nextRow && (() => setOpenRowId(nextRow.id))}
    />
  );

  return (
    <TwoPane
      leftShare={0.36}
      left={
        <>
          <Checklist
            {...checklist}
            shows={isWide ? 'rows' : 'accordion'}
            header={<AssessmentSummary inspection={inspection} counts={counts} />}
          />
          {isDraft && (
            <View style={footer}>
              {!isWide && rowActions}
              <CompleteBar inspection={inspection} counts={counts} />
            </View>
          )}
        </>
      }
      right={
        <>
          <Checklist {...checklist} shows="bays" />
          {rowActions && <View style={footer}>{rowActions}</View>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderTopWidth: 1,
  },
});
