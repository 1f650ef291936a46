import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Spacing, type Tone } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; busy?: boolean; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: Props): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.area}
    >
      <View style={styles.column}>
        <IconTile icon={icon} tone={tone} size={72} />
        <Text role="heading" variant="section" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        )}
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Spacing.xl },
  column: { width: '100%', maxWidth: 420, alignItems: 'center', gap: Spacing.md },
  centered: { textAlign: 'center' },
});
