import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useSiteId } from '@/context/SiteContext';
import { useAction } from '@/hooks/useAction';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { useAppSelector } from '@/store/hooks';
import { startAssessment } from '@/store/inspections';
import { selectSiteData, selectUser } from '@/store/selectors';
import type { SiteTabProps } from '@/types/routes';
import { draftInspections } from '@shared/rules/assessment';
import { completedInspections } from '@shared/rules/inspections';
import { standingRows } from '@shared/rules/layout';

import { InspectionCard } from './InspectionCard';

export function InspectionsScreen({
  navigation,
}: SiteTabProps<'Inspections'>): ReactElement | null {
  const { t, format } = useI18n();
  const siteId = useSiteId();
  const isPhone = useBreakpoint() === 'phone';
  const data = useAppSelector((state) => selectSiteData(state, siteId));
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const { run, busy, error } = useAction();
  const [offersResume, setOffersResume] = useState(false);
  if (!data) return null;

  const drafts = draftInspections(data.inspections.values());
  const inspections = [...drafts, ...completedInspections(data.inspections.values())];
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
      {!!error && <Notice kind="error" message={error} style={styles.above} />}
      {inspections.length > 0 && (
        <>
          <View style={[styles.above, !isPhone && styles.atEnd]}>
            <Button {...start} disabled={!hasBays} />
          </View>
          <FlashList
            data={inspections}
            numColumns={isPhone ? 1 : 2}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <InspectionCard data={data} inspection={item} onPress={handleOpen} />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListFooterComponent={
              <Text variant="detail" color="textSecondary" style={styles.list}>
                {t('inspections.keptOffline')}
              </Text>
            }
          />
        </>
      )}
      {inspections.length === 0 && hasBays && (
        <EmptyState
          icon="clipboard"
          title={t('inspections.emptyTitle')}
          message={t('inspections.emptyMessage')}
          action={start}
        />
      )}
      {inspections.length === 0 && !hasBays && (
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
  above: { marginHorizontal: Spacing.lg, marginTop: Spacing.lg },
  atEnd: { alignItems: 'flex-end' },
  list: { padding: Spacing.sm },
});
