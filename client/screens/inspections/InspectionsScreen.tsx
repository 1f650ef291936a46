import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Spacing } from '@/constants/theme';
import { useSiteId } from '@/context/SiteContext';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useSiteData } from '@/hooks/useSiteData';
import { SiteScreen } from '@/navigation/SiteScreen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSiteDataWithHistory } from '@/store/inspectionHistory';
import { inspectionHistoryChanged } from '@/store/inspectionHistorySlice';
import { startAssessment } from '@/store/inspections';
import { selectUser } from '@/store/selectors';
import type { SiteTabProps } from '@/types/routes';
import { draftInspections } from '@shared/rules/assessment';
import { standingRows } from '@shared/rules/layout';

import { InspectionList } from './InspectionList';

export function InspectionsScreen({ navigation }: SiteTabProps<'Inspections'>): ReactElement {
  const { t, format } = useI18n();
  const siteId = useSiteId();
  const data = useSiteData(selectSiteDataWithHistory);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const { run, busy, error } = useAction();
  const [offersResume, setOffersResume] = useState(false);

  const dispatch = useAppDispatch();
  // Sync does not update the history, so each visit to the site starts without it.
  useLayoutEffect(() => {
    dispatch(inspectionHistoryChanged({ siteId, history: undefined }));
  }, [dispatch, siteId]);

  const drafts = draftInspections(data.inspections.values());
  const isEmpty = data.inspections.size === 0;
  const ownDraft = drafts.find(({ inspectorId }) => inspectorId === userId);
  const hasBays = standingRows(data.rows).length > 0;

  const handleOpen = (inspectionId: string): void => {
    setOffersResume(false);
    navigation.navigate('Assessment', { siteId, inspectionId });
  };
  const handleStart = (): void => {
    setOffersResume(false);
    void run(startAssessment(siteId), handleOpen);
  };
  const start = {
    label: t('inspections.start'),
    icon: 'plus',
    busy,
    onPress: ownDraft ? () => setOffersResume(true) : handleStart,
  } as const;

  return (
    <SiteScreen title={t('navigation.screen.Inspections')}>
      {!!error && <Notice kind="error" message={error} style={styles.error} />}
      {!isEmpty && (
        <InspectionList
          data={data}
          action={<Button {...start} disabled={!hasBays} />}
          onOpen={handleOpen}
        />
      )}
      {isEmpty && hasBays && (
        <EmptyState
          icon="clipboard"
          title={t('inspections.emptyTitle')}
          message={t('inspections.emptyMessage')}
          action={start}
        />
      )}
      {isEmpty && !hasBays && (
        <EmptyState
          icon="clipboard"
          title={t('inspections.noBaysTitle')}
          message={t('inspections.noBaysMessage')}
          action={{ label: t('capacity.openLayout'), onPress: () => navigation.navigate('Layout') }}
        />
      )}
      {ownDraft && offersResume && (
        <Dialog
          icon="clipboard"
          title={t('inspections.resumeTitle')}
          message={t('inspections.resumeMessage', { date: format.date(ownDraft.startedAt) })}
          onClose={() => setOffersResume(false)}
          actions={
            <>
              <Button
                variant="ghost"
                label={t('common.cancel')}
                onPress={() => setOffersResume(false)}
              />
              <Button
                variant="secondary"
                label={t('inspections.startAnother')}
                onPress={handleStart}
              />
              <Button label={t('inspections.resume')} onPress={() => handleOpen(ownDraft.id)} />
            </>
          }
        />
      )}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: Spacing.lg, marginTop: Spacing.lg },
});
