import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Spacing } from '@/constants/theme';
import { BayElevation } from '@/screens/bay/BayElevation';
import type { RackPart } from '@/screens/bay/elevationGeometry';
import type { ComponentType } from '@shared/schema/deficiency';

interface Props {
  title: string;
  siteId: string;
  bayId: string;
  componentType: ComponentType | null;
  componentPosition: string;
  onPressPart: (part: RackPart) => void;
}

/** Memoized, since the drawing has hundreds of shapes and the form beside it changes at each key. */
export const ElevationPane = memo(function ElevationPane({
  title,
  componentType,
  componentPosition,
  ...elevation
}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.pane}>
      <Card title={title}>
        <BayElevation
          {...elevation}
          selected={componentType ? { componentType, componentPosition } : undefined}
        />
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ pane: { padding: Spacing.lg } });
