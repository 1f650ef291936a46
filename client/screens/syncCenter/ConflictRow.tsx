import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import {
  canReuseLostValue,
  clearConflict,
  reuseLostValue,
  selectCurrentValue,
} from '@/store/conflicts';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import type { ConflictItem } from '@/types/engine';
import type { RootNavigation } from '@/types/routes';

import { ConflictSides } from './ConflictSides';
import { Entry } from './Entry';
import { isNamedField, valueText } from './fieldText';
import { restoredText, subjectText } from './itemText';
import { useWording } from './useWording';

/** Two people's values for one field, or the notice that a finding undid a removal. */
export function ConflictRow({ conflict, subject }: ConflictItem): ReactElement {
  const { siteId, entity, entityId, field, kept, lost, restoredFor } = conflict;
  const navigation = useNavigation<RootNavigation>();
  const wording = useWording(siteId);
  const { t, format } = wording;
  const { run, error } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const current = useAppSelector((state) => selectCurrentValue(state, conflict));
  const myId = useAppSelector(selectUser)?.id;

  const hasLost = !restoredFor && lost.userId === myId;
  const offersMine = hasLost && canReuseLostValue(conflict) && current !== lost.value;
  const wouldLowerHigh = field === 'priority' && current === 'high';
  const deficiencyId = restoredFor ?? (entity === 'deficiency' ? entityId : null);
  const fieldName = t(isNamedField(field) ? `changes.field.${field}` : `changes.entity.${entity}`);

  const reuseMine = (): void => {
    setIsConfirming(false);
    void run(reuseLostValue(conflict), () => toast.success(t('common.saved')));
  };

  const actions = (
    <>
      <Button
        compact
        variant="secondary"
        label={t(hasLost ? 'sync.discardMine' : 'sync.conflict.acknowledge')}
        onPress={() => run(clearConflict(conflict))}
      />
      {offersMine && (
        <Button
          compact
          label={t('sync.conflict.useMine')}
          onPress={wouldLowerHigh ? () => setIsConfirming(true) : reuseMine}
        />
      )}
    </>
  );

  return (
    <Entry
      testID="conflict"
      stripe={hasLost || restoredFor ? 'medium' : 'primary'}
      actions={actions}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="cardTitle">{subjectText(t, entity, subject)}</Text>
          <Text variant="detail" color="textSecondary">
            {subject.siteName}
          </Text>
        </View>
        {deficiencyId !== null && (
          <IconButton
            variant="tinted"
            icon="chevron-right"
            label={t('sync.conflict.view')}
            onPress={() => navigation.navigate('Deficiency', { siteId, deficiencyId })}
          />
        )}
      </View>
      {restoredFor ? (
        <Notice
          kind="warning"
          icon="rotate-ccw"
          title={restoredText(t, conflict)}
          message={t('sync.restored.why', {
            removedAt: format.dateTime(lost.at),
            name: kept.userName,
            at: format.dateTime(kept.at),
          })}
        />
      ) : (
        <>
          <Text variant="detail">
            {t(hasLost ? 'sync.conflict.youLost' : 'sync.conflict.youWon', { field: fieldName })}
          </Text>
          <ConflictSides conflict={conflict} />
        </>
      )}
      {current !== kept.value && (
        <Notice
          kind="info"
          message={t('sync.conflict.changedSince', {
            value: valueText(wording, entity, field, current),
          })}
        />
      )}
      {error !== null && <Notice kind="error" message={error} />}
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('record.lower.title')}
        message={t('record.lower.message')}
        confirmLabel={t('record.lower.confirm')}
        onConfirm={reuseMine}
        onClose={() => setIsConfirming(false)}
      />
    </Entry>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  titles: { flex: 1 },
});
