import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { AuditSection } from '@/components/admin/audit/AuditSection';
import { CompensationSection } from '@/components/admin/compensation/CompensationSection';
import { AdminLocationProvider } from '@/components/admin/frame/AdminLocationProvider';
import { GrantsSection } from '@/components/admin/grants/GrantsSection';
import { HolidaysSection } from '@/components/admin/holidays/HolidaysSection';
import { MailSection } from '@/components/admin/mail/MailSection';
import { OrgUnitsSection } from '@/components/admin/orgUnits/OrgUnitsSection';
import { Overview } from '@/components/admin/overview/Overview';
import { PositionsSection } from '@/components/admin/positions/PositionsSection';
import { RatingsSection } from '@/components/admin/ratings/RatingsSection';
import { TenantSection } from '@/components/admin/tenant/TenantSection';
import { TimeOffTypesSection } from '@/components/admin/timeOffTypes/TimeOffTypesSection';
import { WorkersSection } from '@/components/admin/workers/WorkersSection';
import { renderScreenLayout, STACK_SCREEN_OPTIONS } from '@/components/navigation/ScreenLayout';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { addParamHistory } from '@/lib/paramHistory';
import type { AdminSectionName, AdminSectionParams, AdminStackParamList } from '@/types/admin';
import { NotFoundScreen } from './notFound';

const SECTION_COMPONENTS: Record<AdminSectionName, ComponentType> = {
  workers: WorkersSection,
  'org-units': OrgUnitsSection,
  positions: PositionsSection,
  compensation: CompensationSection,
  ratings: RatingsSection,
  'time-off-types': TimeOffTypesSection,
  grants: GrantsSection,
  holidays: HolidaysSection,
  mail: MailSection,
  audit: AuditSection,
  tenant: TenantSection,
};

const Stack = createNativeStackNavigator<AdminStackParamList>();

function hasKnownSection(params: AdminStackParamList['AdminSection']): params is AdminSectionParams {
  return Object.keys(SECTION_COMPONENTS).includes(params.section);
}

function ActiveSection(): ReactElement {
  const Section = SECTION_COMPONENTS[useAdminLocation().section];
  return <Section />;
}

function AdminSectionScreen({
  route,
}: NativeStackScreenProps<AdminStackParamList, 'AdminSection'>): ReactElement {
  if (!hasKnownSection(route.params)) return <NotFoundScreen />;
  return (
    <AdminLocationProvider requestedParams={route.params}>
      <ActiveSection />
    </AdminLocationProvider>
  );
}

export function AdminScreen(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ ...STACK_SCREEN_OPTIONS, title: 'Admin' }}
      screenLayout={renderScreenLayout}
      UNSTABLE_router={addParamHistory}
    >
      <Stack.Screen name="AdminOverview" component={Overview} />
      <Stack.Screen name="AdminSection" component={AdminSectionScreen} />
    </Stack.Navigator>
  );
}
