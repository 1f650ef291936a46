import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { Download } from '@/types/engine';

/** How full the bar is as each phase begins. */
const STARTS = { fetching: 0.1, storing: 0.35, thumbnails: 0.5 };

export function DownloadProgress({ download }: { download: Download }): ReactElement {
  const { t } = useI18n();
  const photoShare = download.phase === 'thumbnails' ? download.done / download.total : 0;
  const start = STARTS[download.phase];
  const label = t(`sites.progress.${download.phase}`, download);
  return (
    <View style={styles.progress}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} value={start + (1 - start) * photoShare} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%', gap: Spacing.xs } });
