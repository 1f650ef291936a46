import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import type { SiteTabParams } from '@/types/routes';

const TABS: { name: keyof SiteTabParams; icon: IconName }[] = [
  { name: 'Dashboard', icon: 'pie-chart' },
  { name: 'Layout', icon: 'map' },
  { name: 'Deficiencies', icon: 'alert-triangle' },
  { name: 'Inspections', icon: 'clipboard' },
  { name: 'Capacity', icon: 'package' },
];

interface Props extends BottomTabBarProps {
  isRail: boolean;
}

export function SiteTabBar({ state, navigation, insets, isRail }: Props): ReactElement {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };

  const tabs = TABS.map(({ name, icon }) => (
    <TabButton
      key={name}
      name={name}
      icon={icon}
      isSelected={state.routes[state.index]?.name === name}
      isRail={isRail}
      navigation={navigation}
    />
  ));

  if (!isRail) {
    return (
      <View role="tablist" style={[styles.bar, surface, { paddingRight: insets.right }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View>
      <View
        style={{ paddingTop: insets.top, paddingLeft: insets.left, backgroundColor: colors.band }}
      >
        <View style={styles.corner}>
          <Logo size={Sizes.target} />
        </View>
      </View>
      <View role="tablist" style={[styles.rail, surface]}>
        {tabs}
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<Props, 'isRail' | 'navigation'> {
  name: keyof SiteTabParams;
  icon: IconName;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  name,
  icon,
  isSelected,
  isRail,
  navigation,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`navigation.screen.${name}`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { flex: 1, paddingTop: Spacing.sm, borderRightWidth: 1 },
  corner: { height: Sizes.band, alignItems: 'center', justifyContent: 'center' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flexGrow: 1, flexShrink: 1, paddingVertical: Spacing.xs },
  // 100 with the rail's border: whole pixels at common densities, so the band shows no seam.
  railTab: { width: 99, height: 78, flexShrink: 1 },
  pill: {
    width: Sizes.gloveTarget,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.pill,
  },
});
