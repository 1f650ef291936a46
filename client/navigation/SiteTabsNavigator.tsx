import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { CapacityScreen } from '@/screens/capacity/CapacityScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { InspectionsScreen } from '@/screens/inspections/InspectionsScreen';
import { LayoutScreen } from '@/screens/layout/LayoutScreen';
import { DeficiencyListScreen } from '@/screens/list/DeficiencyListScreen';
import type { SiteTabParams } from '@/types/routes';

import { Scene } from './Scene';
import { SiteTabBar } from './SiteTabBar';

const Tab = createBottomTabNavigator<SiteTabParams>();

export function SiteTabsNavigator(): ReactElement {
  const { t } = useI18n();
  const isRail = useBreakpoint() === 'wide';
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of its own edge.
  const sceneInsets = useMemo(
    () => ({ ...insets, [isRail ? 'left' : 'bottom']: 0 }),
    [insets, isRail],
  );

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <SiteTabBar {...props} isRail={isRail} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={sceneInsets}>
          <Scene>{children}</Scene>
        </SafeAreaInsetsContext>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
        title: t(`navigation.screen.${route.name}`),
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Layout" component={LayoutScreen} />
      <Tab.Screen name="Deficiencies" component={DeficiencyListScreen} />
      <Tab.Screen name="Inspections" component={InspectionsScreen} />
      <Tab.Screen name="Capacity" component={CapacityScreen} />
    </Tab.Navigator>
  );
}
