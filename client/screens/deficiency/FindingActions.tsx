import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { MessageKey } from '@/i18n';
import { BayPicker } from '@/screens/bay/BayPicker';
import { actOnFinding, moveFinding } from '@/store/finding';
import type { RootNavigation } from '@/types/routes';
import { isUnresolved } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';
import type { Status } from '@shared/schema/deficiency';

import { ReasonDialog } from './ReasonDialog';
import { useNextStatuses } from './useNextStatuses';
import { useOneTapAction } from './useOneTapAction';

export function FindingActions({ finding }: { finding: Finding }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const { act, isResting } = useOneTapAction();
  const [asking, setAsking] = useState<'dismiss' | 'reopen' | 'move' | null>(null);
  const { siteId, id: deficiencyId, status } = finding;
  const next = useNextStatuses(status);

  const handleEdit = (): void => navigation.navigate('EditDeficiency', { siteId, deficiencyId });
  const handleStatus = (to: Status): void =>
    act(actOnFinding(finding, { status: to }), t('common.saved'));
  const handleClose = (): void => setAsking(null);
  const handleMove = (bayId: string): void => {
    handleClose();
    if (bayId !== finding.bayId) act(moveFinding(finding, bayId), t('deficiency.action.moved'));
  };

  const button = (icon: IconName, label: MessageKey, onPress: () => void): ReactElement => (
    <Button
      compact
      variant="outline"
      icon={icon}
      label={t(label)}
      disabled={isResting}
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <Card title={t('deficiency.action.title')}>
      <View style={styles.buttons}>
        {button('edit-2', 'common.edit', handleEdit)}
        {next.includes('repair_scheduled') &&
          button('calendar', 'deficiency.action.schedule', () => handleStatus('repair_scheduled'))}
        {next.includes('open') &&
          (status === 'repair_scheduled'
            ? button('rotate-ccw', 'deficiency.action.unschedule', () => handleStatus('open'))
            : button('rotate-ccw', 'deficiency.reopen.action', () => setAsking('reopen')))}
        {next.includes('dismissed') &&
          button('slash', 'deficiency.dismiss.action', () => setAsking('dismiss'))}
        {isUnresolved(finding) && button('move', 'deficiency.action.move', () => setAsking('move'))}
      </View>
      {asking === 'move' && (
        <BayPicker
          siteId={siteId}
          title={t('deficiency.action.move')}
          onPick={handleMove}
          onClose={handleClose}
        />
      )}
      {asking && asking !== 'move' && (
        <ReasonDialog finding={finding} purpose={asking} onClose={handleClose} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
