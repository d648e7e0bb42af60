import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdminStackParamList } from './admin';

// Params may come from a typed address, so they are strings that each screen validates.
export type TabParamList = {
  Home: undefined;
  Swirl: { center?: string } | undefined;
  TimeOff: { year?: string; requestId?: string } | undefined;
  Inbox: { segment?: string; requestId?: string } | undefined;
  Analytics: { panel?: string; orgUnit?: string; period?: string; currency?: string } | undefined;
  Admin: NavigatorScreenParams<AdminStackParamList> | undefined;
  Settings: undefined;
};

export type StackParamList = {
  TenantEntry: undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  SetPassword: { tenant?: string; code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  WorkerProfile: { workerId: string; tab?: string };
  TimeOffRequest: undefined;
  TeamCalendar: undefined;
  Attention: undefined;
  Notes: { tab?: string } | undefined;
  NotFound: undefined;
};

export type TabName = keyof TabParamList;
export type ScreenName = TabName | keyof StackParamList | keyof AdminStackParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the type of useNavigation
    interface RootParamList extends StackParamList {}
  }
}
