import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ComponentType } from '@shared/schema/deficiency';

export type SiteTabParams = {
  Dashboard: undefined;
  Layout: undefined;
  Deficiencies: undefined;
  Inspections: undefined;
  Capacity: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Inactive: undefined;
  Sites: undefined;
  /** Without a site id it makes a new site. */
  SiteForm: { siteId?: string } | undefined;
  Site: { siteId: string } & Partial<NavigatorScreenParams<SiteTabParams>>;
  Bay: { siteId: string; bayId: string; inspectionId?: string };
  RecordDeficiency: {
    siteId: string;
    bayId: string;
    inspectionId?: string;
    componentType?: ComponentType;
    componentPosition?: string;
    /** Resumes this unsaved form. */
    draftId?: string;
  };
  Deficiency: { siteId: string; deficiencyId: string };
  EditDeficiency: { siteId: string; deficiencyId: string; status?: 'repaired' };
  Assessment: { siteId: string; inspectionId: string };
  SyncCenter: undefined;
  Settings: undefined;
  Users: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type SiteTabProps<Name extends keyof SiteTabParams> = CompositeScreenProps<
  BottomTabScreenProps<SiteTabParams, Name>,
  RootScreenProps<'Site'>
>;
