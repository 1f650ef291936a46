import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeferredMount } from '@/components/DeferredMount';
import { Text } from '@/components/Text';
import { TwoPane } from '@/components/TwoPane';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { CapacityDialog } from '@/screens/capacity/CapacityDialog';
import { UnsavedDrafts } from '@/screens/record/UnsavedDrafts';
import type { BayView } from '@/store/bays';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';

import { BayElevation } from './BayElevation';
import { BayFindings } from './BayFindings';
import { BayLocations } from './BayLocations';
import { BlockedNotice } from './BlockedNotice';
import { ComponentList } from './ComponentList';
import type { RackPart } from './elevationGeometry';
import { WalkBar } from './WalkBar';

/** A taller drawing runs off the screen with its markers, so open findings go above it. */
const MOST_LEVELS_IN_SIGHT = { phone: 5, tablet: 12, wide: Infinity };

interface Props {
  view: BayView;
  inspectionId: string | undefined;
  onWalk: (bayId: string) => void;
  onRecord: (part?: RackPart) => void;
}

export function BayDetail({ view, inspectionId, onWalk, onRecord }: Props): ReactElement {
  const { t } = useI18n();
  const breakpoint = useBreakpoint();
  const canEditCapacity = useAppSelector((state) => selectCan(state, 'editCapacity'));
  const [capacityEdit, setCapacityEdit] = useState<{ locationId?: string }>();
  const bay = { siteId: view.row.siteId, bayId: view.id };

  const detailsPane = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    detailsPane.current?.scrollTo({ y: 0, animated: false });
  }, [view.id]);

  const drawingPane = useRef<ScrollView>(null);
  const findingsLead =
    view.levelCount > MOST_LEVELS_IN_SIGHT[breakpoint] && view.unresolved.length > 0;

  const findings = <BayFindings key={view.id} view={view} inspectionId={inspectionId} />;
  const drawing = (
    <Card style={styles.drawing}>
      <BayElevation {...bay} onPressPart={onRecord} />
      <Text variant="detail" color="textSecondary" style={styles.hint}>
        {t('bay.elevationHint')}
      </Text>
    </Card>
  );
  const editCapacity = canEditCapacity && (
    <Button
      variant="secondary"
      icon="package"
      label={t('bay.editCapacity')}
      onPress={() => setCapacityEdit({})}
    />
  );

  return (
    <>
      <TwoPane
        main="right"
        left={
          <ScrollView
            ref={drawingPane}
            // A tall bay opens at the floor, where most damage is.
            onContentSizeChange={() => drawingPane.current?.scrollToEnd({ animated: false })}
            contentContainerStyle={[styles.column, styles.tall]}
          >
            {drawing}
          </ScrollView>
        }
        right={
          <ScrollView
            ref={detailsPane}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}
          >
            <BlockedNotice view={view} onWalk={onWalk} />
            <UnsavedDrafts {...bay} />
            {findingsLead && findings}
            {breakpoint !== 'wide' && drawing}
            {!findingsLead && findings}
            <DeferredMount>
              <ComponentList view={view} onPressPart={onRecord} />
              <BayLocations
                view={view}
                onEdit={
                  canEditCapacity ? (locationId) => setCapacityEdit({ locationId }) : undefined
                }
              >
                {breakpoint === 'phone' && editCapacity}
              </BayLocations>
            </DeferredMount>
          </ScrollView>
        }
      />
      <WalkBar view={view} inspectionId={inspectionId} onWalk={onWalk}>
        {breakpoint !== 'phone' && editCapacity}
        <Button
          compact={breakpoint === 'phone'}
          icon="camera"
          label={t('bay.record')}
          onPress={() => onRecord()}
          style={styles.record}
        />
      </WalkBar>
      {canEditCapacity && capacityEdit && (
        <CapacityDialog {...bay} {...capacityEdit} onClose={() => setCapacityEdit(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: Spacing.md, padding: Spacing.md },
  tall: { flexGrow: 1 },
  drawing: { flexGrow: 1, justifyContent: 'center', gap: Spacing.xs, padding: Spacing.sm },
  hint: { textAlign: 'center' },
  record: { flexGrow: 1, flexShrink: 1, maxWidth: 420 },
});
