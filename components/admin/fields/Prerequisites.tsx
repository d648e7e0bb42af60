// A form that needs a record of another section says so, and leads there.
import type { ReactElement } from 'react';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { InlineMessage } from '@/components/InlineMessage';
import { orgUnitRoutes } from '@/domain/api/orgUnits';
import type { Page } from '@/domain/api/pagination';
import { NEW_RECORD_ID } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useTimeOffTypes } from '@/hooks/admin/useTimeOffTypes';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { AdminSectionName } from '@/types/admin';

function Prerequisite({
  section,
  page,
}: {
  section: AdminSectionName;
  page: Page<unknown> | undefined;
}): ReactElement | null {
  const { openSection } = useAdminNavigation();
  if (page?.items.length !== 0) return null;
  return (
    <InlineMessage
      tone="info"
      message={`There is no ${ADMIN_SECTIONS[section].noun} to choose yet.`}
      action={{ label: 'Create one', onPress: () => openSection(section, { recordId: NEW_RECORD_ID }) }}
    />
  );
}

export function OrgUnitPrerequisite(): ReactElement {
  const units = useRouteQuery(orgUnitRoutes.searchOrgUnits, { query: { limit: 1 } });
  return <Prerequisite section="org-units" page={units.data} />;
}

export function TimeOffTypePrerequisite(): ReactElement {
  return <Prerequisite section="time-off-types" page={useTimeOffTypes().data} />;
}
