import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useI18n } from '@/hooks/useI18n';
import { BayScreen } from '@/screens/bay/BayScreen';
import { DeficiencyScreen } from '@/screens/deficiency/DeficiencyScreen';
import { EditDeficiencyScreen } from '@/screens/record/EditDeficiencyScreen';
import { RecordDeficiencyScreen } from '@/screens/record/RecordDeficiencyScreen';
import { AssessmentScreen } from '@/screens/inspections/AssessmentScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { InactiveScreen } from '@/screens/signIn/InactiveScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SiteFormScreen } from '@/screens/sites/SiteFormScreen';
import { SiteGate } from '@/screens/sites/SiteGate';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { SyncCenterScreen } from '@/screens/syncCenter/SyncCenterScreen';
import { UsersScreen } from '@/screens/users/UsersScreen';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import { selectAccess } from '@/store/session';
import type { RootStackParams } from '@/types/routes';

import { Scene } from './Scene';
import { SiteTabsNavigator } from './SiteTabsNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// In a browser a card takes the screen below out of the layout. Its rows then measure 0, so a list
// draws every one of them. Under a transparent screen it keeps its size, and Scene hides it.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

interface LayoutProps {
  route: { params?: { siteId?: string } };
  children: ReactElement;
}

function layOutScreen({ route, children }: LayoutProps): ReactElement {
  const siteId = route.params?.siteId;
  const scene = <Scene>{children}</Scene>;
  return siteId ? (
    <SiteGate key={siteId} siteId={siteId}>
      {scene}
    </SiteGate>
  ) : (
    scene
  );
}

export function RootNavigator(): ReactElement {
  const { t } = useI18n();
  const access = useAppSelector(selectAccess);
  const canEditSites = useAppSelector((state) => selectCan(state, 'editLayout'));
  const canManageUsers = useAppSelector((state) => selectCan(state, 'manageUsers'));
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator
      screenLayout={layOutScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation,
        presentation: PRESENTATION,
        title: t(`navigation.screen.${route.name}`),
      })}
    >
      {access === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {access === 'inactive' && <Stack.Screen name="Inactive" component={InactiveScreen} />}
      {access === 'active' && (
        <>
          <Stack.Screen name="Sites" component={SitesScreen} />
          {canEditSites && <Stack.Screen name="SiteForm" component={SiteFormScreen} />}
          <Stack.Screen name="Site" component={SiteTabsNavigator} />
          <Stack.Screen name="Bay" component={BayScreen} />
          <Stack.Screen name="Assessment" component={AssessmentScreen} />
          <Stack.Screen name="RecordDeficiency" component={RecordDeficiencyScreen} />
          <Stack.Screen name="Deficiency" component={DeficiencyScreen} />
          <Stack.Screen name="EditDeficiency" component={EditDeficiencyScreen} />
          <Stack.Screen name="SyncCenter" component={SyncCenterScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          {canManageUsers && <Stack.Screen name="Users" component={UsersScreen} />}
        </>
      )}
    </Stack.Navigator>
  );
}
