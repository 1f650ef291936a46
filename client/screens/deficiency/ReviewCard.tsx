import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { actOnFinding } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import type { Deficiency, Review } from '@shared/schema/deficiency';

import { useOneTapAction } from './useOneTapAction';

export function ReviewCard({ finding }: { finding: Deficiency }): ReactElement {
  const { t } = useI18n();
  const canJudge = useAppSelector((state) => selectCan(state, 'judgeDeficiencies'));
  const { act, isResting } = useOneTapAction();
  const [toConfirm, setToConfirm] = useState<Deficiency | null>(null);

  const handleReview = (seen: Deficiency, review: Review): void => {
    setToConfirm(null);
    act(actOnFinding(seen, { review }), t('common.saved'));
  };

  return (
    <Card title={t('deficiency.needsReview')} accessory={<IconTile icon="flag" tone="high" />}>
      <Text>{t('deficiency.review.message')}</Text>
      {canJudge && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('deficiency.review.confirm')}
            disabled={isResting}
            onPress={() => setToConfirm(finding)}
            style={styles.button}
          />
          <Button
            variant="danger"
            label={t('deficiency.review.restore')}
            disabled={isResting}
            onPress={() => handleReview(finding, 'restored')}
            style={styles.button}
          />
        </View>
      )}
      {toConfirm && (
        <ConfirmDialog
          title={t('deficiency.review.confirmTitle')}
          message={t('deficiency.review.confirmMessage', {
            status: t(`common.status.${toConfirm.status}`),
            priority: t(`common.priority.${toConfirm.priority}`),
          })}
          confirmLabel={t('deficiency.review.unblock')}
          onConfirm={() => handleReview(toConfirm, 'confirmed')}
          onClose={() => setToConfirm(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1 },
});
