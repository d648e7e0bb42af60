import type { ComponentType, ReactElement } from 'react';
import { AuditSection } from '@/components/admin/audit/AuditSection';
import { CompensationSection } from '@/components/admin/compensation/CompensationSection';
import { AdminLocationProvider } from '@/components/admin/frame/AdminLocationProvider';
import { GrantsSection } from '@/components/admin/grants/GrantsSection';
import { HolidaysSection } from '@/components/admin/holidays/HolidaysSection';
import { MailSection } from '@/components/admin/mail/MailSection';
import { OrgUnitsSection } from '@/components/admin/orgUnits/OrgUnitsSection';
import { OverviewSection } from '@/components/admin/overview/OverviewSection';
import { PositionsSection } from '@/components/admin/positions/PositionsSection';
import { RatingsSection } from '@/components/admin/ratings/RatingsSection';
import { TenantSection } from '@/components/admin/tenant/TenantSection';
import { TimeOffTypesSection } from '@/components/admin/timeOffTypes/TimeOffTypesSection';
import { WorkersSection } from '@/components/admin/workers/WorkersSection';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import type { AdminSectionName } from '@/types/admin';
import type { TabScreenProps } from '@/types/navigation';

const SECTION_COMPONENTS: Record<AdminSectionName, ComponentType> = {
  overview: OverviewSection,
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

function ActiveSection(): ReactElement {
  const Section = SECTION_COMPONENTS[useAdminLocation().section];
  return <Section />;
}

export function AdminScreen(screenProps: TabScreenProps<'Admin'>): ReactElement {
  return (
    <AdminLocationProvider {...screenProps}>
      <ActiveSection />
    </AdminLocationProvider>
  );
}
