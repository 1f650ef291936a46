import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { TwoPane } from '@/components/TwoPane';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { OfflineBanner } from '@/navigation/OfflineBanner';
import type { RootScreenProps } from '@/types/routes';

import { SyncList } from './SyncList';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncCenterScreen({ navigation }: RootScreenProps<'SyncCenter'>): ReactElement {
  const { t } = useI18n();
  const isWide = useBreakpoint() === 'wide';
  return (
    <Screen
      title={t('navigation.screen.SyncCenter')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
    >
      <TwoPane
        main="right"
        leftShare={0.36}
        left={
          <ScrollView contentContainerStyle={styles.status}>
            <SyncStatusCard />
          </ScrollView>
        }
        right={<SyncList header={isWide ? null : <SyncStatusCard />} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.lg },
});
