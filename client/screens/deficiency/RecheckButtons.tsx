import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { recheckFinding } from '@/store/finding';
import type { RootNavigation } from '@/types/routes';
import { isClosed } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';
import type { Recheck } from '@shared/schema/deficiency';

import { useOneTapAction } from './useOneTapAction';

const RECHECKS = [
  { recheck: 'still_there', variant: 'secondary', icon: 'repeat' },
  { recheck: 'worse', variant: 'dangerSoft', icon: 'trending-up' },
] as const;

interface Props {
  finding: Finding;
  /** The assessment in which the re-check counts. */
  inspectionId?: string;
  onRechecked?: () => void;
}

export function RecheckButtons({ finding, inspectionId, onRechecked }: Props): ReactElement | null {
  const { t, format } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const hasIcons = useBreakpoint() !== 'phone';
  const { act, isResting } = useOneTapAction();
  if (isClosed(finding.status)) return null;

  const { siteId, id: deficiencyId, history } = finding;
  const last = history.findLast(({ action }) => action === 'still_there' || action === 'worse');
  const handleRecheck = (recheck: Recheck): void =>
    act(
      recheckFinding(finding, recheck, inspectionId),
      t(`deficiency.recheck.noted.${recheck}`),
      onRechecked,
    );

  return (
    <View style={styles.block}>
      <View style={styles.buttons}>
        {RECHECKS.map(({ recheck, variant, icon }) => (
          <Button
            compact
            key={recheck}
            variant={variant}
            icon={hasIcons ? icon : undefined}
            label={t(`deficiency.recheck.${recheck}`)}
            disabled={isResting}
            onPress={() => handleRecheck(recheck)}
            style={styles.button}
          />
        ))}
        <Button
          compact
          variant="secondary"
          icon={hasIcons ? 'check' : undefined}
          label={t('common.status.repaired')}
          onPress={() =>
            navigation.navigate('EditDeficiency', { siteId, deficiencyId, status: 'repaired' })
          }
          style={styles.button}
        />
      </View>
      {last && (
        <Text variant="detail" color="textSecondary">
          {t('deficiency.recheck.last', {
            name: last.userName,
            when: format.dateTime(last.updatedAt),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: Spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  button: { flexGrow: 1, minHeight: Sizes.gloveTarget, paddingHorizontal: Spacing.xs },
});
