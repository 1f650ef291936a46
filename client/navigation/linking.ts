import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParams, SiteTabParams } from '@/types/routes';

interface Route {
  name: string;
  params?: { siteId?: string; bayId?: string; inspectionId?: string; deficiencyId?: string };
}

/** The screens that lead to a route, so that Back works after a reload or from a shared link. */
function trailTo({ name, params = {} }: Route): Route[] {
  const { siteId, bayId, inspectionId, deficiencyId } = params;
  const through = (parent: Route): Route[] => [...trailTo(parent), parent];
  const tab = (tabName: keyof SiteTabParams): (Route & { state: object })[] => [
    { name: 'Site', params: { siteId }, state: { routes: [{ name: tabName }] } },
  ];

  switch (name) {
    case 'Assessment':
      return tab('Inspections');
    case 'Bay':
      return inspectionId
        ? through({ name: 'Assessment', params: { siteId, inspectionId } })
        : tab('Layout');
    case 'RecordDeficiency':
      return through({
        name: 'Bay',
        params: { siteId, bayId, ...(inspectionId && { inspectionId }) },
      });
    case 'Deficiency':
      return tab('Deficiencies');
    case 'EditDeficiency':
      return through({ name: 'Deficiency', params: { siteId, deficiencyId } });
    default:
      return [];
  }
}

type LinkedParams = Omit<RootStackParams, 'Site'> & { Site: NavigatorScreenParams<SiteTabParams> };

export const linking: LinkingOptions<LinkedParams> = {
  prefixes: [createURL('/')],
  config: {
    // The API has the other paths of the same origin.
    path: 'app',
    initialRouteName: 'Sites',
    screens: {
      SignIn: 'sign-in',
      Inactive: 'inactive',
      Sites: 'sites',
      SiteForm: 'site-details/:siteId?',
      Site: {
        path: 'sites/:siteId',
        screens: {
          Dashboard: 'dashboard',
          Layout: 'layout',
          Deficiencies: 'deficiencies',
          Inspections: 'inspections',
          Capacity: 'capacity',
        },
      },
      Bay: 'sites/:siteId/bays/:bayId',
      RecordDeficiency: 'sites/:siteId/bays/:bayId/record',
      Deficiency: 'sites/:siteId/deficiencies/:deficiencyId',
      EditDeficiency: 'sites/:siteId/deficiencies/:deficiencyId/edit',
      Assessment: 'sites/:siteId/inspections/:inspectionId',
      SyncCenter: 'sync',
      Settings: 'settings',
      Users: 'users',
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state && { routes: state.routes.flatMap((route) => [...trailTo(route), route]) };
  },
};
