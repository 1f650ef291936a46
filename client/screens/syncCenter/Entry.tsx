import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Spacing } from '@/constants/theme';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'stripe' | 'testID' | 'children'> {
  actions?: ReactNode;
}

/** The card of a queued item or a conflict. */
export function Entry({ actions, children, ...row }: Props): ReactElement {
  return (
    <ListRow {...row} style={styles.entry}>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: Spacing.sm,
    marginBottom: Spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: Spacing.sm },
});
