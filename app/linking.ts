import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '@/types/navigation';

export const SIGNED_OUT_PATHS = {
  TenantEntry: 'tenant',
  SignIn: 'sign-in',
  ForgotPassword: 'forgot-password',
  SetPassword: 'set-password',
};

const ADMIN_PATHS = {
  path: 'admin',
  initialRouteName: 'AdminOverview',
  screens: { AdminOverview: '', AdminSection: ':section' },
} as const;

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['orrery://'],
  config: {
    // Puts the tabs under a screen that is opened by its address, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      ...SIGNED_OUT_PATHS,
      Tabs: {
        screens: {
          Home: '',
          Swirl: 'swirl',
          TimeOff: 'time-off',
          Inbox: 'inbox',
          Analytics: 'analytics',
          Admin: ADMIN_PATHS,
          Settings: 'settings',
        },
      },
      WorkerProfile: 'workers/:workerId',
      TimeOffRequest: 'time-off/new',
      TeamCalendar: 'team-calendar',
      Notes: 'notes',
      Attention: 'attention',
      NotFound: '*',
    },
  },
};
